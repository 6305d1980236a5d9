import { getAllInBatches } from './batch';

/** Those of `photoPaths` that no part, project or step uses. */
export async function findUnusedPhotoPaths(database, photoPaths) {
  const rows = await getAllInBatches(
    database,
    `SELECT value AS path FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM photo_reference WHERE photo_path = value)`,
    photoPaths,
  );
  return rows.map((row) => row.path);
}
