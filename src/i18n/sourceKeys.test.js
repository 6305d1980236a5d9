import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { flattenTranslations, removePluralSuffix } from '../../dev/testing/translations';
import { en } from './locales/en';

const SOURCE_DIRECTORY = path.resolve('src');
const ENGLISH_KEYS = Object.keys(flattenTranslations(en)).map(removePluralSuffix);
const AREA_PATTERN = Object.keys(en).join('|');

const sourceText = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((filePath) => filePath.endsWith('.js') && !filePath.endsWith('.test.js'))
  .map((filePath) => readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'))
  .join('\n');

/** The first group of every match. Throws on none, so that a stale `pattern` cannot pass. */
function findInSource(pattern) {
  const matches = [...sourceText.matchAll(pattern)].map((match) => match[1]);
  if (matches.length === 0) throw new Error(`pattern ${pattern} matches nothing in src/`);
  return matches;
}

const isKey = (key) => ENGLISH_KEYS.includes(key);
const isErrorCode = (code) => isKey(code.replace('.', '.errors.'));

test('every literal key passed to t has an English text', () => {
  const keys = findInSource(/\bt\(\s*'([^']+)'/g);

  expect(keys.filter((key) => !isKey(key))).toEqual([]);
});

test('every literal DomainError code has an English text', () => {
  const codes = findInSource(/new DomainError\(\s*'([^']+)'/g);

  expect(codes.filter((code) => !isErrorCode(code))).toEqual([]);
});

test('every key or error code in a constant or a conditional has an English text', () => {
  const literals = findInSource(new RegExp(`'((?:${AREA_PATTERN})\\.[\\w.]+)'`, 'g'));

  expect(literals.filter((literal) => !isKey(literal) && !isErrorCode(literal))).toEqual([]);
});

test('the fixed prefix of every template key has English texts', () => {
  const prefixes = findInSource(/\bt\(\s*`([\w.]+)\$\{/g);

  const unknownPrefixes = prefixes.filter(
    (prefix) => !ENGLISH_KEYS.some((key) => key.startsWith(prefix)),
  );

  expect(unknownPrefixes).toEqual([]);
});
