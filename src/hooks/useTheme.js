import { useContext } from 'react';
import { StyleSheet } from 'react-native';

import { ThemeContext } from '../context/ThemeContext';

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook for the styles of the current theme, each built once. */
export function createStylesHook(createStyles) {
  const stylesByTheme = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(createStyles(theme)));
    return stylesByTheme.get(theme);
  };
}
