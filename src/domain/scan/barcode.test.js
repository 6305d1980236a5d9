import fc from 'fast-check';

import { createBinLink, parseBarcode } from './barcode';

const GS = '\x1d';
const RS = '\x1e';
const EOT = '\x04';
const PROPERTY_OPTIONS = { seed: 6, numRuns: 1_000 };

const createEciaPayload = (...fields) => `[)>${RS}06${GS}${fields.join(GS)}${RS}${EOT}`;

describe('a bag label', () => {
  test.each([
    [
      'DigiKey',
      createEciaPayload('P296-1411-5-ND', '1PNE555P', 'K', 'Q25', '11ZPICK'),
      'NE555P',
      25,
      '',
    ],
    [
      'Mouser',
      createEciaPayload('K27', '14K002', '1PLM358P', 'Q10', '1VTexas Instruments'),
      'LM358P',
      10,
      'Texas Instruments',
    ],
    ['Farnell', createEciaPayload('3P1467742', '1PBC547B', 'Q100', '4LCN'), 'BC547B', 100, ''],
    ['ECIA without RS and trailer', `[)>06${GS}1PNE555P${GS}Q5`, 'NE555P', 5, ''],
    ['ECIA led by >', `>[)>06${GS}1PNE555P${GS}Q5`, 'NE555P', 5, ''],
    ['ECIA led by a control byte', GS + createEciaPayload('1PNE555P', 'Q5'), 'NE555P', 5, ''],
    [
      'ECIA with a zero-padded quantity',
      createEciaPayload('1PNE555P', 'Q000000012'),
      'NE555P',
      12,
      '',
    ],
    [
      'ECIA with 30P before 1P',
      createEciaPayload('30P296-ND', 'Pamp', '1PNE555P', 'Q1'),
      'NE555P',
      1,
      '',
    ],
    ['ECIA with a SKU only', createEciaPayload('Pamp', '1P', '30P296-ND', 'Q1'), '296-ND', 1, ''],
    [
      'ECIA with a numeric part number',
      createEciaPayload('1P0022232041', '7Q3', 'Q4'),
      '0022232041',
      4,
      '',
    ],
    ['LCSC', '{pbn:PICK1,on:GB1,pc:C900001,pm:NE555DR,qty:20,mc:}', 'NE555DR', 20, ''],
    ['LCSC with a comma', '{pc:C1,pm:BAV99,215,qty:50,hp:null}', 'BAV99,215', 50, ''],
    ['LCSC with a comma and a colon', '{pc:C1,pm:MT41K,IT:P,qty:2}', 'MT41K,IT:P', 2, ''],
    ['LCSC with a SKU only', '{pc:C900001,pm:,qty:20}\r\n', 'C900001', 20, ''],
    [
      'TME',
      'QTY:10 PN:NE555P-TI MFR:TEXAS MPN:NE555P RoHS https://www.tme.eu/x',
      'NE555P',
      10,
      'TEXAS',
    ],
    [
      'TME in another order',
      'https://www.tme.eu/x RoHS MPN:NE555P MFR:TEXAS QTY:10',
      'NE555P',
      10,
      'TEXAS',
    ],
    [
      'TME with spaces in a value',
      'QTY:3 MFR:TE Connectivity MPN:SK 104 PO:1/2 CoO:DE',
      'SK 104',
      3,
      'TE Connectivity',
    ],
    [
      'TME with a SKU only',
      'QTY:100 PN:M3X10/D7985B https://www.tme.eu/x',
      'M3X10/D7985B',
      100,
      '',
    ],
  ])('%s is read', (_name, payload, partNumber, quantity, brand) => {
    expect(parseBarcode(payload)).toEqual({ kind: 'bag', partNumber, quantity, brand });
  });

  test.each(['K1', 'Q', 'Qten', 'Q-3', 'Q1.5', `Q${'9'.repeat(400)}`])(
    'has no quantity when its field is %.8s',
    (field) => {
      expect(parseBarcode(createEciaPayload('1PNE555P', field)).quantity).toBeNull();
    },
  );

  test('keeps a quantity that is out of range', () => {
    expect(parseBarcode('{pm:NE555P,qty:2000000}').quantity).toBe(2_000_000);
  });
});

test('a bin link yields its bin id', () => {
  expect(parseBarcode(createBinLink('0b9f-4c'))).toEqual({ kind: 'bin', binId: '0b9f-4c' });
});

test.each([
  '4006381333931',
  'https://example.com/bin/1',
  'tinkertray://bin/',
  'tinkertray://bin/a/b',
  '{"pm":"NE555P"}',
  'WIFI:S:home;T:WPA;;',
  `{pm:${'A'.repeat(201)},qty:1}`,
])('%.30s is an unknown code', (text) => {
  expect(parseBarcode(text)).toEqual({ kind: 'unknown', text });
});

test('an unknown code loses its control characters', () => {
  expect(parseBarcode(`${GS}0104${GS}21\n`)).toEqual({ kind: 'unknown', text: '0104 21' });
});

describe('any payload', () => {
  const fragments = [
    GS,
    RS,
    EOT,
    ' ',
    ',',
    ':',
    '>',
    '{',
    '}',
    '0',
    'a',
    'A',
    'Q',
    '1P',
    '[)>06',
    'pm:',
    'qty:',
    'MPN:',
    'QTY:',
    'tinkertray://bin/',
  ];
  const payloadArbitrary = fc
    .array(fc.oneof(fc.constantFrom(...fragments), fc.string({ unit: 'binary', maxLength: 3 })), {
      size: 'medium',
    })
    .map((pieces) => pieces.join(''));

  test('is classified without throwing', () => {
    fc.assert(
      fc.property(payloadArbitrary, (payload) =>
        ['bag', 'bin', 'unknown'].includes(parseBarcode(payload).kind),
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('yields a bag only with a part number that can be stored', () => {
    fc.assert(
      fc.property(payloadArbitrary, (payload) => {
        const code = parseBarcode(`[)>06${GS}1P${payload}`);
        return code.kind !== 'bag' || /^[^\0-\x1f]{1,200}$/.test(code.partNumber);
      }),
      PROPERTY_OPTIONS,
    );
  });

  // A quadratic parser would need minutes for each of these.
  test.each(fragments)('of %j repeated 200,000 times is parsed', (fragment) => {
    const body = fragment.repeat(200_000);

    const kinds = [`${body}!`, `[)>06${body}`, `{${body}}`].map((text) => parseBarcode(text).kind);

    expect(kinds).toEqual(['unknown', 'unknown', 'unknown']);
  });
});
