export const PHOTO_DIRECTORY = 'photos';

export function createPhotoPath(photoId) {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}

export function getThumbnailPath(photoPath) {
  return photoPath.replace(/\.jpg$/, '.thumbnail.jpg');
}

export function getPhotoFilePaths(photoPath) {
  return [photoPath, getThumbnailPath(photoPath)];
}

/** The photo that a file in the photo directory belongs to, as the photo or its thumbnail. */
export function getPhotoPathOfFile(fileName) {
  return createPhotoPath(fileName.split('.')[0]);
}
