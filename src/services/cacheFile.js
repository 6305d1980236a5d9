/**
 * Streams a file into the cache, and leaves none behind on a failure.
 *
 * @param {(write: (bytes: Uint8Array) => Promise<void>) => Promise<object | void>} writeContent
 * @returns {Promise<{ uri: string }>} With the fields of `writeContent`'s result.
 */
export async function writeCacheFile(fileStore, fileName, writeContent) {
  const file = await fileStore.createCacheFile(fileName);
  try {
    const result = await writeContent((bytes) => file.write(bytes));
    return { ...result, uri: await file.close() };
  } catch (error) {
    await file.discard();
    throw error;
  }
}
