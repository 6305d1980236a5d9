import { randomUUID } from 'node:crypto';

import { zCloudPart, zProblem, zProjectPage } from '../../src/api/generated/schemas';
import { createClient, TARGETS, uploadPhoto } from './targets';

const TIMER = { brand: 'Texas Instruments', partNumber: 'NE555P', description: 'Timer' };
const RESOURCES = [
  ['/projects', { title: 'Clock' }],
  ['/parts', TIMER],
];

describe.each(TARGETS)('%s', (_name, startTarget) => {
  let target;
  let owner;
  let otherInstall;

  beforeAll(async () => {
    target = await startTarget();
  });
  afterAll(() => target?.stop());
  beforeEach(() => {
    owner = createClient(target);
    otherInstall = createClient(target);
  });

  const shareProject = async (input) => (await owner.post('/projects', input)).data;
  const listOwned = async (path, params) =>
    (await owner.get(path, { params: { ownedOnly: true, ...params } })).data;

  test('another install reads a shared project', async () => {
    const photoUrl = await uploadPhoto(owner);
    const { cloudId, ownerId } = await shareProject({
      title: 'Clock',
      photoUrls: [photoUrl],
      steps: [{ order: 0, text: 'Solder' }],
      parts: [{ ...TIMER, qty: 2 }],
    });

    const { data } = await otherInstall.get(`/projects/${cloudId}`);

    expect(data).toEqual({
      cloudId,
      ownerId,
      isOwner: false,
      title: 'Clock',
      description: '',
      photoUrls: [photoUrl],
      steps: [{ order: 0, text: 'Solder', photoUrl: null }],
      parts: [{ ...TIMER, qty: 2 }],
      createdAt: expect.any(Number),
      updatedAt: expect.any(Number),
    });
  });

  test('ownerId is the SHA-256 digest of the install id', async () => {
    owner = createClient(target, '11111111-1111-4111-8111-111111111111');

    const { ownerId } = await shareProject({ title: 'Clock' });

    expect(ownerId).toBe('bd7662a5eeb41614e720d477abfcb2272e19a8a70a93b7e3bc8560d44ad326e9');
  });

  test('a project summary has a step count and a thumbnail that loads', async () => {
    const photoUrl = await uploadPhoto(owner);
    await shareProject({ title: 'Clock', steps: [{ order: 0, text: 'Solder', photoUrl }] });

    const [summary] = zProjectPage.parse(await listOwned('/projects')).items;

    expect(summary.stepCount).toBe(1);
    expect((await otherInstall.get(summary.thumbnailUrl)).status).toBe(200);
  });

  test('a published part is found in the catalog', async () => {
    await owner.post('/parts', { partNumber: 'LM386N-1', category: 'Amplifiers' });

    const { data } = await otherInstall.get('/parts', { params: { q: 'amplifiers 386' } });

    expect(zCloudPart.parse(data.items[0])).toMatchObject({ partNumber: 'LM386N-1', brand: '' });
  });

  test('pages hold 20 records, newest first', async () => {
    for (let index = 1; index <= 21; index += 1) {
      await shareProject({ title: `Project ${index}` });
    }

    const firstPage = await listOwned('/projects');
    const secondPage = await listOwned('/projects', { page: 2 });

    expect(firstPage).toMatchObject({ page: 1, hasNextPage: true });
    expect(secondPage).toMatchObject({ hasNextPage: false, items: [{ title: 'Project 1' }] });
  });

  test.each([
    ['CAFE clock', 1],
    ['555', 1],
    ['cl', 1],
    ['ck', 0],
    ['clock radio', 0],
    ['%', 0],
  ])('the search "%s" finds %i projects', async (q, expectedCount) => {
    await shareProject({ title: 'Café clock', parts: [{ ...TIMER, qty: 1 }] });

    expect((await listOwned('/projects', { q })).items).toHaveLength(expectedCount);
  });

  test.each([
    ['Rød Œillet', 'rod oeillet'],
    ['Fußschalter', 'fussschalter'],
    ["Maker's clock", 'maker’s'],
    ['M3×8 screw', 'm3x8'],
    ['100nF 4.7µH', '100 nf uh'],
  ])('the title "%s" is found by "%s"', async (title, q) => {
    await shareProject({ title });

    expect((await listOwned('/projects', { q })).items).toMatchObject([{ title }]);
  });

  test('empty list parameters count as unset', async () => {
    const response = await owner.get('/projects?q=&page=&ownedOnly=');

    expect(response).toMatchObject({ status: 200, data: { page: 1 } });
  });

  test('the owner updates a project', async () => {
    const { cloudId } = await shareProject({ title: 'Clock' });

    const response = await owner.put(`/projects/${cloudId}`, { title: 'Alarm' });

    expect(response).toMatchObject({ status: 200, data: { cloudId, title: 'Alarm' } });
  });

  test('another install cannot update a project', async () => {
    const { cloudId } = await shareProject({ title: 'Clock' });

    const response = await otherInstall.put(`/projects/${cloudId}`, { title: 'Alarm' });

    expect(zProblem.parse(response.data).status).toBe(403);
  });

  test.each(['get', 'put', 'delete'])('%s of an unknown project is 404', async (method) => {
    const url = `/projects/${randomUUID()}`;

    expect((await owner.request({ method, url, data: { title: 'Clock' } })).status).toBe(404);
  });

  describe.each(RESOURCES)('%s', (path, input) => {
    test('a write without an install id is 401', async () => {
      expect((await createClient(target, null).post(path, input)).status).toBe(401);
    });

    test('a repeated idempotency key keeps one record', async () => {
      const options = { headers: { 'Idempotency-Key': 'local-1' } };
      await owner.post(path, input, options);

      const response = await owner.post(path, { ...input, description: 'New' }, options);

      expect(response).toMatchObject({ status: 201, data: { description: 'New' } });
      expect((await listOwned(path)).items).toMatchObject([{ idempotencyKey: 'local-1' }]);
    });

    test('the owner deletes a record', async () => {
      const { data } = await owner.post(path, input);

      expect((await owner.delete(`${path}/${data.cloudId}`)).status).toBe(204);
      expect((await listOwned(path)).items).toEqual([]);
    });

    test('another install cannot delete a record', async () => {
      const { data } = await owner.post(path, input);

      expect((await otherInstall.delete(`${path}/${data.cloudId}`)).status).toBe(403);
    });
  });

  test.each([
    ['/projects', { title: ' ' }, 'title'],
    ['/projects', { title: 'Clock', parts: [{ ...TIMER, qty: 0 }] }, 'parts.0.qty'],
    ['/projects', { title: 'Clock', parts: [{ brand: 'TI', qty: 1 }] }, 'parts.0.partNumber'],
    ['/parts', { ...TIMER, datasheetUrl: 'ftp://example.com' }, 'datasheetUrl'],
    ['/parts', { ...TIMER, datasheetUrl: 'https://see manual' }, 'datasheetUrl'],
    ['/media', {}, 'photo'],
  ])('POST %s with %j is a 400 that names %s', async (path, input, field) => {
    expect((await owner.post(path, input)).data).toMatchObject({
      status: 400,
      errors: [{ field }],
    });
  });

  test("another install's photo is listed as unknown", async () => {
    const photoUrls = [await uploadPhoto(owner), await uploadPhoto(otherInstall)];

    const problem = await shareProject({ title: 'Clock', photoUrls });

    expect(problem).toMatchObject({ status: 400, unknownPhotoUrls: [photoUrls[1]] });
  });

  test('unsharing deletes the photos that no other record uses', async () => {
    const photoUrls = [await uploadPhoto(owner), await uploadPhoto(owner)];
    const { cloudId } = await shareProject({ title: 'Clock', photoUrls });
    await owner.post('/parts', { ...TIMER, photoUrl: photoUrls[1] });

    await owner.delete(`/projects/${cloudId}`);

    expect((await owner.get(photoUrls[0])).status).toBe(404);
    expect((await owner.get(photoUrls[1])).status).toBe(200);
  });

  test.each([
    ['project', 204],
    ['part', 404],
  ])('reporting a project as a %s is %i', async (targetType, expectedStatus) => {
    const { cloudId } = await shareProject({ title: 'Clock' });

    const response = await otherInstall.post('/reports', { targetType, cloudId, reason: 'spam' });

    expect(response.status).toBe(expectedStatus);
  });
});
