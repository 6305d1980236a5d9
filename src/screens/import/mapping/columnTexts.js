const SAMPLE_ROW_COUNT = 200;
const SAMPLE_VALUE_COUNT = 3;

export function getColumnName(t, table, columnIndex) {
  return (
    table.headers[columnIndex] || t('import.mapping.unnamedColumn', { number: columnIndex + 1 })
  );
}

/** The first few distinct values that `getValue(cells)` gives, on one line. */
export function formatSample(t, table, getValue) {
  const values = table.rows.slice(0, SAMPLE_ROW_COUNT).map((row) => getValue(row.cells));
  const sample = [...new Set(values.filter(Boolean))].slice(0, SAMPLE_VALUE_COUNT);
  const separator = sample.some((value) => value.includes(',')) ? ' · ' : ', ';
  return sample.join(separator).replace(/\s+/g, ' ') || t('import.mapping.emptyColumn');
}
