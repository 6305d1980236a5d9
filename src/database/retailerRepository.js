/** The id of the oldest part that was captured from this listing, or null. */
export async function findPartIdByProductId(database, productId) {
  const part = await database.getFirst(
    'SELECT id FROM part WHERE retailer_product_id = ? ORDER BY created_at LIMIT 1',
    [productId],
  );
  return part?.id ?? null;
}
