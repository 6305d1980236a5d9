/** Copies the bytes unchanged and records each request. */
export function createFakeImageProcessor(fileStore) {
  const resizeRequests = [];
  return {
    async resizeToJpeg(uri, { maxEdge, quality }) {
      resizeRequests.push({ uri, maxEdge, quality });
      return fileStore.addCacheFile('resized.jpg', fileStore.readUri(uri));
    },
    resizeRequests,
  };
}
