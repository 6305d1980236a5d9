// Punctuation, and the position between a number and its unit, as in "100nF".
const SEGMENT_BOUNDARY = /[^\p{L}\p{N}]+|(?<=\p{N})(?=\p{L})/u;
const SHORT_WORD = /^[\p{L}\p{N}]{1,2}$/u;
// Punctuation and symbols, and the scripts in which one or two characters are a whole word.
const SYMBOLS = /[^\p{L}\p{N}]|[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/gu;
const HEX_DIGIT_LETTERS = 'ABCDEFGHIJKLMNOP';

// Characters that Unicode does not decompose, with what people type for them. The app's own search
// has the same table.
const REPLACEMENTS = {
  μ: 'u',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '×': 'x',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '⁄': '/',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Splits text into distinct words without case or accents. */
function splitWords(text) {
  const normalizedText = text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character]);
  return [...new Set(normalizedText.split(/\s+/).filter(Boolean))];
}

/**
 * pg_trgm indexes only letters and digits, so "4.7" or "%" would scan most of the table. Each
 * symbol is therefore spelled as Q, its code point in the letters A to P, and Z: "4.7" becomes
 * "4QCOZ7". Words are lower case, so LIKE never confuses a code with text, and no wildcard remains.
 */
function encodeSymbols(word) {
  return word.replace(SYMBOLS, (symbol) => {
    const hexDigits = [...symbol.codePointAt(0).toString(16)];
    return `Q${hexDigits.map((digit) => HEX_DIGIT_LETTERS[parseInt(digit, 16)]).join('')}Z`;
  });
}

/**
 * Builds the value of a `search_text` column. Each word follows a space, and so do the first two
 * characters of each later segment of a word such as "esp32-wroom", for the prefix patterns.
 *
 * @param {string[]} fields
 */
export function buildSearchText(fields) {
  const words = splitWords(fields.join(' '));
  const segments = words.flatMap((word) => word.split(SEGMENT_BOUNDARY).slice(1)).filter(Boolean);
  const prefixes = segments.map((segment) => [...segment].slice(0, 2).join(''));
  return [...new Set([...words, ...prefixes])].map((word) => ` ${encodeSymbols(word)}`).join('');
}

/**
 * Converts a query to one LIKE pattern per word. A word of one or two letters or digits has no
 * trigram of its own, so it matches word prefixes; any other word matches anywhere.
 */
export function buildSearchPatterns(query) {
  return splitWords(query)
    .map(encodeSymbols)
    .map((word) => (SHORT_WORD.test(word) ? `% ${word}%` : `%${word}%`));
}
