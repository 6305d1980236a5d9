import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/controls/IconButton';
import { Grabber } from '../../components/sheets/Grabber';
import { SheetScrollView } from '../../components/sheets/SheetScrollView';
import { useDragToClose } from '../../components/sheets/useDragToClose';
import { Text } from '../../components/Text';
import { GUTTER, RADII } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useMeasuredSnackbarInset } from '../../hooks/useSnackbarInset';
import { createStylesHook } from '../../hooks/useTheme';

/** Looks like a sheet, but has no scrim: the camera keeps reading while it is open. */
export function ScanPanel({ leading, title, subtitle, footer, onClose, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { dragGesture, dragStyle } = useDragToClose(onClose);

  useBackHandler(onClose, useIsFocused());
  useAnnouncement(`${title}, ${subtitle}`);

  // The previous bag's Undo stays within reach, without covering this bag's controls.
  const measureInset = useMeasuredSnackbarInset();

  return (
    <Animated.View entering={FadeInDown.duration(180)} style={styles.shrink}>
      <Animated.View
        onLayout={measureInset}
        style={[styles.panel, { paddingBottom: bottom + 14 }, dragStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <Grabber />
            <View style={styles.summary}>
              {leading}
              <View style={styles.texts}>
                <Text role="heading" variant="header" numberOfLines={2}>
                  {title}
                </Text>
                <Text variant="caption">{subtitle}</Text>
              </View>
              <IconButton icon="close" shape="plain" label={t('scan.skip')} onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        <SheetScrollView contentContainerStyle={styles.content}>{children}</SheetScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  shrink: { flexShrink: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  header: { gap: 14, paddingLeft: GUTTER, paddingRight: GUTTER, paddingTop: 8, paddingBottom: 14 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12, marginRight: -10 },
  texts: { flex: 1, gap: 1 },
  content: { gap: 12, paddingHorizontal: GUTTER },
  footer: { paddingHorizontal: GUTTER, paddingTop: 14 },
}));
