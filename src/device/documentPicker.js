import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { prepareTemporaryFile } from './temporaryFiles';

/** The copy has a file:// URI, which unlike a content:// URI always supports seeking. */
async function copyToCache(contentUri) {
  const source = new File(contentUri);
  const copy = prepareTemporaryFile('document');
  await source.copy(copy);
  // copy() transfers as many bytes as the descriptor reports, which is 0 for a provider's pipe.
  if (copy.size === 0) copy.write(await source.bytes());
  return copy;
}

export const documentPicker = {
  async pickFile() {
    const isIos = Platform.OS === 'ios';
    const { canceled, assets } = await getDocumentAsync({
      // Android providers report CSV files under several types, and grey out the others.
      type: '*/*',
      // On Android the picker copies on the main thread, and to a directory that Expo Go cannot read.
      copyToCacheDirectory: isIos,
    });
    if (canceled) {
      return null;
    }
    const [{ uri, name }] = assets;
    const file = isIos ? new File(uri) : await copyToCache(uri);
    return { uri: file.uri, name, size: file.size };
  },
};
