import { normalizeSearchText } from '../text';
import { HEADER_KEYWORDS, HEADER_NAMES } from './headerNames';

const MAX_HEADER_LENGTH = 60;
const MAX_KEYWORD_HEADER_WORD_COUNT = 4;
const KEYWORD_RANK = Number.MAX_SAFE_INTEGER;
const STOP_WORDS = new Set(['d', 'de', 'del', 'des', 'du', 'la', 'of', 's']);
// A unit, as in "Length (mm)", or the first of several, as in "Manufacturer 1" and "Quantity 1".
const QUALIFIER = /\([^)]*\)|\[[^\]]*\]|(?<=(?:manufacturer|supplier|quantity).*)\b1$/gi;

function splitWords(text) {
  return normalizeSearchText(text)
    .replace(/#/g, ' no ')
    .split(/[^a-z0-9]+/)
    .filter((word) => word !== '' && !STOP_WORDS.has(word));
}

const toKey = (text) => splitWords(text).join('');

function listKeys(entry) {
  if (typeof entry === 'string') return [toKey(entry)];
  const [firstKeys, secondKeys] = entry.map((names) => names.map(toKey));
  return firstKeys.flatMap((first) => secondKeys.flatMap((last) => [first + last, last + first]));
}

function indexNames(namesByKind) {
  const index = new Map();
  for (const [kind, names] of Object.entries(namesByKind)) {
    names.flatMap(listKeys).forEach((key, rank) => {
      if (!index.has(key)) index.set(key, { kind, rank });
    });
  }
  return index;
}

// Built on first use, to keep some thousand names out of the app's start.
let indexes = null;

function findByKeyword(header) {
  // "Drawer 3" is a data cell, and a sentence is a title.
  if (/\d/.test(header)) return null;
  const words = splitWords(header.replace(/([a-z])([A-Z])/g, '$1 $2'));
  if (words.length > MAX_KEYWORD_HEADER_WORD_COUNT) return null;
  const kinds = words.map((word) => indexes.keywords.get(word)?.kind);
  const kind = Object.keys(HEADER_KEYWORDS).find((candidate) => kinds.includes(candidate));
  return kind ? { kind, rank: KEYWORD_RANK } : null;
}

/**
 * Returns `{ kind, rank }` for a column name, or null. `kind` is a key of `HEADER_NAMES`; within
 * a kind, the lower rank is preferred.
 */
export function classifyHeader(header) {
  if (header === '' || header.length > MAX_HEADER_LENGTH) return null;
  indexes ??= { names: indexNames(HEADER_NAMES), keywords: indexNames(HEADER_KEYWORDS) };
  const name = header.replace(QUALIFIER, '');
  // "Value/Type" offers alternatives, of which the first decides.
  const [firstAlternative] = name.split('/');
  return (
    indexes.names.get(toKey(header)) ??
    indexes.names.get(toKey(name)) ??
    findByKeyword(name) ??
    indexes.names.get(toKey(firstAlternative)) ??
    null
  );
}
