import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScaledWindowSize } from '../../hooks/useScaledWindowSize';

/** Below this width, a label would wrap and push its field out of line. */
const MIN_SIDE_BY_SIDE_WIDTH = 300;

/** Fields of equal width side by side, or stacked under large text. */
export function FieldRow({ children }) {
  const isSideBySide = useScaledWindowSize().width >= MIN_SIDE_BY_SIDE_WIDTH;
  return (
    <View style={isSideBySide ? styles.row : styles.column}>
      {Children.map(children, (field) => (
        <View style={isSideBySide && styles.cell}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  column: { gap: 14 },
  cell: { flex: 1 },
});
