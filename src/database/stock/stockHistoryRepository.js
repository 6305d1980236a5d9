/**
 * A part's stock changes, newest first: one entry per operation and bin, so a run of stepper taps
 * is one entry.
 *
 * @returns {Promise<{ id, reason, label, binName, delta, createdAt }[]>}
 */
export function listStockHistory(database, { partId, limit, offset = 0 }) {
  return database.getAll(
    `SELECT max(movement.id) AS id, reason, label, coalesce(bin.name, bin_name) AS binName,
       sum(delta) AS delta, movement.created_at AS createdAt
     FROM stock_movement AS movement
     JOIN operation ON operation.id = operation_id
     LEFT JOIN bin ON bin.id = bin_id
     WHERE part_id = ?
     GROUP BY operation_id, bin_id HAVING sum(delta) <> 0
     ORDER BY 1 DESC LIMIT ? OFFSET ?`,
    [partId, limit, offset],
  );
}

/** @returns {Promise<{ reason, delta }[]>} Oldest first, without undone operations and their undo. */
export function listUnsortedMovements(database, partId) {
  return database.getAll(
    `SELECT reason, delta FROM stock_movement
     JOIN operation ON operation.id = operation_id
     JOIN bin ON bin.id = bin_id
     WHERE part_id = ? AND is_unsorted AND undone_at IS NULL AND reason <> 'undo'
     ORDER BY stock_movement.id`,
    [partId],
  );
}
