import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const STACKING_FONT_SCALE = 1.3;

/** Buttons of equal width side by side, or stacked under large text. */
export function ButtonRow({ children, style }) {
  const isStacked = useWindowDimensions().fontScale > STACKING_FONT_SCALE;
  if (isStacked) return <View style={[styles.column, style]}>{children}</View>;
  return (
    <View style={[styles.row, style]}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  column: { gap: 10 },
  cell: { flex: 1, justifyContent: 'center' },
});
