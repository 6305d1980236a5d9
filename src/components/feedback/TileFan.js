import { View } from 'react-native';

import { createStylesHook } from '../../hooks/useTheme';
import { CategoryTile } from '../parts/CategoryTile';

/** The illustration of a tab's empty state: three `{ icon, color }` tiles, fanned out. */
export function TileFan({ tiles: [leftTile, middleTile, rightTile] }) {
  const styles = useStyles();
  return (
    <View style={styles.fan}>
      <CategoryTile {...leftTile} size={66} style={styles.left} />
      <CategoryTile {...middleTile} size={88} style={styles.middle} />
      <CategoryTile {...rightTile} size={66} style={styles.right} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fan: { flexDirection: 'row', alignItems: 'flex-end' },
  left: { marginRight: -8, marginBottom: 2, transform: [{ rotate: '-12deg' }] },
  middle: { zIndex: 1, borderWidth: 4, borderRadius: 20, borderColor: colors.background },
  right: { marginLeft: -8, marginBottom: 2, transform: [{ rotate: '12deg' }] },
}));
