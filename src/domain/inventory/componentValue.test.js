import fc from 'fast-check';

import { findComponentValues } from './componentValue';
import { createPartSearchFields, parseSearchTerms } from './partSearch';

test.each([
  ['4k7', 4700, 'ohm'],
  ['4,7k', 4700, 'ohm'],
  ['4.7 kΩ', 4700, 'ohm'],
  ['4.7K OHM', 4700, 'ohm'],
  ['4,700 ohms', 4700, 'ohm'],
  ['2R2', 2.2, 'ohm'],
  ['0R', 0, 'ohm'],
  ['1M', 1e6, 'ohm'],
  ['1Meg', 1e6, 'ohm'],
  ['1 mΩ', 0.001, 'ohm'],
  ['B10K', 10000, 'ohm'],
  ['100n', 1e-7, null],
  ['0.1 µF', 1e-7, 'farad'],
  ['.1UF', 1e-7, 'farad'],
  ['0,047uF', 4.7e-8, 'farad'],
  ['2,200uF', 0.0022, 'farad'],
  ['4u7H', 4.7e-6, 'henry'],
  ['1MH', 0.001, 'henry'],
])('%s is the value %d %s', (text, magnitude, unit) => {
  expect(findComponentValues(text)).toMatchObject([{ magnitude, unit }]);
});

test.each([
  '1N4148',
  '1N914',
  '2N2222',
  'M3',
  '0603',
  '555',
  '5 mm',
  '16MHz',
  '8 pin',
  'ATMEGA328P',
])('%s holds no value', (text) => {
  expect(findComponentValues(text)).toEqual([]);
});

test('no text makes indexing or parsing a search throw', () => {
  const fragments = fc.constantFrom(...'0147.,  kKMmnuµRFHΩ-', 'ohm', 'meg');
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fragments }));

  fc.assert(
    fc.property(texts, (text) => {
      const { valueText } = createPartSearchFields({
        brand: text,
        partNumber: text,
        description: text,
      });

      expect(
        valueText + JSON.stringify(parseSearchTerms(text).map((term) => term.valueTokens)),
      ).not.toContain('NaN');
    }),
    { seed: 1, numRuns: 2000 },
  );
});
