import { MAX_PART_TEXT_LENGTH } from '../../constants/limits';
import { classifyHeader } from './classifyHeader';

// Also ruled lines, KiCad's mark for a group whose members differ, and a chat's code fence.
const PLACEHOLDER = /^(~|[-–—=_]+|\?+|-na-|#?n\/a|null|-- mixed values --|```\w*)$/i;
// Shops write ="0603" so that Excel keeps the leading zero.
const TEXT_FORMULA = /^="([^"]*)"$/;
// KiCad's footprints are "Library:Name", and the library would crowd out the name in a list.
const LIBRARY_PREFIX = /^[A-Za-z][\w.+-]*:(?=\w)/;
const INVISIBLE_CHARACTERS = /[\0\x1A\u200B\u200E\u200F\uFEFF]/g;

/** Returns a cell's trimmed text, or '' for a placeholder such as "N/A". */
export function cleanCell(rawCell) {
  if (rawCell === '') return '';
  const text = rawCell
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\u00A0/g, ' ')
    .trim()
    .replace(TEXT_FORMULA, '$1');
  return PLACEHOLDER.test(text) ? '' : text;
}

/** Returns the non-blank cells of one column. */
export function getColumnValues(rows, columnIndex) {
  return rows.map((row) => row.cells[columnIndex]).filter(Boolean);
}

const toWordSequence = (text) => ` ${text.toLowerCase().replace(/[\s,;]+/g, ' ')} `;

/**
 * Joins cells with spaces, omitting a cell whose words another cell already holds. A later cell
 * that would exceed `maxLength` is omitted too; the first never is, so validation reports it.
 */
export function joinDescriptionCells(cells, maxLength) {
  const values = cells.filter(Boolean);
  if (values.length < 2) return values[0] ?? '';

  let keptValues = [];
  for (const value of values) {
    const words = toWordSequence(value);
    if (toWordSequence(keptValues.join(' ')).includes(words)) continue;
    const candidate = [
      ...keptValues.filter((kept) => !words.includes(toWordSequence(kept))),
      value,
    ];
    if (keptValues.length === 0 || candidate.join(' ').length <= maxLength) keptValues = candidate;
  }
  return keptValues.join(' ');
}

/** Returns a function that builds a row's description from its cells in `columnIndexes`. */
export function createDescriptionReader(headers, columnIndexes) {
  const packageIndexes = columnIndexes.filter(
    (index) => classifyHeader(headers[index])?.kind === 'package',
  );
  return function readDescription(cells) {
    const values = columnIndexes.map((index) =>
      packageIndexes.includes(index) ? cells[index]?.replace(LIBRARY_PREFIX, '') : cells[index],
    );
    return joinDescriptionCells(values, MAX_PART_TEXT_LENGTH);
  };
}
