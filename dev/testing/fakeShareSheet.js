/** Records what was shared, with each file's bytes at the time of sharing. */
export function createFakeShareSheet(fileStore) {
  const sharedFiles = [];
  const sharedTexts = [];
  return {
    async shareFile(uri, options) {
      const name = uri.split('/').pop();
      sharedFiles.push({ uri, name, bytes: fileStore.readUri(uri), ...options });
    },
    async shareText(text) {
      sharedTexts.push(text);
    },
    sharedFiles,
    sharedTexts,
  };
}
