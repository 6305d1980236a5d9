import { normalizeSearchText, normalizeUnicode, splitSearchWords } from '../text';
import { findComponentValues } from './componentValue';

const SPACED_MEASURE_PATTERN = /(?<![\d.,])(\d[\d.,]*) (%|(?:mm|cm|v|a|ma|mah|w|[km]?hz)\b)/g;
const MILLIMETRE_PATTERN = /(?<![\d.,])(\d+(?:\.\d+)?) ?mm\b/g;
const PART_NUMBER_LIKE_PATTERN = /\d[a-z]+\d/;
const RKM_VALUE_PATTERN = /^\d+(?:[pumrk]\d{1,2}|n\d)(?:ohms?|f|h)?$/;
const RATED_CAPACITANCE_PATTERN = /^\d+[pnum]f\d+(?:k?v|$)/;
const HALF_TYPED_WORD_PATTERN = / [^kωΩ]$/i;

/**
 * The normalized columns that a part is searched by.
 *
 * - `searchText` serves ordinary words.
 * - `valueText` and `identifierText` serve words that read as a value.
 */
export function createPartSearchFields({ brand, partNumber, description }) {
  const identityText = normalizeSearchText(`${brand}\n${partNumber}`);
  const descriptionText = normalizeSearchText(description);
  const compactMeasures = [...descriptionText.matchAll(SPACED_MEASURE_PATTERN)].map(
    ([, number, unit]) => number + unit,
  );
  // Indexing 5 mm as a value keeps it found while `5mm` is half typed and reads as 5 milli.
  const lengths = [...descriptionText.matchAll(MILLIMETRE_PATTERN)].map(([, number]) => ({
    magnitude: Number(`${number}e-3`),
    unit: 'metre',
  }));
  const values = [...findComponentValues(`${partNumber}\n${description}`), ...lengths];

  return {
    searchText: [identityText, descriptionText, ...compactMeasures].join('\n'),
    identifierText: [identityText, ...findPartNumberLikeWords(descriptionText)].join('\n'),
    valueText: values.map(({ magnitude, unit }) => `|${magnitude}:${unit ?? '?'}`).join(''),
  };
}

/** Lists without a part number column hold numbers such as 1N4148 in the description. */
function findPartNumberLikeWords(descriptionText) {
  return descriptionText
    .split(/[^a-z\d]+/)
    .filter(
      (word) =>
        PART_NUMBER_LIKE_PATTERN.test(word) &&
        !RKM_VALUE_PATTERN.test(word) &&
        !RATED_CAPACITANCE_PATTERN.test(word),
    );
}

/**
 * Splits search text into terms, all of which a part must satisfy. A term with `valueTokens` needs
 * one of them in `valueText`, or its `word` in `identifierText`. Any other term needs its `word`
 * in `searchText` or the category name.
 *
 * @returns {{ word: string, valueTokens?: string[] }[]}
 */
export function parseSearchTerms(searchText) {
  const text = normalizeUnicode(searchText, 'NFKC').replace(/\s+/g, ' ');
  const terms = [];
  let startIndex = 0;
  for (const value of findComponentValues(text).filter((found) => isValueWord(text, found))) {
    terms.push(...createWordTerms(text.slice(startIndex, value.index)), createValueTerm(value));
    startIndex = value.index + value.text.length;
  }
  return [...terms, ...createWordTerms(text.slice(startIndex))];
}

/** Excludes `MFR-4K7`, where the value is part of a word, and `8 p` on the way to `8 pin`. */
function isValueWord(text, value) {
  const previousCharacter = text[value.index - 1] ?? ' ';
  const nextCharacter = text[value.index + value.text.length] ?? ' ';
  return (
    previousCharacter === ' ' && nextCharacter === ' ' && !HALF_TYPED_WORD_PATTERN.test(value.text)
  );
}

function createWordTerms(text) {
  return splitSearchWords(text).map((word) => ({ word }));
}

function createValueTerm({ text, magnitude, unit }) {
  return {
    word: normalizeSearchText(text).replaceAll(' ', ''),
    valueTokens: unit ? [`|${magnitude}:${unit}`, `|${magnitude}:?`] : [`|${magnitude}:`],
  };
}
