const SEPARATORS = /[^\p{L}\p{N}]+/u;
const SHORT_WORD = /^[a-z0-9]{1,2}$/;
// pg_trgm indexes runs of letters and digits, padded with two spaces before and one after.
const TRIGRAM = /[\p{L}\p{N}]{3}|[^\p{L}\p{N}][\p{L}\p{N}]|[\p{L}\p{N}]{2}[^\p{L}\p{N}]/u;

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
 * Builds the value of a `search_text` column. Each word follows a space, and so does each segment
 * of a word such as "esp32-s3", so that a term with a leading space matches a word prefix.
 *
 * @param {string[]} fields
 */
export function buildSearchText(fields) {
  const words = splitWords(fields.join(' '));
  const segments = words.flatMap((word) => word.split(SEPARATORS).slice(1)).filter(Boolean);
  return [...new Set([...words, ...segments])].map((word) => ` ${word}`).join('');
}

/**
 * Converts a query to one LIKE pattern per word. A word of one or two characters has no trigram
 * of its own, so it matches word prefixes; any other word matches anywhere.
 *
 * @returns {{ patterns: string[], isIndexable: boolean }} `isIndexable` is false when no word
 *   yields a trigram, as in a query of punctuation alone
 */
export function parseSearchQuery(query) {
  const terms = splitWords(query).map((word) => (SHORT_WORD.test(word) ? ` ${word}` : word));
  return {
    patterns: terms.map((term) => `%${term.replace(/[\\%_]/g, '\\$&')}%`),
    isIndexable: terms.some((term) => TRIGRAM.test(term)),
  };
}
