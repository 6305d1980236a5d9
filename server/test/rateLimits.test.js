import { expect } from 'vitest';
import { createClient } from './support/client.js';
import { test } from './support/fixtures.js';

const postProject = (client) => client.post('/projects', { title: 'Clock' });

/** Posts as a new install, through a proxy that reports `address`. */
function postFromAddress(server, address) {
  return postProject(createClient(server.url)).set('X-Forwarded-For', address);
}

test('a write past the install limit is 429 with Retry-After', async ({ startInstance }) => {
  const server = await startInstance({ RATE_LIMIT_PER_INSTALL: '1' });
  const client = createClient(server.url);
  await client.createProject();

  const response = await postProject(client);

  expect(response.status).toBe(429);
  expect(response.headers['retry-after']).toMatch(/^[1-9]\d*$/);
});

test("one install's limit does not affect another", async ({ startInstance }) => {
  const server = await startInstance({ RATE_LIMIT_PER_INSTALL: '1' });
  await createClient(server.url).createProject();

  expect((await postProject(createClient(server.url))).status).toBe(201);
});

test('reads are not limited', async ({ startInstance }) => {
  const client = createClient((await startInstance({ RATE_LIMIT_PER_INSTALL: '1' })).url);
  await client.createProject();

  expect((await client.get('/projects')).status).toBe(200);
});

test('instances share the counters', async ({ startInstance }) => {
  const firstClient = createClient((await startInstance({ RATE_LIMIT_PER_INSTALL: '1' })).url);
  const secondServer = await startInstance({ RATE_LIMIT_PER_INSTALL: '1' });
  await firstClient.createProject();

  const response = await postProject(createClient(secondServer.url, firstClient.installId));

  expect(response.status).toBe(429);
});

test('X-Forwarded-For is ignored by default', async ({ startInstance }) => {
  const server = await startInstance({ RATE_LIMIT_PER_ADDRESS: '1' });
  await postFromAddress(server, '192.0.2.1').expect(201);

  expect((await postFromAddress(server, '192.0.2.2')).status).toBe(429);
});

test.for([
  ['192.0.2.1', '192.0.2.1', 429],
  ['192.0.2.1', '192.0.2.2', 201],
  ['192.0.2.1', '192.0.2.9, 192.0.2.1', 429],
  ['192.0.2.1', '::ffff:192.0.2.1', 429],
  ['2001:db8::1', '2001:db8::2', 429],
  ['2001:db8::1', '2001:db8:0:1::1', 201],
])(
  'behind a proxy, after %s used its limit, a write from %s is %i',
  async ([firstAddress, secondAddress, expectedStatus], { startInstance }) => {
    const server = await startInstance({ RATE_LIMIT_PER_ADDRESS: '1', TRUST_PROXY: '1' });
    await postFromAddress(server, firstAddress).expect(201);

    expect((await postFromAddress(server, secondAddress)).status).toBe(expectedStatus);
  },
);

test('the default limits allow sharing the largest project twice', async ({ owner }) => {
  async function shareLargestProject() {
    const urls = [];
    while (urls.length < 110) {
      urls.push(await owner.uploadPhoto());
    }
    const steps = urls.slice(10).map((photoUrl, order) => ({ order, text: 'Solder', photoUrl }));
    return owner.post('/projects', { title: 'Clock', photoUrls: urls.slice(0, 10), steps });
  }
  await shareLargestProject();

  expect((await shareLargestProject()).status).toBe(201);
});
