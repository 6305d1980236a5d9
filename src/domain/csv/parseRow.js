import { MAX_NAME_LENGTH, MAX_QUANTITY } from '../../constants/limits';
import { sumBy } from '../collections';
import { partSchema } from '../inventory/part';
import { parseBinList } from './binList';
import { createDescriptionReader } from './cells';
import { classifyHeader } from './classifyHeader';
import { parseQuantity } from './parseQuantity';

/**
 * @typedef {{ name: string, details?: object }} RowProblem `name` is a translation under
 *   `import.rowProblems`.
 * @typedef {object} ParsedRow
 * @property {number} rowNumber
 * @property {string} label What the row is called in the preview and the summary.
 * @property {RowProblem} [problem] When present, the properties below are not.
 * @property {object} [part] A result of `partSchema`, with `categoryName`.
 * @property {number} [quantity]
 * @property {{ binName: string, quantity: number }[]} [stock] A blank name means the default bin.
 * @property {string} [signature] Equal for rows that differ in bin and quantity only.
 */

const TOTAL_LABEL =
  /^(sub-? ?total|(grand )?totals?|sum|summe|zwischensumme|gesamt(summe)?|sous-total):?$/i;
// Taken as a part number, such a word would merge all the rows that carry it.
const PART_NUMBER_PLACEHOLDER =
  /^(tb[acd]|todo|n\.?a\.?|none|no|x+|0|unknown|generic|any|various|custom|dn[fip]|keine?|unbekannt|aucune?|inconnue?|générique|ninguno|genérico)$/i;
const NOT_FITTED_MARK = /(^|[\s([])(DNP|DNF|do not (populate|place|fit))($|[\s)\]])/i;
const NEGATIVE_ANSWER = /^(0|n|no|nein|non|false|falsch|faux|falso)$/i;
const AFFIRMATIVE_FITTED_ANSWER = /^(fit|fitted|populate|populated)$/i;

function isMarkedNotFitted(cells, columnKinds) {
  return cells.some((cell, index) => {
    if (cell === '') return false;
    if (columnKinds[index] === 'doNotPopulate') {
      return !NEGATIVE_ANSWER.test(cell) && !AFFIRMATIVE_FITTED_ANSWER.test(cell);
    }
    if (columnKinds[index] === 'populate' && NEGATIVE_ANSWER.test(cell)) return true;
    return NOT_FITTED_MARK.test(cell);
  });
}

function findLayoutProblem(cells, headers, { partNumber, description }) {
  // An unquoted delimiter inside a cell shifts every later cell into the wrong column.
  if (cells.slice(headers.length).some(Boolean)) return { name: 'extraCells' };
  if (headers.every((header, index) => header === (cells[index] ?? ''))) {
    return { name: 'repeatedHeader' };
  }
  const identity = partNumber + description;
  const labels = identity ? [identity] : cells;
  if (labels.some((label) => TOTAL_LABEL.test(label))) return { name: 'totalRow' };
  return null;
}

function toPartProblem({ message, path: [field] }) {
  const [name, limit] = message.split(':');
  return name === 'tooLong'
    ? { name: `${field}TooLong`, details: { limit: Number(limit) } }
    : { name };
}

function readStock({ quantityCell, binCell }, { decimalSeparator, isPartsList }) {
  const blankQuantity = isPartsList ? 1 : 0;
  const { quantity, problem } = quantityCell
    ? parseQuantity(quantityCell, decimalSeparator)
    : { quantity: blankQuantity };
  if (problem) return { problem: { name: problem, details: { cell: quantityCell } } };
  if (isPartsList && quantity === 0) return { problem: { name: 'quantityZero' } };

  const binList = parseBinList(binCell);
  const isBinList = binList !== null && sumBy(binList, (entry) => entry.quantity) === quantity;
  const stock = isBinList ? binList : [{ binName: binCell, quantity }];
  if (stock.some((entry) => entry.quantity > MAX_QUANTITY)) {
    return { problem: { name: 'quantityTooLarge', details: { limit: MAX_QUANTITY } } };
  }
  if (stock.some((entry) => entry.binName.length > MAX_NAME_LENGTH)) {
    return { problem: { name: 'binTooLong', details: { limit: MAX_NAME_LENGTH } } };
  }
  return { quantity, stock: stock.filter((entry) => entry.binName !== '' || entry.quantity > 0) };
}

/**
 * @param {{ headers: string[] }} table
 * @param {{ mapping: Record<string, number[]>, decimalSeparator: '.' | ',', isPartsList?: boolean }} options
 * @returns {(row: { rowNumber: number, cells: string[] }) => ParsedRow}
 */
export function createRowParser({ headers }, options) {
  const { mapping, isPartsList = false } = options;
  const columnKinds = headers.map((header) => classifyHeader(header)?.kind);
  const readDescription = createDescriptionReader(headers, mapping.description);
  const stockIndexes = [...(mapping.bin ?? []), ...mapping.quantity];
  const identityIndexes = [...headers.keys()].filter((index) => !stockIndexes.includes(index));

  return function parseRow({ rowNumber, cells }) {
    const getCell = (field) => cells[mapping[field]?.[0]] ?? '';
    const fields = {
      brand: getCell('brand'),
      partNumber: getCell('partNumber').replace(PART_NUMBER_PLACEHOLDER, ''),
      description: readDescription(cells),
      datasheetUrl: getCell('datasheet'),
    };
    const label = fields.partNumber || fields.description || cells.filter(Boolean).join(' ');
    const skipRow = (problem) => ({ rowNumber, label, problem });

    const layoutProblem = findLayoutProblem(cells, headers, fields);
    if (layoutProblem) return skipRow(layoutProblem);
    if (isPartsList && isMarkedNotFitted(cells, columnKinds)) return skipRow({ name: 'notFitted' });

    const { data: part, error } = partSchema.safeParse(fields);
    if (error) return skipRow(toPartProblem(error.issues[0]));
    const categoryName = getCell('category');
    if (categoryName.length > MAX_NAME_LENGTH) {
      return skipRow({ name: 'categoryTooLong', details: { limit: MAX_NAME_LENGTH } });
    }
    const stockCells = { quantityCell: getCell('quantity'), binCell: getCell('bin') };
    const { quantity, stock, problem } = readStock(stockCells, options);
    if (problem) return skipRow(problem);

    const signature = identityIndexes.map((index) => cells[index] ?? '').join('\0');
    return { rowNumber, label, part: { ...part, categoryName }, quantity, stock, signature };
  };
}
