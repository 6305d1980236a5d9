import { expect } from 'vitest';
import { test } from './support/fixtures.js';

const CATALOG = [
  { brand: 'Texas Instruments', partNumber: 'NE555P', category: 'Timers' },
  { brand: 'Espressif', partNumber: 'ESP32-WROOM-32E' },
  { brand: 'Würth', partNumber: 'C1', description: '10 µF capacitor' },
  { partNumber: 'R1', description: 'Resistor 4.7kΩ ±5% 金属膜电阻器' },
  { partNumber: 'J_1', description: "Maker's header a\\b" },
];

/** Inserts parts P1, P2, … directly, each matching `word`. Later rows are newer. */
function insertParts(storage, count, word) {
  return storage.runQuery(
    `insert into parts (owner_id, brand, part_number, category, description, search_text)
     select 'owner', '', 'P' || number, '', '', ' ' || $2 from generate_series(1, $1) as number`,
    [count, word],
  );
}

async function searchPartNumbers(client, query) {
  const { body } = await client.get('/parts').query(query).expect(200);
  return body.items.map((item) => item.partNumber);
}

test.for([
  ['555', ['NE555P']],
  ['32-wroom', ['ESP32-WROOM-32E']],
  ['timers TEXAS', ['NE555P']],
  ['texas wroom', []],
  ['wurth', ['C1']],
  ['RÉSISTOR', ['R1']],
  ['10 uf', ['C1']],
  ['7kω', ['R1']],
  ['ne', ['NE555P']],
  ['wr', ['ESP32-WROOM-32E']],
  ['xa', []],
  ['4.7', ['R1']],
  ['4,7', []],
  ['qco', []],
  ['电阻', ['R1']],
  ['%', ['R1']],
  ['5%', ['R1']],
  ['tex%ments', []],
  ['_', ['J_1']],
  ['ne5_5', []],
  ['\\', ['J_1']],
  ["maker's", ['J_1']],
  ['"{,}"', []],
  ['  ', ['J_1', 'R1', 'C1', 'ESP32-WROOM-32E', 'NE555P']],
])('the search "%s" finds %j', async ([q, expectedPartNumbers], { owner }) => {
  for (const part of CATALOG) {
    await owner.createPart(part);
  }

  expect(await searchPartNumbers(owner, { q })).toEqual(expectedPartNumbers);
});

test.for(['synth', 'noise', '555', 'texas'])('a project is found by "%s"', async (q, { owner }) => {
  await owner.createProject({ title: 'Clock' });
  await owner.createProject({
    title: 'Synth',
    description: 'A lot of noise',
    parts: [{ brand: 'Texas Instruments', partNumber: 'NE555P', qty: 2 }],
  });

  expect((await owner.get('/projects').query({ q })).body.items).toMatchObject([
    { title: 'Synth' },
  ]);
});

test('an update replaces the searchable text', async ({ owner }) => {
  const { cloudId } = await owner.createProject({ title: 'Clock' });

  await owner.put(`/projects/${cloudId}`, { title: 'Radio' });

  expect((await owner.get('/projects?q=clock')).body.items).toHaveLength(0);
  expect((await owner.get('/projects?q=radio')).body.items).toHaveLength(1);
});

test('matches far behind the newest rows are paged in order', async ({ owner, storage }) => {
  await insertParts(storage, 22, 'relay');
  await insertParts(storage, 3000, 'resistor');
  await owner.createPart({ partNumber: 'Newest', description: 'Relay' });

  const firstPage = await searchPartNumbers(owner, { q: 'relay' });
  const secondPage = await searchPartNumbers(owner, { q: 'relay', page: 2 });

  expect([firstPage[0], firstPage[1], firstPage[19]]).toEqual(['Newest', 'P22', 'P4']);
  expect(secondPage).toEqual(['P3', 'P2', 'P1']);
});

test.for([
  [20, false],
  [21, true],
])('with %i matches hasNextPage is %s', async ([count, expectedValue], { owner, storage }) => {
  await insertParts(storage, count, 'relay');

  expect((await owner.get('/parts?q=relay')).body.hasNextPage).toBe(expectedValue);
});

test('page 500 announces no next page', async ({ owner, storage }) => {
  await insertParts(storage, 10_001, 'relay');

  const { body } = await owner.get('/parts?page=500');

  expect([body.items.length, body.hasNextPage]).toEqual([20, false]);
});
