import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { expect, onTestFinished } from 'vitest';
import { migrateDatabase } from '../src/database/migrate.js';
import { runScript, spawnServer } from './support/childProcess.js';
import { createClient } from './support/client.js';
import { test } from './support/fixtures.js';
import { createTemporaryStorage } from './support/temporaryStorage.js';

const WRITER_COUNT = 8;
const WRITES_BEFORE_KILL = 60;

async function spawnTestServer(storage) {
  const server = await spawnServer(storage.variables);
  onTestFinished(() => server.kill('SIGKILL'));
  return server;
}

/** Shares projects from several installs, and kills the server while requests are in flight. */
async function writeUntilKilled(server) {
  const acknowledgedProjects = [];
  let exit = null;

  async function runWriter() {
    const client = createClient(server.url);
    try {
      while (!exit) {
        const photoUrls = [await client.uploadPhoto()];
        acknowledgedProjects.push(await client.createProject({ photoUrls }));
        if (acknowledgedProjects.length === WRITES_BEFORE_KILL) {
          exit = server.kill('SIGKILL');
        }
      }
    } catch (error) {
      if (!exit) {
        throw error;
      }
    }
  }

  await Promise.all(Array.from({ length: WRITER_COUNT }, runWriter));
  await exit;
  return acknowledgedProjects;
}

test('every acknowledged write survives SIGKILL under load', async ({ storage, startInstance }) => {
  const acknowledgedProjects = await writeUntilKilled(await spawnTestServer(storage));

  const client = createClient((await startInstance()).url);

  expect(acknowledgedProjects.length).toBeGreaterThanOrEqual(60);
  for (const { cloudId, photoUrls } of acknowledgedProjects) {
    expect((await client.get(`/projects/${cloudId}`)).body.photoUrls).toEqual(photoUrls);
    expect((await client.get(photoUrls[0])).status).toBe(200);
  }
});

test('SIGTERM lets an open request finish, then exits with 0', async ({ storage }) => {
  const server = await spawnTestServer(storage);
  const request = createRequest(`${server.url}/projects`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Install-Id': '11111111-1111-4111-8111-111111111111',
      Expect: '100-continue',
    },
  });
  await once(request, 'continue');

  const shutdownEntry = server.waitForLogEntry('Shutting down');
  const exitCode = server.kill('SIGTERM');
  await shutdownEntry;
  const [response] = await once(request.end('{"title":"Clock"}'), 'response');
  response.resume();

  expect([response.statusCode, await exitCode]).toEqual([201, 0]);
});

test("two instances serve each other's writes", async ({ storage, owner }) => {
  const ownerOnSecond = createClient((await spawnTestServer(storage)).url, owner.installId);
  const photoUrl = await owner.uploadPhoto();

  const { cloudId } = await ownerOnSecond.createProject({ photoUrls: [photoUrl] });

  expect((await owner.get(`/projects/${cloudId}`)).body.title).toBe('Clock');
  expect((await ownerOnSecond.get(photoUrl)).status).toBe(200);
});

test('concurrent migrations of an empty database all succeed', async () => {
  const storage = await createTemporaryStorage({ shouldMigrate: false });
  onTestFinished(storage.destroy);

  await Promise.all([1, 2, 3, 4].map(() => migrateDatabase(storage.variables.DATABASE_URL)));

  expect(await storage.runQuery('select * from projects')).toEqual([]);
});

test('the server refuses to start without DATABASE_URL', () => {
  expect(runScript(['bin/start.js'], {})).toMatchObject({
    status: 1,
    stderr: 'Invalid configuration. DATABASE_URL: must be a postgres:// URL\n',
  });
});

test.for([
  ['https://allowed.example', 'https://allowed.example'],
  ['https://other.example', undefined],
])('CORS answers origin %s with %s', async ([origin, expectedHeader], { startInstance }) => {
  const server = await startInstance({ CORS_ORIGINS: 'https://allowed.example' });

  const response = await createClient(server.url).get('/projects').set('Origin', origin);

  expect(response.headers['access-control-allow-origin']).toBe(expectedHeader);
});

test('large responses are compressed', async ({ owner }) => {
  const { cloudId } = await owner.createProject({ description: 'x'.repeat(5000) });

  const response = await owner.get(`/projects/${cloudId}`).set('Accept-Encoding', 'gzip');

  expect(response.headers['content-encoding']).toBe('gzip');
});

test('a defect is a 500 that reveals no SQL', async ({ startInstance }) => {
  const storage = await createTemporaryStorage({ shouldMigrate: false });
  onTestFinished(storage.destroy);
  const server = await startInstance(storage.variables);

  const response = await createClient(server.url).get('/projects');

  expect(response.body).toEqual({
    type: 'about:blank',
    title: 'Internal Server Error',
    status: 500,
    detail: 'An unexpected error occurred',
  });
});
