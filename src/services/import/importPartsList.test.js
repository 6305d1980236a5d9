import { importCsv, listImportedParts, planCsv } from '../../../dev/testing/importCsv';
import { openTestServices } from '../../../dev/testing/inventory';
import { listProjectLines } from '../../database/projects/projectLineRepository';
import { saveProject } from '../../database/projects/projectRepository';
import { importPartsList } from './importPartsList';

let services;
let projectId;

beforeEach(async () => {
  services = await openTestServices();
  projectId = await saveProject(services.database, { title: 'Night light' });
  await importCsv(services, 'Brand,MPN,Qty\nAcme,R-100,5');
});

async function importList(content) {
  const { plan } = await planCsv(services, content, { isPartsList: true });
  await importPartsList(services.database, { projectId, plan });
}

test('matching rows become one linked line, and other rows free text', async () => {
  await importList('Brand,MPN,Value,Qty\nAcme,R-100,10k,2\n,,LED red,\nacme,r-100,10k,4');

  expect(await listProjectLines(services.database, projectId)).toMatchObject([
    { partNumber: 'R-100', requiredQty: 6, onHandQuantity: 5 },
    { partId: null, description: 'LED red', requiredQty: 1 },
  ]);
});

test('no part or stock changes', async () => {
  const expectedParts = await listImportedParts(services.database);

  await importList('Brand,MPN,Value,Qty\nAcme,R-100,10k,2\nAcme,C-200,100nF,1');

  expect(await listImportedParts(services.database)).toEqual(expectedParts);
});

test('a list beyond the line limit adds no line', async () => {
  const rows = Array.from({ length: 301 }, (_, index) => `X-${index}`);

  await expect(importList(['MPN', ...rows].join('\n'))).rejects.toMatchObject({
    code: 'validation.tooManyLines',
  });

  expect(await listProjectLines(services.database, projectId)).toEqual([]);
});
