const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const PHOTO_URL = new RegExp(`^/media/(${UUID})\\.jpg$`);
const FILE_NAME = new RegExp(`^${UUID}(?:-thumbnail)?\\.jpg$`);

export function getPhotoFileName(photoId) {
  return `${photoId}.jpg`;
}

export function getThumbnailFileName(photoId) {
  return `${photoId}-thumbnail.jpg`;
}

export function isMediaFileName(fileName) {
  return FILE_NAME.test(fileName);
}

export function getPhotoUrl(photoId) {
  return `/media/${getPhotoFileName(photoId)}`;
}

/** Returns null when `photoUrl` is not the URL of a full-size photo on this server. */
export function parsePhotoId(photoUrl) {
  return PHOTO_URL.exec(photoUrl)?.[1] ?? null;
}

/** Returns null for a record without a photo. */
export function getThumbnailUrl(photoUrl) {
  return photoUrl ? `/media/${getThumbnailFileName(parsePhotoId(photoUrl))}` : null;
}
