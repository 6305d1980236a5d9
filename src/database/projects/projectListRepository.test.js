import { createPart, openTestServices } from '../../../dev/testing/inventory';
import { getProjectCounts, listProjects, listProjectsUsingPart } from './projectListRepository';
import { saveProject } from './projectRepository';

let database;
let partId;

async function listTitles(options) {
  const { items } = await listProjects(database, options);
  return items.map((project) => project.title);
}

beforeEach(async () => {
  ({ database } = await openTestServices());
  partId = await createPart(database, { category: 'Resistors', stock: { A1: 5 } });
});

test('an item has its cover, counts and shortfall', async () => {
  await saveProject(database, {
    title: 'Lamp',
    photoPaths: ['photos/b.jpg', 'photos/a.jpg'],
    steps: [{ text: 'A' }, { text: 'B' }],
    lines: [
      { description: 'Speaker', requiredQty: 3 },
      { partId, requiredQty: 5 },
    ],
  });

  expect((await listProjects(database)).items).toMatchObject([
    {
      coverPhotoPath: 'photos/b.jpg',
      categoryIcon: 'resistor',
      stepCount: 2,
      lineCount: 2,
      stockedLineCount: 1,
      shortfall: 3,
    },
  ]);
});

test('a project with no parts is ready', async () => {
  await saveProject(database, { title: 'Lamp' });

  expect((await listProjects(database)).items).toMatchObject([
    { lineCount: 0, stockedLineCount: 0, shortfall: 0 },
  ]);
});

test('two projects that each need 4 of a part with 5 on hand are both ready', async () => {
  await saveProject(database, { title: 'Lamp', lines: [{ partId, requiredQty: 4 }] });
  await saveProject(database, { title: 'Clock', lines: [{ partId, requiredQty: 4 }] });

  expect((await listProjects(database)).items).toMatchObject([{ shortfall: 0 }, { shortfall: 0 }]);
});

test('the ready count leaves out short projects', async () => {
  await saveProject(database, { title: 'Lamp', lines: [{ partId, requiredQty: 5 }] });
  await saveProject(database, { title: 'Clock', lines: [{ partId, requiredQty: 6 }] });

  expect(await getProjectCounts(database)).toEqual({ projectCount: 2, readyCount: 1 });
});

test.each([
  ['LAMP', ['Türschild', 'Lamp']],
  ['lamp turschild', ['Türschild']],
  ['%', []],
])('searching for "%s" finds %j', async (searchText, expectedTitles) => {
  await saveProject(database, { title: 'Lamp' });
  await saveProject(database, { title: 'Türschild', description: 'With a lamp' });

  expect(await listTitles({ searchText })).toEqual(expectedTitles);
});

test('the second page continues where the first ended', async () => {
  for (let number = 1; number <= 22; number += 1) {
    await saveProject(database, { title: `Project ${number}` });
  }

  const { nextCursor } = await listProjects(database);

  expect(await listTitles({ cursor: nextCursor })).toEqual(['Project 2', 'Project 1']);
});

test("a part's projects show the shortfall of that part only", async () => {
  await saveProject(database, { title: 'Clock' });
  await saveProject(database, {
    title: 'Lamp',
    lines: [
      { partId, requiredQty: 7 },
      { description: 'Speaker', requiredQty: 3 },
    ],
  });

  expect(await listProjectsUsingPart(database, partId)).toMatchObject([
    { title: 'Lamp', requiredQty: 7, shortfall: 2 },
  ]);
});
