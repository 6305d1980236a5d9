import { sumBy } from '../collections';
import { createSortKey } from '../text';

export const MAX_BUILD_COUNT = 999;

/**
 * @typedef {object} Pick What to take of one part from one bin.
 * @property {string} id Changes with the quantity, so that a check mark applies to one quantity.
 * @property {object} part A part summary.
 * @property {string} binId
 * @property {string} binName
 * @property {string | null} binNote
 * @property {number} quantity
 */

/** How many complete builds the stock covers: Infinity for a project with no parts. */
export function calculateBuildableCount(lines) {
  return Math.min(...lines.map((line) => Math.floor(line.onHandQuantity / line.requiredQty)));
}

/**
 * Decides which bins a build draws on.
 *
 * @param {object[]} lines ProjectLines, each with `stock` as
 *   `{ binId, binName, binNote, quantity }[]`, usual bin first.
 * @returns {{ picks: Pick[], shortLines: object[] }} `picks` are ordered by bin. The `shortfall`
 *   of a short line is that of all `buildCount` builds.
 */
export function planBuild(lines, buildCount) {
  const picks = [];
  const shortLines = [];
  for (const line of lines) {
    const requiredQty = line.requiredQty * buildCount;
    const linePicks = createPicks(line, requiredQty);
    const shortfall = requiredQty - sumBy(linePicks, (pick) => pick.quantity);
    picks.push(...linePicks);
    if (shortfall > 0) shortLines.push({ ...line, requiredQty, shortfall });
  }
  return { picks: picks.sort(comparePicksByBin), shortLines };
}

/** One bin if any holds enough, and otherwise as many as it takes. */
function createPicks({ part, stock }, requiredQty) {
  const sufficientEntry = stock.find((entry) => entry.quantity >= requiredQty);
  const entries = sufficientEntry ? [sufficientEntry] : stock;
  const picks = [];
  let remainingQuantity = requiredQty;
  for (const { binId, binName, binNote, quantity: binQuantity } of entries) {
    const quantity = Math.min(binQuantity, remainingQuantity);
    if (quantity === 0) continue;
    picks.push({ id: `${part.id}:${binId}:${quantity}`, part, binId, binName, binNote, quantity });
    remainingQuantity -= quantity;
  }
  return picks;
}

function comparePicksByBin(first, second) {
  // Different names, such as A1 and A01, can have the same sort key.
  const [firstKey, secondKey] = [first, second].map(
    (pick) => `${createSortKey(pick.binName)}\0${pick.binId}`,
  );
  return Number(firstKey > secondKey) - Number(firstKey < secondKey);
}
