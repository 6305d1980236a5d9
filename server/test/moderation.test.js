import { expect } from 'vitest';
import { runModerationCommand } from '../src/moderation/command.js';
import { runScript } from './support/childProcess.js';
import { createImage } from './support/client.js';
import { test as baseTest } from './support/fixtures.js';

const test = baseTest.extend({
  moderate: ({ server }, use) =>
    use((...command) => runModerationCommand(server.services.moderationService, command)),
});

function report(client, { cloudId }, { targetType = 'project', reason = 'spam' } = {}) {
  return client.post('/reports', { targetType, cloudId, reason }).expect(204);
}

test('the command prints a reported project', async ({ storage, owner, otherInstall }) => {
  const project = await owner.createProject({ title: 'Clock' });
  await report(otherInstall, project);

  const { stdout } = runScript(['bin/moderate.js', 'list'], storage.variables);

  expect(stdout.split('\n')).toEqual([
    `project ${project.cloudId} "Clock"`,
    `  owner: ${project.ownerId}`,
    '  reports: 1',
    '  reason: "spam"',
    '',
  ]);
});

test('the command refuses a media directory that does not exist', ({ storage }) => {
  const MEDIA_DIRECTORY = `${storage.variables.MEDIA_DIRECTORY}/missing`;

  const result = runScript(['bin/moderate.js', 'list'], { ...storage.variables, MEDIA_DIRECTORY });

  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('MEDIA_DIRECTORY') });
});

test('a reported part is listed by brand and number', async ({ owner, moderate }) => {
  await report(owner, await owner.createPart({ brand: 'TI' }), { targetType: 'part' });

  expect(await moderate('list')).toContain('"TI NE555P"');
});

test('a reported part is listed with its photo', async ({ owner, moderate }) => {
  const part = await owner.createPart({ photoUrl: await owner.uploadPhoto() });
  await report(owner, part, { targetType: 'part' });

  expect(await moderate('list')).toContain(`link: "${part.photoUrl}"`);
});

test('reports sent during a deletion are deleted too', async ({ storage, owner, otherInstall }) => {
  const projects = await Promise.all(Array.from({ length: 10 }, () => owner.createProject()));

  for (const { cloudId } of projects) {
    await Promise.all([
      owner.delete(`/projects/${cloudId}`).expect(204),
      otherInstall.post('/reports', { targetType: 'project', cloudId, reason: 'spam' }),
    ]);
  }

  expect(await storage.runQuery('select * from reports')).toEqual([]);
});

test('repeated reports from one install count once', async ({ owner, otherInstall, moderate }) => {
  const project = await owner.createProject();
  await report(otherInstall, project);
  await report(otherInstall, project);

  expect(await moderate('list')).toContain('reports: 1');
});

test('a report hides nothing', async ({ owner, otherInstall }) => {
  await report(otherInstall, await owner.createProject());

  expect((await otherInstall.get('/projects')).body.items).toHaveLength(1);
});

test('control characters in a reason do not reach the terminal', async ({ owner, moderate }) => {
  await report(owner, await owner.createProject(), { reason: 'a\u001b[2Jb' });

  expect(await moderate('list')).toContain('"a [2Jb"');
});

test('remove deletes a record with its photos and reports', async ({
  storage,
  owner,
  moderate,
}) => {
  const project = await owner.createProject({ photoUrls: [await owner.uploadPhoto()] });
  await report(owner, project);

  await moderate('remove', project.cloudId);

  expect((await owner.get(`/projects/${project.cloudId}`)).status).toBe(404);
  expect(await storage.listMediaFiles()).toEqual([]);
  expect(await storage.runQuery('select * from reports')).toEqual([]);
});

test('dismiss closes the reports and keeps the record', async ({ owner, moderate }) => {
  const project = await owner.createProject();
  await report(owner, project);

  await moderate('dismiss', project.cloudId);

  expect(await moderate('list')).toBe('No open reports.');
  expect((await owner.get(`/projects/${project.cloudId}`)).status).toBe(200);
});

test("ban deletes only that owner's records", async ({ owner, otherInstall, moderate }) => {
  const { ownerId } = await owner.createProject({ title: 'Spam' });
  await owner.createPart();
  await otherInstall.createProject({ title: 'Clock' });

  await moderate('ban', ownerId);

  expect((await owner.get('/projects')).body.items).toMatchObject([{ title: 'Clock' }]);
  expect((await owner.get('/parts')).body.items).toEqual([]);
});

test('a banned install can neither publish nor upload', async ({ owner, moderate }) => {
  await moderate('ban', (await owner.createProject()).ownerId);

  const responses = [
    await owner.post('/projects', { title: 'Clock' }),
    await owner.upload(await createImage().jpeg().toBuffer()),
  ];

  expect(responses.map(({ body }) => body)).toMatchObject([
    { status: 403, isBanned: true },
    { status: 403, isBanned: true },
  ]);
});

test('a banned install is told so when it updates a project', async ({ owner, moderate }) => {
  const { cloudId, ownerId } = await owner.createProject();
  await moderate('ban', ownerId);

  const response = await owner.put(`/projects/${cloudId}`, { title: 'Clock' });

  expect(response.body).toMatchObject({ status: 403, isBanned: true });
});

test.for([
  [[], 'Usage'],
  [['ban', 'not-an-owner-id'], 'Usage'],
  [['remove', '00000000-0000-4000-8000-000000000000'], 'No project or part has cloudId'],
])('the arguments %j fail with "%s"', async ([command, expectedMessage], { moderate }) => {
  await expect(moderate(...command)).rejects.toThrow(expectedMessage);
});
