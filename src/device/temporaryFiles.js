import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const TEMPORARY_DIRECTORY_NAME = 'temporary';

/** Expo's modules write a file to these cache directories at each call, and never delete it. */
const MODULE_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker'];

/** Returns a File that does not exist yet. A directory per file lets two have the same name. */
export function prepareTemporaryFile(fileName) {
  const file = new File(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID(), fileName);
  file.parentDirectory.create({ intermediates: true });
  return file;
}

/** Only safe at launch, because another app may still read a file after the share sheet closes. */
export function deleteTemporaryFiles() {
  for (const directoryName of [TEMPORARY_DIRECTORY_NAME, ...MODULE_DIRECTORY_NAMES]) {
    try {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    } catch {
      // The files only cost space, and the next launch tries again.
    }
  }
}
