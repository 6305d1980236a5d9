import supertest from 'supertest';
import { expect } from 'vitest';
import { createClient } from './support/client.js';
import { test } from './support/fixtures.js';

test('another install cannot update a project', async ({ owner, otherInstall }) => {
  const { cloudId } = await owner.createProject({ title: 'Clock' });

  const response = await otherInstall.put(`/projects/${cloudId}`, { title: 'Changed' });

  expect(response.status).toBe(403);
  expect((await owner.get(`/projects/${cloudId}`)).body.title).toBe('Clock');
});

test.for(['/projects', '/parts'])(
  'another install cannot delete from %s',
  async (path, { owner, otherInstall }) => {
    const { body } = await owner.post(path, { title: 'Clock', partNumber: 'NE555P' });

    const response = await otherInstall.delete(`${path}/${body.cloudId}`);

    expect(response.status).toBe(403);
    expect((await owner.get(path)).body.items).toHaveLength(1);
  },
);

test.for([
  ['a project photo', '/projects', (url) => ({ title: 'Clock', photoUrls: [url] })],
  [
    'a step photo',
    '/projects',
    (url) => ({ title: 'Clock', steps: [{ order: 0, text: '', photoUrl: url }] }),
  ],
  ['a part photo', '/parts', (url) => ({ partNumber: 'NE555P', photoUrl: url })],
])("someone else's upload cannot be %s", async ([, path, buildInput], { owner, otherInstall }) => {
  const url = await owner.uploadPhoto();

  const response = await otherInstall.post(path, buildInput(url));

  expect(response.body).toMatchObject({ status: 400, unknownPhotoUrls: [url] });
  expect((await owner.get(path)).body.items).toEqual([]);
});

test('presenting an ownerId as the install id grants nothing', async ({ server, owner }) => {
  const { cloudId, ownerId } = await owner.createProject();

  const response = await createClient(server.url, ownerId).delete(`/projects/${cloudId}`);

  expect(response.status).toBe(401);
});

test('the case of an install id does not matter', async ({ server, owner }) => {
  const { cloudId } = await owner.createProject();
  const client = createClient(server.url, owner.installId.toUpperCase());

  expect((await client.get(`/projects/${cloudId}`)).body.isOwner).toBe(true);
});

test.for([
  ['post', '/projects'],
  ['put', '/projects/1'],
  ['delete', '/projects/1'],
  ['post', '/parts'],
  ['delete', '/parts/1'],
  ['post', '/media'],
  ['post', '/reports'],
  ['get', '/projects?ownedOnly=true'],
])('%s %s requires an install id', async ([method, path], { server }) => {
  expect((await supertest(server.url)[method](path)).status).toBe(401);
});

test('the library is readable without an install id', async ({ server, owner }) => {
  await owner.createProject();

  const response = await supertest(server.url).get('/projects');

  expect(response.body.items).toMatchObject([{ title: 'Clock', isOwner: false }]);
});

test("ownedOnly leaves out other installs' records", async ({ owner, otherInstall }) => {
  await owner.createProject({ title: 'Clock' });
  await otherInstall.createProject({ title: 'Radio' });

  const response = await owner.get('/projects?ownedOnly=true');

  expect(response.body.items).toMatchObject([{ title: 'Clock', isOwner: true }]);
});

test('no response, log line or row contains an install id', async ({ server, storage, owner }) => {
  const project = await owner.createProject({ photoUrls: [await owner.uploadPhoto()] });
  const responses = [
    await owner.post('/parts', { partNumber: 'NE555P' }),
    await owner.get('/projects?ownedOnly=true'),
    await owner.get(`/projects/${project.cloudId}`),
    await owner.put(`/projects/${project.cloudId}`, { title: '' }),
    await owner.post('/reports', { targetType: 'project', cloudId: project.cloudId, reason: 'x' }),
  ];
  const rows = await storage.runQuery(
    "select schema_to_xml('public', true, false, '')::text as content",
  );

  const output = JSON.stringify([
    responses.map(({ headers, text }) => ({ headers, text })),
    server.logLines,
    rows,
  ]);
  expect(server.logLines.join()).toContain('"path":"/projects"');
  expect(output).not.toContain(owner.installId);
});
