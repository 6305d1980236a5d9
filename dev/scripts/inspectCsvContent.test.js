import { inspectCsvContent } from './inspectCsvContent';

const CONTENT = 'MPN,Value,Package,Bin,Qty\nR-100,10k,0603,A1,5\nC-200,100nF,0805,,2\n,,,,1';

test('the report holds the mapping, the skipped rows and the parts that a search finds', async () => {
  const { report } = await inspectCsvContent(CONTENT, { searchText: '10k' });

  expect(report).toEqual({
    mapping: {
      partNumber: ['MPN'],
      description: ['Value', 'Package'],
      quantity: ['Qty'],
      bin: ['Bin'],
    },
    importedCount: 2,
    skippedCount: 1,
    skippedRows: [{ rowNumber: 4, reason: 'No part number or description' }],
    parts: [
      {
        brand: '',
        partNumber: 'R-100',
        description: '10k 0603',
        category: null,
        datasheetUrl: null,
        stock: [{ bin: 'A1', quantity: 5 }],
      },
    ],
  });
});

test('an ambiguous quantity is noted', async () => {
  const { notices } = await inspectCsvContent('MPN,Qty\nR-100,1.000', {});

  expect(notices).toEqual([expect.stringContaining('"1.000" is ambiguous')]);
});
