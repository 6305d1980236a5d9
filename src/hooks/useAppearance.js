import { useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from '../constants/theme';
import { usePreferences } from '../stores/preferencesStore';

/** The theme that the user chose. System dialogs and the keyboard are switched along with it. */
export function useAppearance() {
  const appearance = usePreferences((preferences) => preferences.appearance);
  const systemScheme = useColorScheme();

  useEffect(() => {
    Appearance.setColorScheme?.(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return (appearance === 'system' ? systemScheme : appearance) === 'dark' ? darkTheme : lightTheme;
}
