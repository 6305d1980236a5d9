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
