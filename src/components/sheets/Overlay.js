import { NavigationContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { InputErrorScope } from '../../context/InputErrorContext';
import { ThemeContext } from '../../context/ThemeContext';
import { useBackHandler } from '../../hooks/useBackHandler';
import { blockDoubleTap } from '../../stores/doubleTapStore';
import { addOverlay, removeOverlay, useOverlayStore } from '../../stores/overlayStore';
import { hideSnackbar } from '../../stores/snackbarStore';

/**
 * A layer over the whole app, open while mounted. It is a portal rather than a native modal,
 * because iOS cannot present a photo picker, a share sheet or another modal while one is closing.
 */
export function Overlay({ label, onClose, children }) {
  const overlayId = useId();
  const navigation = useContext(NavigationContext);
  const theme = useContext(ThemeContext);
  const isCovered = useOverlayStore(({ overlayIds }) =>
    overlayIds.slice(0, -1).includes(overlayId),
  );

  useBackHandler(onClose);

  // A layout effect runs before the portal mounts its content, whose field may then take the focus.
  useLayoutEffect(() => {
    Keyboard.dismiss();
    hideSnackbar();
    addOverlay(overlayId);
    blockDoubleTap();
    return () => {
      removeOverlay(overlayId);
      blockDoubleTap();
    };
  }, [overlayId]);

  return (
    <Portal>
      {/* A flattened view would get no escape gesture, and `aria-hidden` would reparent its children. */}
      <View
        collapsable={false}
        role="dialog"
        aria-label={label}
        aria-hidden={isCovered}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <NavigationContext value={navigation}>
          <ThemeContext value={theme}>
            <InputErrorScope>{children}</InputErrorScope>
          </ThemeContext>
        </NavigationContext>
      </View>
    </Portal>
  );
}
