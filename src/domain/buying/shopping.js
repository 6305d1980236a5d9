import { groupBy, sumBy } from '../collections';
import { createMatchKey } from '../inventory/matching';
import { calculateShortfall } from '../projects/shortfall';
import { createNameKey } from '../text';

/**
 * @typedef {object} Purchase Something to buy, and then to add to stock.
 * @property {string | null} partId Null for free text.
 * @property {string} brand
 * @property {string} partNumber
 * @property {string} description
 * @property {number} quantity How many are missing.
 * @property {string[]} lineIds The free-text project lines to link once the part exists.
 */

/** @returns {Purchase} Enough for `requiredQty` and the part's minimum together. */
export function createPartPurchase(part, requiredQty = 0) {
  const { id, brand, partNumber, description, minimumQuantity, totalQuantity } = part;
  const quantity = calculateShortfall(requiredQty + (minimumQuantity ?? 0), totalQuantity);
  return { partId: id, brand, partNumber, description, quantity, lineIds: [] };
}

/** @returns {Purchase} The shortfall of one ProjectLine. */
export function createLinePurchase({ id, partId, brand, partNumber, description, shortfall }) {
  const lineIds = partId ? [] : [id];
  return { partId, brand, partNumber, description, quantity: shortfall, lineIds };
}

/** Free-text lines are equal when `findMatchingPart` would take them for the same part. */
export function groupFreeTextLines(lines) {
  const createKey = (line) => `${createNameKey(line.brand)}\0${createMatchKey(line)}`;
  return [...groupBy(lines, createKey).values()];
}

/** @returns {Purchase} For one group of `groupFreeTextLines`. */
export function createFreeTextPurchase(lines) {
  const [{ brand, partNumber }] = lines;
  return {
    partId: null,
    brand,
    partNumber,
    description: lines.find((line) => line.description)?.description ?? '',
    quantity: sumBy(lines, (line) => line.requiredQty),
    lineIds: lines.map((line) => line.id),
  };
}

/** @returns {'projects' | 'lowStock'} Where a ShoppingItem is listed. */
export function getShoppingSection({ projectCount }) {
  return projectCount > 0 ? 'projects' : 'lowStock';
}
