import { expect } from 'vitest';
import { createClient } from './support/client.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { test as baseTest } from './support/fixtures.js';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const test = baseTest.extend({
  proxy: async ({ storage }, use) => {
    const proxy = await startDatabaseProxy(storage.variables.DATABASE_URL);
    await use(proxy);
    proxy.stop();
  },
  // With a pool of one, a single leaked connection would fail every later request.
  server: async ({ startInstance, proxy }, use) => {
    const variables = { DATABASE_POOL_SIZE: '1', DATABASE_TIMEOUT_MS: '2000' };
    await use(await startInstance({ DATABASE_URL: proxy.url, ...variables }));
  },
  owner: ({ server }, use) => use(createClient(server.url)),
});

test.for([
  ['get', '/health'],
  ['get', '/projects'],
  ['get', '/parts?q=555'],
  ['get', `/projects/${UNKNOWN_ID}`],
  ['post', '/projects'],
  ['post', '/media'],
  ['delete', `/parts/${UNKNOWN_ID}`],
])('with the database down, %s %s is 503', async ([method, path], { proxy, owner }) => {
  await owner.get('/health').expect(200);
  proxy.stop();

  expect((await owner[method](path)).body).toEqual({
    type: 'about:blank',
    title: 'Service Unavailable',
    status: 503,
    detail: 'The database is unavailable',
  });
});

test.for([
  ['a refused login', 'get', '/health', { username: 'unknown_role' }],
  ['a missing database', 'get', '/health', { pathname: 'unknown_database' }],
  [
    'a read-only database',
    'post',
    '/parts',
    { search: 'options=-c default_transaction_read_only=on' },
  ],
])('%s makes %s %s a 503', async ([, method, path, urlParts], { startInstance, storage }) => {
  const databaseUrl = Object.assign(new URL(storage.variables.DATABASE_URL), urlParts);
  const server = await startInstance({ DATABASE_URL: databaseUrl.href });

  expect((await createClient(server.url)[method](path)).status).toBe(503);
});

test('the server recovers when the database returns', async ({ proxy, owner }) => {
  await owner.createProject({ title: 'Before' });
  proxy.stop();
  await owner.get('/projects').expect(503);

  await proxy.restart();
  await owner.createProject({ title: 'After' });

  expect((await owner.get('/projects')).body.items).toHaveLength(2);
});

test('an unresponsive database gives 503 until it responds', async ({ proxy, owner }) => {
  await owner.get('/health').expect(200);

  proxy.setDroppingData(true);
  await owner.get('/health').expect(503);
  proxy.setDroppingData(false);

  expect((await owner.get('/health')).status).toBe(200);
});

test.for(['begin', 'insert into "projects"', 'commit'])(
  'a connection lost at `%s` gives 503 and writes nothing',
  async (statement, { proxy, owner }) => {
    await owner.get('/health').expect(200);
    proxy.disconnectOnStatement(statement);

    await owner.post('/projects', { title: 'Clock' }).expect(503);

    expect((await owner.get('/projects')).body.items).toEqual([]);
  },
);

test('a failed query is logged without its parameters', async ({ server, proxy, owner }) => {
  await owner.get('/health').expect(200);
  proxy.stop();

  await owner.get('/parts?q=confidential').expect(503);

  expect(server.logLines.join()).toContain('Request failed');
  expect(server.logLines.join()).not.toContain('confidential');
});

test('photos are served with the database down', async ({ proxy, owner }) => {
  const photoUrl = await owner.uploadPhoto();
  proxy.stop();

  expect((await owner.get(photoUrl)).status).toBe(200);
});
