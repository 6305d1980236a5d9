import { MAX_QUANTITY } from '../../constants/limits';
import { createMatchKey, findMatchingPart, getMatchedParts } from '../inventory/matching';

/**
 * Decides which part a bag holds.
 *
 * @returns {{ parts: object[], partId: string | null, isExact: boolean, isAmbiguous: boolean }}
 *   `parts` share the label's number. `partId` is the one to offer, or null for a new part, unless
 *   `isAmbiguous` leaves the choice to the user.
 */
export function matchBagLabel(partIndex, { brand, partNumber }) {
  const candidate = { brand, partNumber, description: '' };
  const parts = partIndex.get(createMatchKey(candidate)) ?? [];
  const match = findMatchingPart(partIndex, candidate);
  const isExact = match.kind === 'exact';
  // Only an equal brand tells parts with the same number apart.
  const isAmbiguous = parts.length > 1 && !(isExact && brand !== '');
  const part = isAmbiguous ? null : getMatchedParts(match)[0];
  return { parts, partId: part?.id ?? null, isExact, isAmbiguous };
}

/** @returns {'missing' | 'outOfRange' | null} */
export function findQuantityProblem(quantity) {
  if (quantity === null) return 'missing';
  return quantity < 1 || quantity > MAX_QUANTITY ? 'outOfRange' : null;
}

/**
 * How much of a part's stock in Unsorted came from an import and is still there. Whatever left the
 * bin is counted against the imported stock first.
 *
 * @param {{ reason: string, delta: number }[]} movements Oldest first, without undone operations.
 */
export function calculateUnsortedImportQuantity(movements) {
  return movements
    .filter(({ reason, delta }) => reason === 'import' || delta < 0)
    .reduce((quantity, { delta }) => Math.max(0, quantity + delta), 0);
}

/**
 * What one tap will do with a bag: the defaults, overridden by the user's `edits`.
 *
 * @param {{ label, lookup, edits, unsortedBin }} options `lookup` is the result of `lookUpBag`.
 * @returns {{ part, bin, quantity, isMove, movedQuantity }} `part` is null for a new part. `bin` is
 *   null while stock that is to leave Unsorted has no other bin to go to.
 */
export function planBagIntake({ label, lookup, edits, unsortedBin }) {
  const partId = edits.partId === undefined ? lookup.partId : edits.partId;
  const part = lookup.parts.find(({ id }) => id === partId) ?? null;
  const quantity = edits.quantity ?? (findQuantityProblem(label.quantity) ? 1 : label.quantity);
  const isMove = part?.unsortedImportQuantity > 0 && (edits.isMove ?? true);
  const bin = edits.bin ?? findSortedBin(part) ?? lookup.lastBin ?? unsortedBin;
  return {
    part,
    bin: isMove && bin.id === unsortedBin.id ? null : bin,
    quantity,
    isMove,
    movedQuantity: isMove ? Math.min(quantity, part.unsortedImportQuantity) : 0,
  };
}

/** Unsorted is no part's own bin. */
function findSortedBin(part) {
  return part?.stock.some((entry) => !entry.isUnsorted) ? part.usualBin : null;
}
