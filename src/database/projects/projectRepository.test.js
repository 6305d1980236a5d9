import { createPart, openTestServices } from '../../../dev/testing/inventory';
import {
  deleteProjectRow,
  getProject,
  saveProject,
  setProjectOnShoppingList,
} from './projectRepository';
import { markShared } from './shareRepository';

let services;
let database;

const repeatItem = (count, item) => Array.from({ length: count }, () => item);

beforeEach(async () => {
  services = await openTestServices();
  ({ database } = services);
});

test('a saved project is read back in order', async () => {
  const projectId = await saveProject(database, {
    title: ' Night light ',
    photoPaths: ['photos/b.jpg', 'photos/a.jpg'],
    steps: [{ text: 'Solder', photoPath: 'photos/c.jpg' }, { text: 'Flash' }],
    lines: [{ brand: 'Visaton', partNumber: '0603', description: 'Speaker', requiredQty: 2 }],
  });

  expect(await getProject(database, projectId)).toMatchObject({
    title: 'Night light',
    description: '',
    shareState: 'local',
    isOnShoppingList: true,
    photoPaths: ['photos/b.jpg', 'photos/a.jpg'],
    steps: [
      { text: 'Solder', photoPath: 'photos/c.jpg' },
      { text: 'Flash', photoPath: null },
    ],
    lines: [{ partId: null, brand: 'Visaton', partNumber: '0603', description: 'Speaker' }],
  });
});

test('reordered steps keep their ids', async () => {
  const projectId = await saveProject(database, {
    title: 'Lamp',
    steps: [{ text: 'A' }, { text: 'B' }],
  });
  const project = await getProject(database, projectId);
  const [firstStep, secondStep] = project.steps;

  await saveProject(database, { ...project, steps: [secondStep, firstStep] });

  expect((await getProject(database, projectId)).steps).toEqual([secondStep, firstStep]);
});

test('saving leaves the share and the shopping list choice as they are', async () => {
  const projectId = await saveProject(database, { title: 'Lamp' });
  await setProjectOnShoppingList(database, { projectId, isOnShoppingList: false });
  await markShared(database, {
    projectId,
    cloudId: 'cloud-1',
    ownerId: 'owner',
    contentHash: 'hash',
  });

  await saveProject(database, { id: projectId, title: 'Desk lamp' });

  expect(await getProject(database, projectId)).toMatchObject({
    title: 'Desk lamp',
    shareState: 'shared',
    cloudId: 'cloud-1',
    isOnShoppingList: false,
  });
});

test.each([
  ['a blank title', { title: ' ' }, 'validation.titleRequired'],
  ['a title of 121 characters', { title: 'x'.repeat(121) }, 'validation.tooLong'],
  ['a description of 5,001 characters', { description: 'x'.repeat(5001) }, 'validation.tooLong'],
  ['a step of 2,001 characters', { steps: [{ text: 'x'.repeat(2001) }] }, 'validation.tooLong'],
  ['11 photos', { photoPaths: repeatItem(11, 'photos/a.jpg') }, 'validation.tooManyPhotos'],
  ['101 steps', { steps: repeatItem(101, { text: 'A' }) }, 'validation.tooManySteps'],
  [
    '301 lines',
    { lines: repeatItem(301, { description: 'A', requiredQty: 1 }) },
    'validation.tooManyLines',
  ],
  [
    'a quantity of 0',
    { lines: [{ description: 'A', requiredQty: 0 }] },
    'validation.requiredQtyRange',
  ],
  [
    'a line with only a brand',
    { lines: [{ brand: 'A', requiredQty: 1 }] },
    'validation.partIdentityRequired',
  ],
  ['a deleted part', { lines: [{ partId: 'deleted', requiredQty: 1 }] }, 'stock.partDeleted'],
])('a project with %s is refused', async (_, fields, expectedCode) => {
  await expect(saveProject(database, { title: 'Lamp', ...fields })).rejects.toMatchObject({
    code: expectedCode,
  });
});

test('saving a deleted project is refused', async () => {
  const projectId = await saveProject(database, { title: 'Lamp' });
  await deleteProjectRow(database, projectId);

  await expect(saveProject(database, { id: projectId, title: 'Lamp' })).rejects.toMatchObject({
    code: 'projects.projectDeleted',
  });
});

test.each([1, 2, 3, 4, 5, 6, 7])(
  'a failure at write %i leaves the project as it was',
  async (writeNumber) => {
    const partId = await createPart(database);
    const projectId = await saveProject(database, {
      title: 'Lamp',
      photoPaths: ['photos/a.jpg'],
      steps: [{ text: 'A' }],
      lines: [{ partId, requiredQty: 1 }],
    });
    const expectedProject = await getProject(database, projectId);
    services.sqlite.failAtWrite(writeNumber);

    const saving = saveProject(database, {
      id: projectId,
      title: 'Clock',
      photoPaths: ['photos/b.jpg'],
      steps: [{ text: 'B' }],
      lines: [{ description: 'Dial', requiredQty: 2 }],
    });

    await expect(saving).rejects.toThrow('disk is full');
    expect(await getProject(database, projectId)).toEqual(expectedProject);
  },
);
