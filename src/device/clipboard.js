import { getStringAsync } from 'expo-clipboard';

export const clipboard = {
  /** Resolves to '' when the clipboard holds no text or the user refuses the paste. */
  getText: () => getStringAsync(),
};
