import { storePhoto } from '../../src/services/photos';

/** Stores a photo whose bytes are `content`, and returns its path. */
export function createPhoto(services, content = 'pixels') {
  return storePhoto(services, services.fileStore.addCacheFile('photo.jpg', content));
}

export async function readPhoto({ fileStore }, photoPath) {
  return Buffer.from(await fileStore.readBytes(photoPath)).toString();
}
