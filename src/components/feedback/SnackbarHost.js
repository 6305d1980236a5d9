import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { useOverlayStore } from '../../stores/overlayStore';
import { hideSnackbar, useSnackbarStore } from '../../stores/snackbarStore';
import { Touchable } from '../controls/Touchable';
import { Text } from '../Text';

const MARGIN = 10;
const BASE_DURATION_MS = 3_000;
const DURATION_PER_CHARACTER_MS = 50;
const ACTION_DURATION_MS = 3_000;

/** Shows the latest `showSnackbar` message above every `useSnackbarInset`, or above a sheet. */
export function SnackbarHost() {
  const styles = useStyles();
  const snackbar = useSnackbarStore((state) => state.snackbar);
  const hasOverlay = useOverlayStore(({ overlayIds }) => overlayIds.length > 0);
  const insets = useSafeAreaInsets();
  const top = insets.top + MARGIN;
  const bottomInset = useSnackbarStore((state) => state.bottomInset);
  const bottom = Math.max(insets.bottom, bottomInset) + MARGIN;

  useEffect(() => hideSnackbar, []);

  useEffect(() => {
    if (!snackbar) return undefined;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timer = setTimeout(hideSnackbar, calculateDuration(snackbar));
    return () => clearTimeout(timer);
  }, [snackbar]);

  if (!snackbar) return null;
  const { message, action } = snackbar;

  function runAction() {
    hideSnackbar();
    action.onPress();
  }

  return (
    <KeyboardStickyView
      enabled={!hasOverlay}
      style={[styles.position, hasOverlay ? { top } : { bottom }]}
    >
      <Animated.View entering={FadeInDown.duration(180)} style={styles.snackbar}>
        <View style={styles.message}>
          <Text role="alert" variant="secondary" color="inverseOnSurface">
            {message}
          </Text>
        </View>
        {action && (
          <Touchable onPress={runAction} style={styles.action}>
            <Text variant="label" color="inverseLink">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

function calculateDuration({ message, action }) {
  return (
    BASE_DURATION_MS +
    message.length * DURATION_PER_CHARACTER_MS +
    (action ? ACTION_DURATION_MS : 0)
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  position: { position: 'absolute', left: GUTTER, right: GUTTER, pointerEvents: 'box-none' },
  snackbar: {
    flexDirection: 'row',
    borderRadius: RADII.field,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, padding: 15, pointerEvents: 'none' },
  action: { justifyContent: 'center', paddingHorizontal: 16 },
}));
