import { MAX_PART_TEXT_LENGTH } from '../../constants/limits';

/**
 * @typedef {object} BagLabel
 * @property {'bag'} kind
 * @property {string} partNumber
 * @property {string} brand Blank when the label has none.
 * @property {number | null} quantity As printed, so it may be out of range. Null when unreadable.
 */

const BIN_LINK_PREFIX = 'tinkertray://bin/';
const BIN_ID_PATTERN = /^[\w-]{1,64}$/;
const CONTROL_CHARACTERS = /[\0-\x1f\x7f]+/g;

const ECIA_HEADER = /^[\0- >\ufeff]*\[\)>\x1e?06/;
const ECIA_SEPARATORS = /[\x1d\x1e\x04]/;
const ECIA_FIELD = /^(\d{0,3}[A-Z])([^]*)$/;

// A value may hold a comma, so only a comma before a key ends it.
const LCSC_SEPARATOR = /,(?= ?[a-z]{1,8}:)/;
const LCSC_FIELD = /^([a-z]{1,8}):([^]*)$/;

// A value may hold a space, so only a space before a key, the RoHS mark or the link ends it.
const TME_SEPARATOR = / (?=(?:[A-Z]{2,4}|CoO|https?):|RoHS\b)/;
const TME_FIELD = /^([A-Z]{2,4}):([^]*)$/;

/** The payload of a bin's label. It holds the id, so it outlives a rename and a restore. */
export function createBinLink(binId) {
  return BIN_LINK_PREFIX + binId;
}

/**
 * Reads any scanned text in linear time, and never throws.
 *
 * @param {string} payload
 * @returns {BagLabel | { kind: 'bin', binId: string } | { kind: 'unknown', text: string }}
 */
export function parseBarcode(payload) {
  const text = removeControlCharacters(payload);
  const label =
    parseBinLink(text) ?? parseEciaLabel(payload) ?? parseLcscLabel(text) ?? parseTmeLabel(text);
  return label ?? { kind: 'unknown', text };
}

function parseBinLink(text) {
  const binId = text.slice(BIN_LINK_PREFIX.length);
  const isBinLink = text.startsWith(BIN_LINK_PREFIX) && BIN_ID_PATTERN.test(binId);
  return isBinLink ? { kind: 'bin', binId } : null;
}

/** DigiKey, Mouser and Farnell. `30P`, `3P` and `P` are a shop's SKU or the buyer's own text. */
function parseEciaLabel(payload) {
  if (!ECIA_HEADER.test(payload)) return null;
  const fields = parseFields(payload.replace(ECIA_HEADER, '').split(ECIA_SEPARATORS), ECIA_FIELD);
  return createBagLabel({
    partNumber: fields.get('1P') ?? fields.get('30P') ?? fields.get('3P') ?? fields.get('P'),
    brand: fields.get('1V'),
    quantityText: fields.get('Q'),
  });
}

/** `pc` is LCSC's SKU. */
function parseLcscLabel(text) {
  if (!text.startsWith('{') || !text.endsWith('}')) return null;
  const fields = parseFields(text.slice(1, -1).split(LCSC_SEPARATOR), LCSC_FIELD);
  return createBagLabel({
    partNumber: fields.get('pm') ?? fields.get('pc'),
    quantityText: fields.get('qty'),
  });
}

/** `PN` is TME's SKU. */
function parseTmeLabel(text) {
  const fields = parseFields(text.split(TME_SEPARATOR), TME_FIELD);
  return createBagLabel({
    partNumber: fields.get('MPN') ?? fields.get('PN'),
    brand: fields.get('MFR'),
    quantityText: fields.get('QTY'),
  });
}

/** The first non-blank value of each key. `pattern` captures a segment's key and value. */
function parseFields(segments, pattern) {
  const fields = new Map();
  for (const segment of segments) {
    const [, key, value] = pattern.exec(removeControlCharacters(segment)) ?? [];
    if (value && !fields.has(key)) fields.set(key, value.trim());
  }
  return fields;
}

function createBagLabel({ partNumber, brand = '', quantityText = '' }) {
  if (!partNumber || Math.max(partNumber.length, brand.length) > MAX_PART_TEXT_LENGTH) return null;
  const quantity = /^\d+$/.test(quantityText) ? Number(quantityText) : null;
  return {
    kind: 'bag',
    partNumber,
    brand,
    quantity: Number.isSafeInteger(quantity) ? quantity : null,
  };
}

function removeControlCharacters(text) {
  return text.replace(CONTROL_CHARACTERS, ' ').trim();
}
