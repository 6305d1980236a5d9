import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { createFakeKeyValueStorage } from '../../../dev/testing/fakeKeyValueStorage';
import {
  createProjectWithPhotos,
  editProject,
  startConnectedServices,
} from '../../../dev/testing/library';
import { renderApp } from '../../../dev/testing/renderApp';
import { findButton, openTab, pressButton } from '../../../dev/testing/screenActions';
import { getProject } from '../../database/projects/projectRepository';
import { markPublishing } from '../../database/projects/shareRepository';
import { shareProject } from '../../services/library/shareProject';

let fakeApi;
let services;
let projectId;

const shareBeforeStart = () => shareProject(services, { projectId });

async function openProject() {
  await renderApp({ services });
  await openTab('Projects');
  await pressButton(/^Night light/);
}

async function shareFirstTime() {
  await openProject();
  await pressButton('Share');
  await pressButton('I accept');
  await screen.findByText('Share to the library?');
  await pressButton('Share');
}

async function openDeletion() {
  await shareBeforeStart();
  await openProject();
  await pressButton('More');
  await pressButton('Delete');
  return screen.findByRole('checkbox', { name: /^Unshare it too/ });
}

beforeEach(async () => {
  fakeApi = createFakeApi();
  services = await startConnectedServices(fakeApi);
  projectId = await createProjectWithPhotos(services);
});

test('nothing is sent when the community rules are declined', async () => {
  await openProject();
  await pressButton('Share');
  await screen.findByText('Community rules');

  await pressButton('Cancel');

  expect(fakeApi.listRequests()).toEqual([]);
});

test('a later share shows what becomes public without the rules', async () => {
  await shareFirstTime();

  await pressButton('Update share');

  expect(await screen.findByText('What anyone can see')).toBeOnTheScreen();
});

test('a share shows its upload progress', async () => {
  fakeApi.holdRequest({ path: '/media', skipCount: 1 });

  await shareFirstTime();

  expect(await screen.findByText('Uploading photo 2 of 2')).toBeOnTheScreen();
});

test('a share finishes after its screen has closed', async () => {
  const request = fakeApi.holdRequest({ path: '/projects' });
  await shareFirstTime();
  await pressButton('Back');
  await screen.findByText('Sharing');

  request.release();

  expect(await screen.findByText('Shared')).toBeOnTheScreen();
});

test('a failed share can be retried', async () => {
  fakeApi.failRequest({ path: '/projects' });
  await shareFirstTime();

  await pressButton('Retry share');
  await pressButton('Share');

  expect(await screen.findByText(/^Shared on/)).toBeOnTheScreen();
});

test.each([
  [{ status: 403 }, 'Only the owner can change this'],
  [{ status: 429, retryAfterSeconds: 180 }, "That's a lot at once. Try again in 3 minutes."],
])('the refusal %j reads "%s"', async (failure, expectedMessage) => {
  fakeApi.failRequest({ path: '/projects' }, failure);

  await shareFirstTime();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a share that a killed app left offers a retry', async () => {
  await markPublishing(services.database, projectId);

  await openProject();

  expect(await findButton('Retry share')).toBeEnabled();
});

test('offline, Share is disabled with a note', async () => {
  await openProject();

  await act(() => services.networkStatus.setOnline(false));

  await screen.findByText('Needs connection');
  expect(await findButton('Share')).toBeDisabled();
});

test('a project edited since its share says that the share is out of date', async () => {
  await shareBeforeStart();
  await editProject(services, projectId, { description: 'Now dimmable' });

  await openProject();

  expect(await screen.findByText('Your share is out of date')).toBeOnTheScreen();
});

test('Unshare makes the project local again', async () => {
  await shareBeforeStart();
  await openProject();
  await pressButton('Unshare');
  await screen.findByText('Unshare this project?');

  await pressButton('Unshare');

  await findButton('Share');
  expect(fakeApi.listProjects()).toEqual([]);
});

test("another install's share can be kept as a local project", async () => {
  await shareBeforeStart();
  services = { ...services, secureStorage: createFakeKeyValueStorage() };
  await openProject();

  await pressButton('Keep it as my own copy');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled());
});

test('deleting a shared project unshares it too', async () => {
  await openDeletion();

  await pressButton('Delete');

  await screen.findByText('No projects yet');
  expect(fakeApi.listProjects()).toEqual([]);
});

test('deleting a shared project can leave it in the library', async () => {
  const unshareOption = await openDeletion();
  await userEvent.press(unshareOption);

  await pressButton('Delete');

  await screen.findByText('No projects yet');
  expect(fakeApi.listProjects()).toHaveLength(1);
});

test('a project is not deleted when unsharing it fails', async () => {
  await openDeletion();
  fakeApi.setOutage(true);

  await pressButton('Delete');

  await screen.findByText(/^Can't reach the library/);
  expect(await getProject(services.database, projectId)).toMatchObject({ shareState: 'shared' });
});
