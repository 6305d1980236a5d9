export function splitIntoBatches(items, batchSize) {
  const batchCount = Math.ceil(items.length / batchSize);
  return Array.from({ length: batchCount }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

export function sumBy(items, getNumber) {
  return items.reduce((sum, item) => sum + getNumber(item), 0);
}

/** @returns {Map<unknown, object[]>} Groups in order of first appearance. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

/** Keeps the first item of each key. */
export function uniqueBy(items, getKey) {
  return [...groupBy(items, getKey).values()].map(([firstItem]) => firstItem);
}

/** A copy of `items` in which the item at `fromIndex` has moved to `toIndex`. */
export function moveItem(items, fromIndex, toIndex) {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}

/** @param {Uint8Array[]} chunks */
export function concatenateChunks(chunks) {
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
