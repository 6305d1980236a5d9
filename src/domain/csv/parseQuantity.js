// Bounds the work of the patterns below, whatever the cell holds.
const MAX_CELL_LENGTH = 40;
const QUANTITY_CELL =
  /^(?:~|≈|\+|x|×|ca\.?|approx\.?|about|env\.?|aprox\.?)? ?([-−]?)([.,]?\d(?:[\d.,'’ ]*\d)?)\.? ?\+? ?(\D*)$/;
// Words that count single items. "5k", "2 dozen", "3 packs" and "10 m" do not.
const COUNT_UNITS = new Set(
  `x × pc pcs pce pces piece pieces ea each off unit units item items st stk stck stück stueck
  pièce pièces unité unités u ud uds unidad unidades pz pza pzas pzs pieza piezas
  skein skeins ball balls spool spools roll rolls sheet sheets knäuel rolle rollen
  pelote pelotes bobine bobines ovillo ovillos rollo rollos`.split(/\s+/),
);
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const NUMBER_FORMATS = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,'’ ]\d{3})+)(?:\.(\d+))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.'’ ]\d{3})+)(?:,(\d+))?$/,
};

function splitQuantityCell(cell) {
  if (cell.length > MAX_CELL_LENGTH) return null;
  const text = cell.trim().toLowerCase().replace(/\s+/g, ' ');
  const match = QUANTITY_CELL.exec(text);
  if (!match) return null;
  const [, sign, digits, unit] = match;
  if (unit !== '' && !COUNT_UNITS.has(unit.replace(/\.$/, ''))) return null;
  return { isNegative: sign !== '', digits };
}

/** Tells whether the cell reads differently with a decimal point and a decimal comma: "1,000". */
export function isAmbiguousQuantity(cell) {
  return AMBIGUOUS_NUMBER.test(splitQuantityCell(cell)?.digits ?? '');
}

export function getDefaultDecimalSeparator(delimiter) {
  return delimiter === ';' ? ',' : '.';
}

/**
 * Reads a non-blank quantity cell as people type it.
 *
 * @param {string} cell
 * @param {'.' | ','} decimalSeparator Decides only where `isAmbiguousQuantity(cell)` holds.
 * @returns {{ quantity: number } | { problem: string }} `quantity` is a non-negative integer with
 *   no upper bound.
 */
export function parseQuantity(cell, decimalSeparator) {
  const number = splitQuantityCell(cell);
  if (!number) return { problem: 'quantityUnreadable' };
  const match =
    NUMBER_FORMATS[decimalSeparator].exec(number.digits) ??
    NUMBER_FORMATS[decimalSeparator === '.' ? ',' : '.'].exec(number.digits);
  if (!match) return { problem: 'quantityUnreadable' };

  const [, integerDigits, fractionDigits = '0'] = match;
  if (number.isNegative) return { problem: 'quantityNegative' };
  if (Number(fractionDigits) !== 0) return { problem: 'quantityFractional' };
  return { quantity: Number(integerDigits.replace(/\D/g, '')) };
}
