import { importCsv, planCsv } from '../../../dev/testing/importCsv';
import { openTestServices } from '../../../dev/testing/inventory';
import { savePart } from '../../database/inventory/partRepository';
import { undoImport } from './undoImport';

let services;

beforeEach(async () => {
  services = await openTestServices();
});

async function planRows(content, options) {
  const { plan } = await planCsv(services, content, options);
  return plan.rows;
}

const getOutcomes = (rows) => rows.map((row) => row.problem?.name ?? row.status);

describe('validation', () => {
  test.each([
    ['no part number or description', 'Acme,,,,5', 'partIdentityRequired'],
    ['a description of 201 characters', `Acme,X1,${'x'.repeat(201)},,5`, 'descriptionTooLong'],
    ['a datasheet that is no link', 'Acme,X1,Nut,x1.pdf,5', 'urlScheme'],
    ['half a piece', 'Acme,X1,Nut,,0.5', 'quantityFractional'],
    ['a million pieces', 'Acme,X1,Nut,,1000000', 'quantityTooLarge'],
    ['an unquoted comma', 'Acme,X1,Nut, steel,,5', 'extraCells'],
    ['the header again', 'Brand,MPN,Description,Datasheet,Qty', 'repeatedHeader'],
    ['a total', ',,Total:,,5', 'totalRow'],
  ])('a row with %s is skipped', async (_, row, expectedProblem) => {
    const validRows = 'Acme,X8,Bolt,https://example.com,1\nAcme,X9,Bolt,,1';

    const rows = await planRows(`Brand,MPN,Description,Datasheet,Qty\n${row}\n${validRows}`);

    expect(getOutcomes(rows)).toEqual([expectedProblem, 'new', 'new']);
  });

  test.each([
    ['a comma file', 'MPN,Qty\nX1,1.000', 1],
    ['a semicolon file', 'MPN;Qty\nX1;1.000', 1000],
  ])('1.000 in %s follows the preselected number format', async (_, content, quantity) => {
    expect(await planRows(content)).toMatchObject([{ quantity }]);
  });
});

describe('matching', () => {
  test('a row with the brand and part number of a part adds to it, whatever the case', async () => {
    const id = await savePart(services.database, { brand: 'Acme', partNumber: 'R-100' });

    const rows = await planRows('Brand,MPN\nACME,r-100\nOther,R-100');

    expect(rows).toMatchObject([{ status: 'existing', target: { id } }, { status: 'new' }]);
  });

  test('rows with no part number are one part when only bin and quantity differ', async () => {
    const rows = await planRows('Name,Bin,Qty\nNut,A1,1\nNut,B2,2');

    expect(getOutcomes(rows)).toEqual(['new', 'repeated']);
  });

  test('rows with no part number are two parts when an unmapped cell differs', async () => {
    const rows = await planRows('Name,Notes\nNut,brass\nNut,steel');

    expect(getOutcomes(rows)).toEqual(['new', 'new']);
  });

  test.each(['TBD', '?', 'Generic', 'none', '-- mixed values --'])(
    'different rows whose part number is "%s" stay apart',
    async (partNumber) => {
      const rows = await planRows(`MPN,Value\n${partNumber},10k\n${partNumber},100nF`);

      expect(getOutcomes(rows)).toEqual(['new', 'new']);
    },
  );

  test('two different rows with no part number never add to one existing part', async () => {
    await savePart(services.database, { description: 'Nut' });

    const rows = await planRows('Name,Notes\nNut,brass\nNut,steel');

    expect(getOutcomes(rows)).toEqual(['existing', 'new']);
  });

  test.each([
    [false, 'new'],
    [true, 'existing'],
  ])('with acceptsPossibleMatches %s, a row with no brand is %s', async (isAccepted, status) => {
    const id = await savePart(services.database, { brand: 'Acme', partNumber: 'R-100' });

    const rows = await planRows('MPN\nR-100', { acceptsPossibleMatches: isAccepted });

    expect(rows).toMatchObject([{ status, possibleMatch: { id } }]);
  });

  test('a row that could be either of two brands stays a new part', async () => {
    await savePart(services.database, { brand: 'Acme', partNumber: 'R-100' });
    await savePart(services.database, { brand: 'Other', partNumber: 'R-100' });

    const rows = await planRows('MPN\nR-100', { acceptsPossibleMatches: true });

    expect(getOutcomes(rows)).toEqual(['new']);
  });
});

test.each([
  [false, 500],
  [true, 2],
])('with isPartsList %s, stock 500 and 2 needed read as %i', async (isPartsList, quantity) => {
  const rows = await planRows('MPN,In stock,Qty needed\nX1,500,2', { isPartsList });

  expect(rows).toMatchObject([{ quantity }]);
});

describe('a parts list', () => {
  test('counts a blank quantity as 1', async () => {
    const rows = await planRows('Value,Qty\n10k,\n1k,3', { isPartsList: true });

    expect(rows.map((row) => row.quantity)).toEqual([1, 3]);
  });

  test.each([
    ['a DNP column', 'Value,DNP\n10k,x\n1k,no'],
    ['a Populate column', 'Value,Populate\n10k,no\n1k,yes'],
    ['the value', 'Value,Qty\n10k (DNP),1\n1k,1'],
  ])('skips a row marked in %s', async (_, content) => {
    const rows = await planRows(content, { isPartsList: true });

    expect(getOutcomes(rows)).toEqual(['notFitted', 'new']);
  });
});

describe('a file imported before', () => {
  test('is reported with its import', async () => {
    const { operationId } = await importCsv(services, 'MPN,Qty\nX1,5');

    const { plan } = await planCsv(services, 'MPN,Qty\nX1,5');

    expect(plan.previousImport).toMatchObject({ operationId });
  });

  test('is not reported once that import is undone', async () => {
    const { operationId } = await importCsv(services, 'MPN,Qty\nX1,5');
    await undoImport(services.database, operationId);

    const { plan } = await planCsv(services, 'MPN,Qty\nX1,5');

    expect(plan.previousImport).toBeNull();
  });
});
