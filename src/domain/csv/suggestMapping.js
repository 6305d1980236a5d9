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

const findColumn = (columns, kind) => columns.find((column) => column.kind === kind);

function selectPartNumberColumn(columns) {
  const isDescribed = Boolean(findColumn(columns, 'description') ?? findColumn(columns, 'name'));
  const guessedColumn = columns.find(
    (column) => ['reference', 'part'].includes(column.kind) && hasPartNumbers(column),
  );
  return (
    findColumn(columns, 'manufacturerPartNumber') ??
    findColumn(columns, 'partNumber') ??
    (isDescribed ? guessedColumn : undefined) ??
    findColumn(columns, 'sku')
  );
}

function selectDescriptionColumns(columns, partNumberColumn, rowCount) {
  const description = findColumn(columns, 'description');
  const isBom = Boolean(findColumn(columns, 'designator') ?? findColumn(columns, 'package'));
  const value =
    findColumn(columns, 'value') ?? (isBom ? findColumn(columns, 'comment') : undefined);
  const isIdentified = Boolean(partNumberColumn && description);
  const name =
    isIdentified && value
      ? undefined
      : (findColumn(columns, 'name') ?? findColumn(columns, 'part'));
  // Rows that lack the manufacturer's number keep the list's own number in their description.
  const hasUnnumberedRows =
    (partNumberColumn?.values.length ?? 0) < rowCount * MIN_NUMBERED_ROW_RATIO;
  const ownNumber =
    hasUnnumberedRows && !name && !value
      ? (findColumn(columns, 'partNumber') ?? findColumn(columns, 'reference'))
      : undefined;
  // A craft list often names its first column after the material: "Yarn", "Fabric", "Beads".
  const subject =
    name || value || description
      ? undefined
      : columns.find((column) => column.kind === 'unknown' && isMostly(column, LETTER));

  const attributeKinds = isIdentified ? ATTRIBUTE_KINDS : [...ATTRIBUTE_KINDS, 'detail'];
  const attributes = columns.filter((column) => attributeKinds.includes(column.kind));
  const sortByIndex = (list) => list.filter(Boolean).sort((a, b) => a.index - b.index);
  return [
    ...sortByIndex([subject, name, value]),
    ...sortByIndex([description, ownNumber]),
    ...sortByIndex([findColumn(columns, 'package'), ...attributes]),
  ];
}

/**
 * Suggests the columns of each part field from the table's header names and cells.
 *
 * @returns {Record<string, number[]>} Column indexes by field. Only `description` takes several.
 */
export function suggestMapping(table) {
  const columns = describeColumns(table);
  const partNumber = selectPartNumberColumn(columns);
  const otherColumns = columns.filter((column) => column !== partNumber);
  const toIndexes = (column) => (column ? [column.index] : []);
  return {
    partNumber: toIndexes(partNumber),
    brand: toIndexes(findColumn(columns, 'brand')),
    description: selectDescriptionColumns(otherColumns, partNumber, table.rows.length).flatMap(
      toIndexes,
    ),
    quantity: toIndexes(findColumn(columns, 'quantity')),
    category: toIndexes(findColumn(columns, 'category')),
    datasheet: toIndexes(findColumn(columns, 'datasheet')),
    bin: toIndexes(findColumn(columns, 'bin')),
  };
}
