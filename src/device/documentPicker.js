import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const documentPicker = {
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({
      // Android providers report CSV files under several types, and grey out the others.
      type: '*/*',
      // The copy has a file:// URI, which unlike a content:// URI always supports seeking.
      copyToCacheDirectory: true,
    });
    if (canceled) {
      return null;
    }
    const [{ uri, name, size }] = assets;
    return { uri, name, size: size ?? new File(uri).size };
  },
};
