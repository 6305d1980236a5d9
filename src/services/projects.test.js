import { createPart, openTestServices } from '../../dev/testing/inventory';
import { createPhoto } from '../../dev/testing/photos';
import { getProject, saveProject } from '../database/projects/projectRepository';
import { deleteProject, duplicateProject, getProjectWithMatches } from './projects';

let services;
let database;

async function createProjectWithPhotos() {
  const projectId = await saveProject(database, {
    title: 'Lamp',
    photoPaths: [await createPhoto(services)],
    steps: [{ text: 'Solder', photoPath: await createPhoto(services) }],
    lines: [{ description: 'Speaker', requiredQty: 2 }],
  });
  return getProject(database, projectId);
}

beforeEach(async () => {
  services = await openTestServices();
  ({ database } = services);
});

test("deleting a project deletes its photos and its steps' photos", async () => {
  const project = await createProjectWithPhotos();

  await deleteProject(services, project.id);

  expect(await services.fileStore.listFiles('photos')).toEqual([]);
});

test('a duplicate keeps its photos when the original is deleted', async () => {
  const project = await createProjectWithPhotos();
  await duplicateProject(services, { project, title: 'Copy' });

  await deleteProject(services, project.id);

  expect(await services.fileStore.hasFile(project.photoPaths[0])).toBe(true);
});

test('duplicating leaves the original as it was', async () => {
  const project = await createProjectWithPhotos();

  await duplicateProject(services, { project, title: 'Copy' });

  expect(await getProject(database, project.id)).toEqual(project);
});

test("a duplicate's title is cut to the limit", async () => {
  const project = await createProjectWithPhotos();

  const copyId = await duplicateProject(services, { project, title: 'x'.repeat(128) });

  expect((await getProject(database, copyId)).title).toHaveLength(120);
});

test.each([
  ['Texas Instruments', 'ne555p', 'exact'],
  ['', 'NE555P', 'possible'],
  ['onsemi', 'NE555P', 'none'],
])(
  'the free-text line "%s" "%s" has a match of kind %s',
  async (brand, partNumber, expectedKind) => {
    await createPart(database, { brand: 'Texas Instruments', partNumber: 'NE555P' });
    const projectId = await saveProject(database, {
      title: 'Lamp',
      lines: [{ brand, partNumber, requiredQty: 1 }],
    });

    const { lines } = await getProjectWithMatches(database, projectId);

    expect(lines[0].match.kind).toBe(expectedKind);
  },
);
