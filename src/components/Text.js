import { Text as NativeText } from 'react-native';

import { TEXT_STYLES } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

const DEFAULT_COLORS = {
  secondary: 'onSurfaceVariant',
  caption: 'caption',
  section: 'caption',
};

/** Large titles need less scaling than body text, and would not fit at the full factor. */
const MAX_FONT_SCALES = { tabTitle: 1.3, title: 1.5, header: 1.5 };

/** `variant` is a key of TEXT_STYLES, and `color` a role of the theme. */
export function Text({ variant = 'body', color, style, ...props }) {
  const { colors } = useTheme();
  const colorRole = color ?? DEFAULT_COLORS[variant] ?? 'onSurface';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[TEXT_STYLES[variant], { color: colors[colorRole] }, style]}
      {...props}
    />
  );
}
