import { StyleSheet, View } from 'react-native';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useDoubleTapStore } from '../../stores/doubleTapStore';

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Absorbs touches just after `blockDoubleTap`. A sheet or a footer button puts another button
 * under the finger, so a second tap would confirm an unread question or cancel what the first began.
 */
export function DoubleTapShield() {
  const requestCount = useDoubleTapStore((state) => state.requestCount);
  const expiredCount = useDebouncedValue(requestCount, DOUBLE_TAP_INTERVAL_MS);
  if (requestCount === expiredCount) return null;

  return (
    <View
      aria-hidden
      testID="double-tap-shield"
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={StyleSheet.absoluteFill}
    />
  );
}
