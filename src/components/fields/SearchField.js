import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { MAX_SEARCH_LENGTH } from '../../constants/limits';
import { FONT_FAMILIES, MAX_FIELD_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { useBufferedText } from '../../hooks/useBufferedText';
import { createStylesHook } from '../../hooks/useTheme';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../Icon';
import { useInputAppearance } from './useInputAppearance';

export function SearchField({ value, onChangeText, placeholder, style, ...props }) {
  const styles = useStyles();
  const inputAppearance = useInputAppearance();
  const { t } = useTranslation();
  const [text, changeText] = useBufferedText(value, onChangeText);
  return (
    <View style={[styles.box, style]}>
      <Icon name="search-outline" size={18} color="onSurfaceVariant" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={text}
        onChangeText={changeText}
        placeholder={placeholder}
        {...inputAppearance}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={MAX_FIELD_FONT_SCALE}
        style={styles.input}
        {...props}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          shape="plain"
          label={t('common.clearSearch')}
          onPress={() => changeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceVariant,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 8,
    paddingVertical: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 14,
    color: colors.onSurface,
  },
}));
