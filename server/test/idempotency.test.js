import { expect } from 'vitest';
import { test } from './support/fixtures.js';

const INPUT = { title: 'Clock', partNumber: 'NE555P' };

function postWithKey(client, path, input = INPUT) {
  return client.post(path, input).set('Idempotency-Key', 'local-1');
}

test.for(['/projects', '/parts'])(
  '20 concurrent posts to %s with one key leave one record',
  async (path, { owner }) => {
    const photoUrl = await owner.uploadPhoto();
    const input = { ...INPUT, photoUrl, photoUrls: [photoUrl] };

    const responses = await Promise.all(
      Array.from({ length: 20 }, () => postWithKey(owner, path, input)),
    );

    expect(new Set(responses.map((response) => response.status))).toEqual(new Set([201]));
    expect((await owner.get(path)).body.items).toHaveLength(1);
  },
);

test('a repeated key updates the record and keeps its creation time', async ({ owner }) => {
  const { cloudId, createdAt } = (await postWithKey(owner, '/projects')).body;

  const response = await postWithKey(owner, '/projects', { title: 'Alarm' });

  expect(response.body).toMatchObject({ cloudId, createdAt, title: 'Alarm' });
});

test('two installs may use the same key', async ({ owner, otherInstall }) => {
  await postWithKey(owner, '/projects');
  await postWithKey(otherInstall, '/projects');

  expect((await owner.get('/projects')).body.items).toHaveLength(2);
});

test('posts without a key each create a record', async ({ owner }) => {
  await owner.createProject();
  await owner.createProject();

  expect((await owner.get('/projects')).body.items).toHaveLength(2);
});

test('only the owner sees the key', async ({ owner, otherInstall }) => {
  await postWithKey(owner, '/projects');

  expect((await owner.get('/projects')).body.items[0].idempotencyKey).toBe('local-1');
  expect((await otherInstall.get('/projects')).body.items[0]).not.toHaveProperty('idempotencyKey');
});
