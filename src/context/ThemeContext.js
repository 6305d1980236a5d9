import { createContext, useMemo } from 'react';
import { PaperProvider, useTheme as usePaperTheme } from 'react-native-paper';

import { FONT_FAMILIES, lightTheme } from '../constants/theme';

export const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ theme, children }) {
  // Paper's default theme. Importing MD3LightTheme would bundle all of Paper's components.
  const baseTheme = usePaperTheme();
  const paperTheme = useMemo(() => createPaperTheme(baseTheme, theme), [baseTheme, theme]);
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}

function createPaperTheme(baseTheme, { isDark, colors }) {
  const fonts = Object.entries(baseTheme.fonts).map(([variant, font]) => [
    variant,
    { ...font, fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 },
  ]);
  return {
    ...baseTheme,
    dark: isDark,
    fonts: Object.fromEntries(fonts),
    // Paper draws text and outlines in its primary colour, and yellow is only ever a fill.
    colors: { ...baseTheme.colors, ...colors, primary: colors.link },
  };
}
