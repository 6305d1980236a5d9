const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const MAX_SORT_KEY_LENGTH = 80;

/** Characters that Unicode does not decompose, with what people type for them. */
const SEARCH_REPLACEMENTS = {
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
const SEARCH_REPLACEMENT_PATTERN = new RegExp(
  `[${Object.keys(SEARCH_REPLACEMENTS).join('')}]`,
  'g',
);

/** `String.normalize` is a slow native call on Hermes, and changes nothing in ASCII text. */
export function normalizeUnicode(text, form) {
  return NON_ASCII_PATTERN.test(text) ? text.normalize(form) : text;
}

/** Removes case and accents, and writes the micro sign as `u`. */
export function normalizeSearchText(text) {
  return normalizeUnicode(text, 'NFKD')
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(SEARCH_REPLACEMENT_PATTERN, (character) => SEARCH_REPLACEMENTS[character]);
}

export function splitSearchWords(text) {
  return normalizeSearchText(text).split(/\s+/).filter(Boolean);
}

/** Equal for texts that differ only in case or outer whitespace. Accents count. */
export function createNameKey(text) {
  return normalizeUnicode(text.trim(), 'NFC').toLowerCase();
}

/** A key whose binary order is the natural order of the text: A2 before A10. */
export function createSortKey(text) {
  const prefix = truncateText(text.trim(), MAX_SORT_KEY_LENGTH);
  return normalizeSearchText(prefix).replace(/\d+/g, prefixDigitCount);
}

function prefixDigitCount(digits) {
  const significantDigits = digits.replace(/^0+(?=\d)/, '');
  return String(significantDigits.length).padStart(2, '0') + significantDigits;
}

/** One line such as "Yageo · Resistors". Falsy details are left out. */
export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}

/** Cuts to `maxLength` UTF-16 code units, without leaving the first half of a surrogate pair. */
export function truncateText(text, maxLength) {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}
