import { createCabinetBinNames } from './bin';

test('a cabinet is named row by row', () => {
  expect(createCabinetBinNames({ cabinetName: '', rowCount: 2, columnCount: 2 })).toEqual([
    'A1',
    'A2',
    'B1',
    'B2',
  ]);
});

test("a cabinet's name precedes each bin name", () => {
  expect(createCabinetBinNames({ cabinetName: 'Blue ', rowCount: 1, columnCount: 2 })).toEqual([
    'Blue A1',
    'Blue A2',
  ]);
});
