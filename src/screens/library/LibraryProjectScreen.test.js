import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { createPart } from '../../../dev/testing/inventory';
import { startConnectedServices } from '../../../dev/testing/library';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  fillField,
  findButton,
  openTab,
  pressButton,
  pressRadio,
} from '../../../dev/testing/screenActions';
import { downloadProject } from '../../services/library/downloadProject';

let fakeApi;
let services;
let cloudId;

async function openLibrary() {
  await renderApp({ services });
  await openTab('Library');
  await findButton(/^Binary clock/);
}

async function openProject() {
  await openLibrary();
  await pressButton(/^Binary clock/);
}

async function hideAuthor() {
  await openProject();
  await pressButton('More');
  await pressButton(/^Hide this author/);
}

async function fillReport() {
  await openProject();
  await pressButton('More');
  await pressButton(/^Report this project/);
  await pressRadio('Spam or advertising');
  await fillField('Details (optional)', 'Links to a shop');
}

beforeEach(async () => {
  fakeApi = createFakeApi();
  services = await startConnectedServices(fakeApi);
  ({ cloudId } = fakeApi.seedProject({
    title: 'Binary clock',
    photoUrls: [fakeApi.seedPhoto(), fakeApi.seedPhoto()],
    parts: [{ partNumber: 'NE555P', qty: 10 }],
  }));
});

test('each line shows have and need before downloading', async () => {
  await createPart(services.database, { partNumber: 'NE555P', stock: { A1: 8 } });

  await openProject();

  expect(await screen.findByText('Have 8, need 10')).toBeOnTheScreen();
});

test('Download opens the new local project', async () => {
  await openProject();

  await pressButton('Download');

  expect(await findButton('Build')).toBeOnTheScreen();
});

test('a download shows its progress', async () => {
  const secondPhoto = fakeApi.holdRequest({ path: '/media', skipCount: 1 });
  await openProject();

  await pressButton('Download');

  expect(await screen.findByText('Downloading photo 2 of 2')).toBeOnTheScreen();
  secondPhoto.release();
  await findButton('Build');
});

test('Cancel ends a download that is waiting for the server', async () => {
  await openProject();
  await findButton('Download');
  fakeApi.holdRequest({});
  await pressButton('Download');

  await pressButton('Cancel');

  expect(await screen.findByText('Download cancelled. Nothing was saved.')).toBeOnTheScreen();
});

test('a download that fails halfway says that nothing was saved', async () => {
  fakeApi.failRequest({ path: '/media', skipCount: 1 });
  await openProject();

  await pressButton('Download');

  expect(await screen.findByText(/so nothing was saved/)).toBeOnTheScreen();
});

test('a project downloaded before says so', async () => {
  await downloadProject(services, { cloudId });

  await openProject();

  expect(await screen.findByText(/^You downloaded this on/)).toBeOnTheScreen();
});

test('the copy of a downloaded project opens offline', async () => {
  await downloadProject(services, { cloudId });
  await openLibrary();
  await act(() => services.networkStatus.setOnline(false));
  await pressButton(/^Binary clock/);

  await pressButton('Open your copy');

  expect(await findButton('Build')).toBeOnTheScreen();
});

test('a project that was unshared meanwhile says so', async () => {
  await openLibrary();
  fakeApi.deleteRecord(cloudId);

  await pressButton(/^Binary clock/);

  expect(await screen.findByText('No longer shared')).toBeOnTheScreen();
});

test('a project that was unshared meanwhile leaves the list', async () => {
  await openLibrary();
  fakeApi.deleteRecord(cloudId);
  await pressButton(/^Binary clock/);

  await pressButton('Go back');

  expect(await screen.findByText('Nothing shared yet')).toBeOnTheScreen();
});

test('a report reaches the server with its reason', async () => {
  await fillReport();

  await pressButton('Send report');

  await screen.findByText('Thanks. Your report was sent.');
  expect(fakeApi.listReports()).toEqual([
    { targetType: 'project', cloudId, reason: 'spam: Links to a shop' },
  ]);
});

test('a failed report keeps what was typed', async () => {
  await fillReport();
  fakeApi.setOutage(true);

  await pressButton('Send report');

  await screen.findByText(/^Can't reach the library/);
  expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue('Links to a shop');
});

test("hiding an author takes the author's projects out of the list", async () => {
  fakeApi.seedProject({ title: 'Drum machine' }, { installId: services.crypto.createUuid() });

  await hideAuthor();

  await findButton(/^Drum machine/);
  await waitFor(() => expect(screen.queryByText('Binary clock')).toBeNull());
});

test('a hidden author can be shown again in Settings', async () => {
  await hideAuthor();
  await openTab('Settings');
  await pressButton(/^Hidden authors/);

  await pressButton('Unhide the author of Binary clock');

  await pressButton('Back');
  await openTab('Library');
  expect(await findButton(/^Binary clock/)).toBeOnTheScreen();
});
