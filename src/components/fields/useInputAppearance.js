import { Platform } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

/** The props that give a text input the theme's placeholder, cursor, selection and keyboard. */
export function useInputAppearance() {
  const { colors, isDark } = useTheme();
  return {
    placeholderTextColor: colors.caption,
    // Android paints this colour behind selected text as it is. iOS uses it for the cursor too.
    selectionColor: Platform.OS === 'android' ? colors.textSelection : colors.link,
    selectionHandleColor: colors.link,
    cursorColor: colors.link,
    keyboardAppearance: isDark ? 'dark' : 'light',
  };
}
