import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../hooks/useTheme';

/** A decorative Ionicons glyph. `color` is a role of the theme. */
export function Icon({ name, size = 20, color = 'onSurface', style }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
