import { getColumnValues } from './cells';
import { classifyHeader } from './classifyHeader';

const SAMPLE_SIZE = 50;
const MAX_FIRST_LINE_INDEX = 10;
const MIN_NUMBERED_ROW_RATIO = 0.9;
const DESIGNATOR =
  /^(A|B|BT|BZ|C|CN|CON|D|DS|F|FB|H|IC|J|JP|K|L|LED|LS|MH|P|Q|R|RN|RV|S|SW|T|TP|U|U\$|VR|X|Y|Z)\d{1,3}($|[\s,;]|-[A-Z]+\d+($|[\s,;]))/;
const PART_NUMBER = /^(?=.*\d)\S{3,}$/;
const WEB_ADDRESS = /^https?:\/\//i;
const CURRENCY_SYMBOL = /[$€£¥]/;
const INTEGER = /^\d+$/;
const NUMBER = /^[\d.,]+$/;
const DIGIT = /\d/;
const LETTER = /[a-zÀ-ÿ]/i;
const ATTRIBUTE_KINDS = ['size', 'length', 'color'];

function isMostly({ values }, pattern) {
  const sample = values.slice(0, SAMPLE_SIZE);
  return sample.filter((value) => pattern.test(value)).length > sample.length / 2;
}

function isLineIndex({ values }) {
  const successorCount = values.filter(
    (value, index) => Number(value) === Number(values[index - 1]) + 1,
  ).length;
  return Number(values[0]) <= MAX_FIRST_LINE_INDEX && successorCount >= values.length / 2;
}

// Rows with one part number become one part, so a guessed column must not repeat a value.
const hasPartNumbers = (column) =>
  isMostly(column, PART_NUMBER) && new Set(column.values).size === column.values.length;

/** Corrects the kind that a column's name suggests where its cells contradict it. */
function resolveKind(column, rowCount) {
  switch (column.kind) {
    case 'reference':
    case 'part':
      if (isMostly(column, DESIGNATOR)) return 'designator';
      return isLineIndex(column) ? 'other' : column.kind;
    case 'unknown':
      return isMostly(column, DESIGNATOR) || isMostly(column, WEB_ADDRESS) ? 'other' : column.kind;
    case 'requiredQuantity':
      return isMostly(column, DIGIT) ? column.kind : 'other';
    case 'nameOrCount':
      return isMostly(column, INTEGER) ? 'quantity' : 'name';
    case 'partNumber':
    case 'sku':
    case 'name':
      return isLineIndex(column) || isMostly(column, WEB_ADDRESS) ? 'other' : column.kind;
    case 'quantity':
    case 'value':
      return isMostly(column, CURRENCY_SYMBOL) ? 'other' : column.kind;
    case 'datasheet': {
      const invalidCount = column.values.filter((value) => !WEB_ADDRESS.test(value)).length;
      return invalidCount > Math.max(1, rowCount / 2) ? 'other' : column.kind;
    }
    default:
      return column.kind;
  }
}

/** Returns the columns that hold a value, the preferred name of each kind first. */
function describeColumns({ headers, rows }) {
  return headers
    .map((header, index) => {
      const { kind = 'unknown', rank = 0 } = classifyHeader(header) ?? {};
      return { index, kind, rank, values: getColumnValues(rows, index) };
    })
    .filter((column) => column.values.length > 0)
    .map((column) => ({ ...column, kind: resolveKind(column, rows.length) }))
    .sort((a, b) => a.rank - b.rank || a.index - b.index);
}

/** Returns the preferred column of the first of `kinds` that the file has. */
function findColumn(columns, ...kinds) {
  return kinds.map((kind) => columns.find((column) => column.kind === kind)).find(Boolean);
}

// A file that merges several libraries or shops has such columns twice, one nearly empty.
function findFullestColumn(columns, kind) {
  const candidates = columns.filter((column) => column.kind === kind);
  return candidates.sort((a, b) => b.values.length - a.values.length)[0];
}

const sortByIndex = (columns) => columns.filter(Boolean).sort((a, b) => a.index - b.index);

