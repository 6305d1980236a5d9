const SEPARATORS = /[^\p{L}\p{N}]+/u;
const SHORT_WORD = /^[\p{L}\p{N}]{1,2}$/u;
// Punctuation and symbols, and the scripts in which one or two characters are a whole word.
const SYMBOLS = /[^\p{L}\p{N}]|[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/gu;
const HEX_DIGIT_LETTERS = 'ABCDEFGHIJKLMNOP';

/** Splits text into distinct words without case or accents. The micro sign becomes "u". */
function splitWords(text) {
  const normalizedText = text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replaceAll('μ', 'u')
    .replaceAll('ς', 'σ')
    .replaceAll('ß', 'ss');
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
 * Builds the value of a `search_text` column. Each word follows a space, and so does each segment
 * of a word such as "esp32-s3", so that a pattern with a leading space matches a word prefix.
 *
 * @param {string[]} fields
 */
export function buildSearchText(fields) {
  const words = splitWords(fields.join(' '));
  const segments = words.flatMap((word) => word.split(SEPARATORS).slice(1)).filter(Boolean);
  return [...new Set([...words, ...segments])].map((word) => ` ${encodeSymbols(word)}`).join('');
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
