import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../../constants/theme';
import { IconButton } from '../controls/IconButton';
import { Text } from '../Text';

export const TAB_HEADER_HEIGHT = 73;

/** The header of a pushed screen. `isModal` shows a cross for the arrow; children are its actions. */
export function Header({ title, subtitle, isModal = false, onBack, backLabel, style, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, style]}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={backLabel ?? t(isModal ? 'common.close' : 'common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.titles}>
        {Boolean(title) && (
          <Text role="heading" variant="header" numberOfLines={subtitle ? 1 : 2}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

/** The large header of a tab root. Children are its actions. */
export function TabHeader({ title, subtitle, children }) {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <View style={styles.tabTitles}>
        <Text role="heading" variant="tabTitle">
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

// A round button is 3 points smaller than its touch target on each side.
const BUTTON_INSET = 3;

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: GUTTER - BUTTON_INSET,
    paddingTop: 10,
    paddingBottom: 8,
  },
  titles: { flex: 1, paddingHorizontal: 6 },
  tabHeader: {
    minHeight: TAB_HEADER_HEIGHT,
    alignItems: 'flex-start',
    paddingTop: 12,
    paddingBottom: 10,
  },
  tabTitles: { flex: 1, paddingLeft: BUTTON_INSET },
});
