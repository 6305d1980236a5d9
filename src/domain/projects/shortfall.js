import { sumBy } from '../collections';

/** A free-text line has an `onHandQuantity` of 0, and so counts as fully short. */
export function calculateShortfall(requiredQty, onHandQuantity) {
  return Math.max(0, requiredQty - onHandQuantity);
}

/**
 * @param {{ shortfall: number }[]} lines
 * @returns The project is ready when `shortfall`, the sum over its lines, is 0.
 */
export function calculateReadiness(lines) {
  return {
    lineCount: lines.length,
    stockedLineCount: lines.filter((line) => line.shortfall === 0).length,
    shortfall: sumBy(lines, (line) => line.shortfall),
  };
}

/** Keeps the order within the short lines and within the others. */
export function sortShortLinesFirst(lines) {
  return [
    ...lines.filter((line) => line.shortfall > 0),
    ...lines.filter((line) => line.shortfall === 0),
  ];
}
