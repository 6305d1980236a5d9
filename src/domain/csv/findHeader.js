import { classifyHeader } from './classifyHeader';

export const HEADER_SEARCH_ROW_COUNT = 60;

// KiCad's grouped BOM can list every component twice: one by one, then under this title.
const KICAD_GROUPED_SECTION_TITLE = 'Collated Components:';
const NUMBER = /^[\d.,]+$/;
const CERTAIN_SCORE = 3;
const MAX_SCORED_CELL_COUNT = 200;

const countValues = (row) => row.cells.filter(Boolean).length;

function scoreRow(row) {
  const kinds = row.cells.slice(0, MAX_SCORED_CELL_COUNT).map((cell) => classifyHeader(cell)?.kind);
  return new Set(kinds.filter(Boolean)).size;
}

// A word such as "Box" or "Name" also occurs in data rows and title lines.
function isPlausibleHeader(rows, index, score) {
  if (score >= CERTAIN_SCORE) return true;
  const row = rows[index];
  if (score === 0 || row.cells.some((cell) => NUMBER.test(cell))) return false;
  if (score > 1) return true;
  const isWidestSoFar = rows
    .slice(0, index)
    .every((title) => countValues(title) < countValues(row));
  return isWidestSoFar && countValues(row) >= countValues(rows[index + 1] ?? row);
}

/**
 * Returns `{ index, score }` of the first row that names the most kinds of column, or null.
 *
 * @param {{ cells: string[] }[]} rows
 */
export function findHeader(rows) {
  const startIndex = rows.findIndex((row) => row.cells[0] === KICAD_GROUPED_SECTION_TITLE) + 1;
  const candidates = rows.slice(startIndex, startIndex + HEADER_SEARCH_ROW_COUNT);
  let header = null;
  candidates.forEach((row, index) => {
    const score = scoreRow(row);
    if (score > (header?.score ?? 0) && isPlausibleHeader(candidates, index, score)) {
      header = { index: startIndex + index, score };
    }
  });
  return header;
}
