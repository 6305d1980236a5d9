import { View } from 'react-native';

import { Touchable } from '../../components/controls/Touchable';
import { Field } from '../../components/fields/Field';
import { CategoryTile } from '../../components/parts/CategoryTile';
import { RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';

/** @param {{ tiles: { value: string, icon: string, color: string, label: string }[] }} props */
export function TilePicker({ label, tiles, value, onChange }) {
  const styles = useStyles();
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {tiles.map((tile) => (
          <Touchable
            key={tile.value}
            role="radio"
            aria-label={tile.label}
            aria-checked={tile.value === value}
            onPress={() => onChange(tile.value)}
            style={[styles.tile, tile.value === value && styles.selected]}
          >
            <CategoryTile icon={tile.icon} color={tile.color} size={42} />
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { padding: 2, borderWidth: 2, borderRadius: RADII.card, borderColor: colors.surface },
  selected: { borderColor: colors.onSurface },
}));
