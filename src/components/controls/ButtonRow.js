import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const STACKING_FONT_SCALE = 1.3;

/** Buttons of equal width side by side, or stacked under large text. */
export function ButtonRow({ children }) {
  const isStacked = useWindowDimensions().fontScale > STACKING_FONT_SCALE;
  // Both layouts have the same tree, so a change of text size keeps a button's open sheet.
  return (
    <View style={isStacked ? styles.column : styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={!isStacked && styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  column: { gap: 10 },
  cell: { flex: 1, justifyContent: 'center' },
});
