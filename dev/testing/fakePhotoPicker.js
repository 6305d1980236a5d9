const CANCELED_RESULT = { status: 'canceled', uris: [] };

/** Returns the result that a test set, once. Without one, the user cancels. */
export function createFakePhotoPicker(fileStore) {
  let nextResult = CANCELED_RESULT;

  async function takeNextResult(limit) {
    const { status, uris } = nextResult;
    nextResult = CANCELED_RESULT;
    return { status, uris: uris.slice(0, limit) };
  }

  return {
    takePhoto: () => takeNextResult(1),
    pickPhotos: ({ limit }) => takeNextResult(limit),

    /** `contents` holds one string or byte array per photo. */
    setNextPhotos(contents) {
      const uris = contents.map((content) => fileStore.addCacheFile('photo.jpg', content));
      nextResult = { status: 'picked', uris };
    },
    denyNextRequest() {
      nextResult = { status: 'denied', uris: [] };
    },
  };
}
