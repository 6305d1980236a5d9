import { createContext, useMemo } from 'react';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';

import { FONT_FAMILIES, lightTheme } from '../constants/theme';

export const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ theme, children }) {
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}

function createPaperTheme({ isDark, colors }) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const fonts = Object.entries(baseTheme.fonts).map(([variant, font]) => [
    variant,
    { ...font, fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 },
  ]);
  return {
    ...baseTheme,
    fonts: Object.fromEntries(fonts),
    // Paper draws text and outlines in its primary colour, and yellow is only ever a fill.
    colors: { ...baseTheme.colors, ...colors, primary: colors.link },
  };
}
