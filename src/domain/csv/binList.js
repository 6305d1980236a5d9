const ENTRY = /^(.+) \((\d+)\)$/;

/**
 * Writes a part's bins in one cell: "A1" for one bin, "A1 (5), B2 (3)" for several.
 *
 * @param {{ binName: string, quantity: number }[]} stock
 */
export function formatBinList(stock) {
  if (stock.length === 1) return stock[0].binName;
  return stock.map(({ binName, quantity }) => `${binName} (${quantity})`).join(', ');
}

/** Reverses `formatBinList` for several bins. Returns null for any other cell. */
export function parseBinList(cell) {
  if (!cell.includes('), ')) return null;
  const matches = cell
    .replace(/(\(\d+\)), /g, '$1\n')
    .split('\n')
    .map((entry) => ENTRY.exec(entry));
  if (matches.length < 2 || matches.includes(null)) return null;
  return matches.map(([, binName, quantity]) => ({ binName, quantity: Number(quantity) }));
}
