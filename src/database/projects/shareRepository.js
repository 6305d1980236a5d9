// None of these writes changes `updated_at`, which orders the list by the maker's own edits.

/** Returns false when the project does not exist or is already publishing. */
export async function markPublishing(database, projectId) {
  const { changes } = await database.run(
    `UPDATE project SET share_state = 'publishing' WHERE id = ? AND share_state <> 'publishing'`,
    [projectId],
  );
  return changes > 0;
}

/** Returns false when the project does not exist. */
export async function markShared(database, { projectId, cloudId, ownerId, contentHash }) {
  const { changes } = await database.run(
    `UPDATE project SET share_state = 'shared', cloud_id = ?, cloud_owner_id = ?, shared_at = ?,
       shared_content_hash = ? WHERE id = ?`,
    [cloudId, ownerId, Date.now(), contentHash, projectId],
  );
  return changes > 0;
}

/** Keeps the cloud id, because an earlier version may still be public. */
export async function markFailed(database, projectId) {
  await database.run(`UPDATE project SET share_state = 'failed' WHERE id = ?`, [projectId]);
}

/** Applies to the project with `projectId`, and to the one that is shared as `cloudId`. */
export async function markLocal(database, { projectId = null, cloudId = null }) {
  await database.run(
    `UPDATE project SET share_state = 'local', cloud_id = NULL, cloud_owner_id = NULL,
       shared_at = NULL, shared_content_hash = NULL WHERE id = ? OR cloud_id = ?`,
    [projectId, cloudId],
  );
}

/** Only correct at the start, when no share can be running. */
export async function markInterruptedSharesFailed(database) {
  await database.run(`UPDATE project SET share_state = 'failed' WHERE share_state = 'publishing'`);
}

/**
 * The local project that is shared as `cloudId`, or else the latest download of it.
 *
 * @returns {Promise<{ id: string, createdAt: number, isOriginal: boolean } | null>}
 */
export async function findLocalProject(database, cloudId) {
  const row = await database.getFirst(
    `SELECT id, created_at AS createdAt, cloud_id IS ? AS isOriginal FROM project
     WHERE cloud_id = ? OR source_cloud_id = ? ORDER BY isOriginal DESC, created_at DESC`,
    [cloudId, cloudId, cloudId],
  );
  return row && { ...row, isOriginal: Boolean(row.isOriginal) };
}

/** @returns {Promise<Map<string, object>>} The share fields of every project, by its id. */
export async function getSharesByProjectId(database) {
  const rows = await database.getAll(
    `SELECT id, share_state AS shareState, cloud_id AS cloudId, cloud_owner_id AS cloudOwnerId,
       shared_at AS sharedAt, shared_content_hash AS sharedContentHash
     FROM project`,
  );
  return new Map(rows.map(({ id, ...share }) => [id, share]));
}
