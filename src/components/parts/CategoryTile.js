import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View } from 'react-native';

import { DEFAULT_APPEARANCE } from '../../domain/inventory/categoryAppearance';
import { useTheme } from '../../hooks/useTheme';

/** A category's icon on a tint of its colour. Without either, the look of no category. */
export function CategoryTile({ icon, color, size = 52, style }) {
  const { categoryColors } = useTheme();
  const palette = categoryColors[color] ?? categoryColors[DEFAULT_APPEARANCE.color];
  return (
    <View
      aria-hidden
      style={[styles.tile, getTileShape(size), { backgroundColor: palette.tint }, style]}
    >
      <MaterialCommunityIcons
        name={icon ?? DEFAULT_APPEARANCE.icon}
        size={Math.round(size * 0.48)}
        color={palette.icon}
      />
    </View>
  );
}

/** The size and corners of a tile, and of a thumbnail that takes its place. */
export function getTileShape(size) {
  return { width: size, height: size, borderRadius: size > 64 ? 16 : 12 };
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
