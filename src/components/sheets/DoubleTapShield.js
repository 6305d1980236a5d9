import { StyleSheet, View } from 'react-native';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useOverlayStore } from '../../stores/overlayStore';

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Absorbs touches just after a sheet opens or closes. Another button is then under the finger, so
 * the second tap of a double tap could confirm a deletion or a share that the user never read.
 */
export function DoubleTapShield() {
  const overlayIds = useOverlayStore((state) => state.overlayIds);
  const settledOverlayIds = useDebouncedValue(overlayIds, DOUBLE_TAP_INTERVAL_MS);
  if (overlayIds === settledOverlayIds) return null;

  return (
    <View
      aria-hidden
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={StyleSheet.absoluteFill}
    />
  );
}
