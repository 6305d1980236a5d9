import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../Icon';

/** An interface icon on a rounded square. `color` and `background` are roles of the theme. */
export function IconTile({ icon, size = 42, color, background = 'surfaceVariant' }) {
  const { colors } = useTheme();
  const borderRadius = Math.max(RADII.tile, size / 4);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.47)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
