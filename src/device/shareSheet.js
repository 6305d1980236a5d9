import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const shareSheet = {
  async shareFile(uri, { mimeType, uti, title }) {
    await shareAsync(uri, { mimeType, UTI: uti, dialogTitle: title });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
