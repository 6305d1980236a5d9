import { normalizeUnicode } from '../text';

const PREFIX_EXPONENTS = { p: -12, n: -9, u: -6, μ: -6, m: -3, r: 0, k: 3, meg: 6, g: 9 };
const RESISTANCE_PREFIXES = ['r', 'k', 'meg'];

// A value starts a word. Potentiometers are marked with their taper, as in B10K or 10kB.
const START = String.raw`(?<![a-z\d\u00c0-\u024f]|\d[.,])(?:[ab](?=\d+k))?`;
// Marketplace listings join a capacitor's voltage to its value, as in 10uF25V.
const END = String.raw`(?:(?<=k)[ab])?(?:(?![a-z\d\u00c0-\u024f])|(?<=f)(?=\d{1,4}(?:\.\d)?k?v))`;
const INTEGER = String.raw`(?:0|[1-9]\d{0,8})`;
const PREFIX = 'meg|[pnuμmrk]';
const UNIT = 'ohms?|ω|f|h';

/** RKM code, such as 4k7 or 2R2. Three decimals would be a part number, such as 1N914. */
const RKM_FORM = String.raw`(${INTEGER})(${PREFIX})(\d{1,2})(?: ?(${UNIT}))?`;
/** Such as 4.7k, 4,7 kΩ, .1uF or 4700 ohm. */
const DECIMAL_FORM = String.raw`(${INTEGER}(?:[.,]\d{1,6})?|\.\d{1,6}) ?(?:(${PREFIX}|g(?= ?(?:ohm|ω)))(?: ?(${UNIT}))?|(${UNIT}))`;
const VALUE_PATTERN = new RegExp(`${START}(?:${RKM_FORM}|${DECIMAL_FORM})${END}`, 'gi');

/**
 * Finds the resistances, capacitances and inductances in a text.
 *
 * @returns {{ text: string, index: number, magnitude: number, unit: 'ohm' | 'farad' | 'henry' | null }[]}
 *   `unit` is null where the text leaves it open, as in `100n`. `index` refers to the NFKC form.
 */
export function findComponentValues(text) {
  return [...normalizeUnicode(text, 'NFKC').matchAll(VALUE_PATTERN)].map((match) => {
    const [matchedText, integer, rkmPrefix, fraction, rkmUnit, decimal, prefix, ...units] = match;
    const value = rkmPrefix
      ? createValue(`${integer}.${fraction}`, rkmPrefix, rkmUnit)
      : createValue(normalizeDecimal(decimal), prefix, units.find(Boolean));
    return { text: matchedText, index: match.index, ...value };
  });
}

/** A comma groups thousands in 2,200uF and is the decimal mark in 4,7k and 0,047uF. */
function normalizeDecimal(decimal) {
  return decimal.replace(',', /^[1-9]\d{0,2},\d{3}$/.test(decimal) ? '' : '.');
}

function createValue(decimal, prefixText, unitText) {
  const writtenUnit = parseUnit(unitText);
  // Upper-case catalogs write millihenry as MH, and there are no megahenry or megafarad parts.
  const isMega = prefixText === 'M' && writtenUnit !== 'farad' && writtenUnit !== 'henry';
  const prefix = isMega ? 'meg' : prefixText?.toLowerCase();
  return {
    // Parsing the exponent keeps 0.1u and 100n the same double, which multiplying would not.
    magnitude: Number(`${decimal}e${PREFIX_EXPONENTS[prefix] ?? 0}`),
    unit: writtenUnit ?? (RESISTANCE_PREFIXES.includes(prefix) ? 'ohm' : null),
  };
}

function parseUnit(unitText) {
  if (!unitText) return null;
  return { f: 'farad', h: 'henry' }[unitText.toLowerCase()] ?? 'ohm';
}
