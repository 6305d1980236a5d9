import { createPartIndex, findMatchingPart } from './matching';

const createIdentity = (brand, partNumber, description = '') => ({
  brand,
  partNumber,
  description,
});

const findMatch = (parts, candidate) => findMatchingPart(createPartIndex(parts), candidate);

test('equal brand and part number match, ignoring case and outer whitespace', () => {
  const part = createIdentity('Würth', 'NE555P');

  expect(findMatch([part], createIdentity(' WÜRTH', 'ne555p '))).toEqual({ kind: 'exact', part });
});

test('an equal part number of another brand is no match', () => {
  expect(findMatch([createIdentity('TI', 'NE555P')], createIdentity('ST', 'NE555P'))).toEqual({
    kind: 'none',
  });
});

test('a candidate without a brand possibly matches every brand of its part number', () => {
  const parts = [createIdentity('TI', 'NE555P'), createIdentity('ST', 'NE555P')];

  expect(findMatch(parts, createIdentity('', 'NE555P'))).toEqual({ kind: 'possible', parts });
});

test('a part without a brand is a possible match', () => {
  const parts = [createIdentity('', 'NE555P')];

  expect(findMatch(parts, createIdentity('TI', 'NE555P'))).toEqual({ kind: 'possible', parts });
});

test('without part numbers an identical description matches', () => {
  const part = createIdentity('', '', '1 MΩ');

  expect(findMatch([part], createIdentity('', '', '1 MΩ'))).toEqual({ kind: 'exact', part });
});

test('case counts in a description', () => {
  expect(findMatch([createIdentity('', '', '1 MΩ')], createIdentity('', '', '1 mΩ'))).toEqual({
    kind: 'none',
  });
});

test('a description that two parts have matches neither', () => {
  const parts = [createIdentity('', '', 'Felt'), createIdentity('', '', 'Felt')];

  expect(findMatch(parts, createIdentity('', '', 'Felt'))).toEqual({ kind: 'none' });
});

test('a description does not match a part that has a part number', () => {
  expect(findMatch([createIdentity('', 'F-1', 'Felt')], createIdentity('', '', 'Felt'))).toEqual({
    kind: 'none',
  });
});
