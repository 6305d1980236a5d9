import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader say each new, non-empty `message`. `aria-live` cannot do this: iOS has no
 * live regions, and Android ignores the prop on a Text and on a flattened View.
 */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
