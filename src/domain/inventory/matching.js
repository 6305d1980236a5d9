import { groupBy } from '../collections';
import { createNameKey, normalizeUnicode } from '../text';

/** @typedef {{ brand: string, partNumber: string, description: string }} PartIdentity */

/** Equal for all parts that could match each other. Case counts in a description: 1 MΩ, 1 mΩ. */
export function createMatchKey({ partNumber, description }) {
  const partNumberKey = createNameKey(partNumber);
  return partNumberKey ? `n:${partNumberKey}` : `d:${normalizeUnicode(description.trim(), 'NFC')}`;
}

/**
 * @param {PartIdentity[]} parts
 * @returns {Map<string, PartIdentity[]>} The parts by match key.
 */
export function createPartIndex(parts) {
  return groupBy(parts, createMatchKey);
}

export function addToPartIndex(partIndex, part) {
  const matchKey = createMatchKey(part);
  if (!partIndex.has(matchKey)) partIndex.set(matchKey, []);
  partIndex.get(matchKey).push(part);
}

/**
 * Decides whether `candidate` is a part that the index already holds. A wrong merge is worse than
 * a duplicate, so an equal part number with a brand on one side only is for the user to confirm.
 *
 * @param {Map<string, PartIdentity[]>} partIndex
 * @param {PartIdentity} candidate
 * @returns {{ kind: 'exact', part: object } | { kind: 'possible', parts: object[] } | { kind: 'none' }}
 */
export function findMatchingPart(partIndex, candidate) {
  const parts = partIndex.get(createMatchKey(candidate)) ?? [];
  const brandKey = createNameKey(candidate.brand);
  const sameBrandParts = parts.filter((part) => createNameKey(part.brand) === brandKey);

  if (!candidate.partNumber.trim()) {
    const isUnique = sameBrandParts.length === 1;
    return isUnique ? { kind: 'exact', part: sameBrandParts[0] } : { kind: 'none' };
  }
  if (sameBrandParts.length > 0) return { kind: 'exact', part: sameBrandParts[0] };

  const possibleParts = brandKey ? parts.filter((part) => !part.brand.trim()) : parts;
  return possibleParts.length > 0 ? { kind: 'possible', parts: possibleParts } : { kind: 'none' };
}

/** The parts that a result of `findMatchingPart` names, whether exact or possible. */
export function getMatchedParts(match) {
  return match.kind === 'exact' ? [match.part] : (match.parts ?? []);
}
