import { randomUUID } from 'node:crypto';
import { createValidationError } from './problems';

export function getThumbnailUrl(photoUrl) {
  return photoUrl ? photoUrl.replace('.jpg', '-thumbnail.jpg') : null;
}

/** Keeps uploads byte for byte. Unlike the server, it does not decode them. */
export function createPhotoStore() {
  const photosByUrl = new Map();

  return {
    addPhoto(ownerId, bytes) {
      const url = `/media/${randomUUID()}.jpg`;
      photosByUrl.set(url, { ownerId, bytes });
      return url;
    },
    findBytes: (url) => photosByUrl.get(url.replace('-thumbnail', ''))?.bytes,
    listUrls: () => [...photosByUrl.keys()],
    deletePhoto: (url) => photosByUrl.delete(url),
    assertOwnership(ownerId, urls) {
      const unknownPhotoUrls = [...new Set(urls)].filter(
        (url) => photosByUrl.get(url)?.ownerId !== ownerId,
      );
      if (unknownPhotoUrls.length > 0) {
        const message = 'must refer to photos that this install uploaded';
        throw createValidationError('photoUrls', message, { unknownPhotoUrls });
      }
    },
  };
}
