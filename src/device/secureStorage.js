import { getItemAsync, setItemAsync } from 'expo-secure-store';

/** A key may hold only letters, digits, ".", "-" and "_". */
export const secureStorage = {
  getItem: (key) => getItemAsync(key),
  setItem: (key, value) => setItemAsync(key, value),
};
