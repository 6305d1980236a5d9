import { act, screen } from '@testing-library/react-native';

import {
  createBackupBytes,
  dumpInstall,
  openSeededInstall,
  restoreBytes,
} from '../../../dev/testing/backup';
import { openTestServices } from '../../../dev/testing/inventory';
import { renderApp } from '../../../dev/testing/renderApp';
import { findButton, openTab, pressButton, pressRadio } from '../../../dev/testing/screenActions';
import { usePreferences } from '../../stores/preferencesStore';

let services;
let photoPath;

beforeEach(async () => {
  ({ services, photoPath } = await openSeededInstall('B'));
});

async function createOtherBackup(options) {
  return createBackupBytes((await openSeededInstall('A')).services, options);
}

async function openBackupScreen() {
  await openTab('Settings');
  await pressButton(/Back up and restore/);
}

async function pickFile(content) {
  services.documentPicker.setNextFile('backup.zip', content);
  await pressButton('Restore');
}

async function renderBackupScreen() {
  await renderApp({ services });
  await openBackupScreen();
}

/** Holds the backup at its first photo until the returned function is called. */
function pausePhotoReads({ fileStore }) {
  const { readBytes } = fileStore;
  let resumeReads;
  const pause = new Promise((resolve) => {
    resumeReads = resolve;
  });
  fileStore.readBytes = (path) => pause.then(() => readBytes(path));
  return () => act(async () => resumeReads());
}

test('Settings says when there is no backup', async () => {
  await renderApp({ services });

  await openTab('Settings');

  expect(await findButton('No backup yet')).toBeOnTheScreen();
});

test('a backup goes to the share sheet', async () => {
  await renderBackupScreen();

  await pressButton('Back up');

  await screen.findByText('Backup made');
  expect(services.shareSheet.sharedFiles).toHaveLength(1);
});

test("Settings shows the last backup's date", async () => {
  await renderBackupScreen();
  await pressButton('Back up');
  await screen.findByText('Backup made');

  await pressButton('Back');

  expect(await findButton(/^Last backup \w+ \d+$/)).toBeOnTheScreen();
});

test('a running backup shows its progress', async () => {
  await renderBackupScreen();
  pausePhotoReads(services);

  await pressButton('Back up');

  expect(await screen.findByRole('progressbar', { name: 'Backing up' })).toBeOnTheScreen();
});

test('the screen stays awake only while a backup runs', async () => {
  await renderBackupScreen();
  const resumeReads = pausePhotoReads(services);
  await pressButton('Back up');
  await screen.findByRole('progressbar');
  expect(services.system.wakeLockCount).toBe(1);

  await resumeReads();

  await screen.findByText('Backup made');
  expect(services.system.wakeLockCount).toBe(0);
});

test('a canceled backup shares nothing and records no date', async () => {
  await renderBackupScreen();
  const resumeReads = pausePhotoReads(services);
  await pressButton('Back up');

  await pressButton('Cancel');
  await resumeReads();

  expect(await screen.findByRole('heading', { name: 'No backup yet' })).toBeOnTheScreen();
  expect(screen.queryByText('No backup was made')).not.toBeOnTheScreen();
  expect(services.shareSheet.sharedFiles).toEqual([]);
});

test('leaving during a backup asks first', async () => {
  await renderBackupScreen();
  pausePhotoReads(services);
  await pressButton('Back up');
  await screen.findByRole('progressbar');

  await pressButton('Back');

  expect(await screen.findByText("Stop before it's finished?")).toBeOnTheScreen();
});

test('a backup on a full disk names the cause', async () => {
  await renderBackupScreen();
  services.fileStore.setDiskFull(true);

  await pressButton('Back up');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'No backup yet' })).toBeOnTheScreen();
});

test('a backup says how many photos were missing', async () => {
  await services.fileStore.deleteFile(photoPath);
  await renderBackupScreen();

  await pressButton('Back up');

  expect(await screen.findByText(/^1 photo is no longer on this phone/)).toBeOnTheScreen();
});

test('a file that is not a backup is refused with the reason', async () => {
  await renderBackupScreen();

  await pickFile('MPN,Qty');

  expect(await screen.findByText(/isn't a Tinkertray backup/)).toBeOnTheScreen();
});

test('the review compares the phone with the backup and warns of the loss', async () => {
  await renderBackupScreen();

  await pickFile(await createBackupBytes(await openTestServices()));

  expect(await screen.findByLabelText('Parts: 2 now, 0 in the backup')).toBeOnTheScreen();
  expect(screen.getByText('This replaces everything in Tinkertray')).toBeOnTheScreen();
});

test('canceling the review changes nothing', async () => {
  await renderBackupScreen();
  const expectedDump = await dumpInstall(services);
  await pickFile(await createOtherBackup());
  await findButton('Replace all');

  await pressButton('Cancel');

  expect(await findButton('Back up')).toBeOnTheScreen();
  expect(await dumpInstall(services)).toEqual(expectedDump);
});

test('backing up first returns to the review', async () => {
  await renderBackupScreen();
  await pickFile(await createOtherBackup());

  await pressButton('Back up this phone first');

  expect(await screen.findByText('Backup made')).toBeOnTheScreen();
  expect(await findButton('Replace all')).toBeOnTheScreen();
});

test('after a restore the parts list shows the restored parts only, unfiltered', async () => {
  await renderApp({ services });
  await pressRadio(/B timers/);
  await openBackupScreen();
  await pickFile(await createOtherBackup());

  await pressButton('Replace all');

  expect(await findButton(/A-R1/)).toBeOnTheScreen();
  expect(screen.queryByText('B-555', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test("a restore applies the backup's preferences", async () => {
  services = await openTestServices();
  await renderBackupScreen();
  await pickFile(await createOtherBackup({ preferences: { appearance: 'dark' } }));
  await screen.findByLabelText('Parts: 0 now, 2 in the backup');

  await pressButton('Restore');
  await screen.findByText('Your backup is restored');

  expect(usePreferences.getState().appearance).toBe('dark');
});

test('a restore that fails says so and can be tried again', async () => {
  await renderBackupScreen();
  await pickFile(await createOtherBackup());
  await findButton('Replace all');
  services.sqlite.failAtWrite(5);

  await pressButton('Replace all');
  await screen.findByText('Not restored. Nothing was changed.');
  await pressButton('Replace all');

  expect(await findButton(/A-555/)).toBeOnTheScreen();
});

test('preferences that a restore could not store are applied at the next start', async () => {
  services = await openTestServices();
  await restoreBytes(services, await createOtherBackup({ preferences: { appearance: 'dark' } }), {
    savePreferences: () => Promise.reject(new Error('disk is full')),
  });

  await renderApp({ services });

  expect(usePreferences.getState().appearance).toBe('dark');
});
