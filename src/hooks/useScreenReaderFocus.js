import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Returns a ref that moves the screen reader to its element, `delayMs` after that has mounted. */
export function useScreenReaderFocus(delayMs) {
  return useCallback(
    (element) => {
      const timer = setTimeout(
        () => AccessibilityInfo.sendAccessibilityEvent?.(element, 'focus'),
        delayMs,
      );
      return () => clearTimeout(timer);
    },
    [delayMs],
  );
}
