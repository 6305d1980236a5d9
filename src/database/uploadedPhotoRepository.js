import { getAllInBatches, JSON_LIST } from './batch';

/** @returns {Promise<Map<string, string>>} The server's URL of each path that was uploaded. */
export async function getUploadedPhotoUrls(database, photoPaths) {
  const rows = await getAllInBatches(
    database,
    `SELECT photo_path AS photoPath, url FROM uploaded_photo WHERE photo_path IN ${JSON_LIST}`,
    photoPaths,
  );
  return new Map(rows.map((row) => [row.photoPath, row.url]));
}

export async function saveUploadedPhoto(database, { photoPath, url }) {
  await database.run('INSERT OR REPLACE INTO uploaded_photo (photo_path, url) VALUES (?, ?)', [
    photoPath,
    url,
  ]);
}

export async function deleteUploadedPhotos(database, urls) {
  await database.run(`DELETE FROM uploaded_photo WHERE url IN ${JSON_LIST}`, [
    JSON.stringify(urls),
  ]);
}

export async function deleteUnreferencedUploads(database) {
  await database.run(
    `DELETE FROM uploaded_photo WHERE NOT EXISTS
       (SELECT 1 FROM photo_reference WHERE photo_path = uploaded_photo.photo_path)`,
  );
}
