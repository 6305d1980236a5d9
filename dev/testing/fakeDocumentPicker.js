/** Returns the file that a test set, once. Without one, the user cancels. */
export function createFakeDocumentPicker(fileStore) {
  let nextFile = null;
  return {
    async pickFile() {
      const file = nextFile;
      nextFile = null;
      return file;
    },

    /** `content` is a string or bytes. */
    setNextFile(name, content) {
      const uri = fileStore.addCacheFile(name, content);
      nextFile = { uri, name, size: fileStore.readUri(uri).length };
    },
  };
}
