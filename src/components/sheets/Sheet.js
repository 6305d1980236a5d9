import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut, SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, RADII } from '../../constants/theme';
import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';
import { createStylesHook } from '../../hooks/useTheme';
import { Text } from '../Text';
import { Grabber } from './Grabber';
import { Overlay } from './Overlay';
import { SheetScrollView } from './SheetScrollView';
import { useDragToClose } from './useDragToClose';

const ANIMATION_DURATION_MS = 220;

/**
 * A bottom sheet, open while mounted. Its children scroll above the pinned `footer`. With
 * `isFullHeight` they fill the sheet instead, and bring their own list.
 */
export function Sheet({ title, message, footer, isFullHeight = false, onClose, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { dragGesture, dragStyle } = useDragToClose(onClose);
  const titleRef = useScreenReaderFocus(ANIMATION_DURATION_MS);

  const messageText = Boolean(message) && <Text color="onSurfaceVariant">{message}</Text>;

  return (
    <Overlay label={title} onClose={onClose}>
      <Animated.View
        entering={FadeIn}
        exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
        style={styles.scrim}
      />
      {/* Reanimated discards layout changes of a view while it enters, so this one fills the screen. */}
      <Animated.View
        entering={SlideInDown.duration(ANIMATION_DURATION_MS)}
        exiting={SlideOutDown.duration(ANIMATION_DURATION_MS)}
        style={styles.fill}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          style={[styles.container, { paddingTop: top + 8 }]}
        >
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View
            style={[
              styles.sheet,
              isFullHeight ? styles.fill : { paddingBottom: bottom + 14 },
              dragStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <Grabber />
                <Text ref={titleRef} role="heading" variant="title" numberOfLines={3}>
                  {title}
                </Text>
              </View>
            </GestureDetector>
            {isFullHeight ? (
              children
            ) : (
              <SheetScrollView
                contentContainerStyle={[styles.content, !message && styles.contentWithoutMessage]}
              >
                {messageText}
                {children}
              </SheetScrollView>
            )}
            {footer && (
              <View style={[styles.footer, isFullHeight && { paddingBottom: bottom + 14 }]}>
                {footer}
              </View>
            )}
          </Animated.View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  fill: { flex: 1 },
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  header: { gap: 14, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 6 },
  content: { gap: 14, paddingHorizontal: GUTTER, paddingBottom: 4 },
  contentWithoutMessage: { paddingTop: 8 },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 14 },
}));