function selectPartNumberColumn(columns) {
  const isDescribed = Boolean(findColumn(columns, 'description', 'name'));
  const guessedColumn = columns.find(
    (column) => ['reference', 'part'].includes(column.kind) && hasPartNumbers(column),
  );
  return (
    findFullestColumn(columns, 'manufacturerPartNumber') ??
    findColumn(columns, 'partNumber') ??
    (isDescribed ? guessedColumn : undefined) ??
    findColumn(columns, 'sku')
  );
}

/** In a BOM, "Comment" holds the value of the rows that have no other. */
function selectValueColumns(columns, rowCount) {
  const value = findColumn(columns, 'value');
  const isBom = Boolean(findColumn(columns, 'designator', 'package'));
  const needsComment = isBom && value?.values.length !== rowCount;
  return sortByIndex([value, needsComment && findColumn(columns, 'comment')]);
}

/** A typed list often starts with a column named after its subject: "Yarn", "Beads", "Type". */
function findSubjectColumn(columns, laterColumns) {
  const leadingColumns = sortByIndex(columns).filter((column) =>
    laterColumns.every(({ index }) => index > column.index),
  );
  return (
    leadingColumns.find((column) => column.kind === 'unknown' && isMostly(column, LETTER)) ??
    findColumn(leadingColumns, 'detail')
  );
}

function selectDescriptionColumns(columns, partNumber, rowCount) {
  const description = findFullestColumn(columns, 'description');
  const values = selectValueColumns(columns, rowCount);
  const isIdentified = Boolean(partNumber && description);
  const name = findColumn(columns, 'name', 'part', ...(description ? [] : ['partType']));
  const subject =
    !name && !isIdentified && findSubjectColumn(columns, sortByIndex([description, ...values]));
  // Beside a part number, description and value, "Name" is a schematic library's name.
  const isNameRedundant = isIdentified && values.length > 0;
  // Rows that lack the manufacturer's number keep the list's own number in their description.
  const lacksNumbers =
    partNumber?.kind === 'sku' ||
    (partNumber?.values.length ?? 0) < rowCount * MIN_NUMBERED_ROW_RATIO;
  const ownNumber =
    lacksNumbers && !name && values.length === 0 && findColumn(columns, 'partNumber', 'reference');

  const attributeKinds = isIdentified ? ATTRIBUTE_KINDS : [...ATTRIBUTE_KINDS, 'detail'];
  const attributes = columns.filter((column) => attributeKinds.includes(column.kind));
  const selectedColumns = new Set([
    ...sortByIndex([subject, !isNameRedundant && name, ...values]),
    ...sortByIndex([description, ownNumber]),
    ...sortByIndex([findColumn(columns, 'package'), ...attributes]),
  ]);
  return [...selectedColumns].flatMap((column) => [column, ...findUnitColumns(columns, column)]);
}

/** A unit belongs to the number on its left: "100" and "nF". */
function findUnitColumns(columns, column) {
  if (!isMostly(column, NUMBER)) return [];
  return columns.filter(({ kind, index }) => kind === 'unit' && index === column.index + 1);
}

/**
 * Suggests the columns of each part field from the table's header names and cells.
 *
 * @returns {Record<string, number[]>} Column indexes by field. Only `description` takes several.
 */
export function suggestMapping(table, { isPartsList = false } = {}) {
  const columns = describeColumns(table);
  const partNumber = selectPartNumberColumn(columns);
  const descriptions = selectDescriptionColumns(
    columns.filter((column) => column !== partNumber),
    partNumber,
    table.rows.length,
  );
  const otherColumns = columns.filter((column) => !descriptions.includes(column));
  const quantity = isPartsList
    ? findColumn(columns, 'requiredQuantity', 'quantity')
    : findColumn(columns, 'quantity', 'requiredQuantity');
  const toIndexes = (column) => (column ? [column.index] : []);
  return {
    partNumber: toIndexes(partNumber),
    brand: toIndexes(findFullestColumn(columns, 'brand')),
    description: descriptions.flatMap(toIndexes),
    quantity: toIndexes(quantity),
    category: toIndexes(findColumn(otherColumns, 'category', 'partType')),
    datasheet: toIndexes(findFullestColumn(columns, 'datasheet')),
    bin: toIndexes(findColumn(columns, 'bin')),
  };
}
