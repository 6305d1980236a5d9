import {
  createBackupBytes,
  dumpInstall,
  openSeededInstall,
  restoreBytes,
} from '../../../dev/testing/backup';
import { startServices } from '../startServices';
import { applyPendingPreferences } from './restoreBackup';

const WRITE_METHODS = [
  ['connection', 'runAsync'],
  ['connection', 'execAsync'],
  ['fileStore', 'writeBytes'],
  ['fileStore', 'deleteFile'],
  ['preferenceStore', 'save'],
];

/**
 * Restores `bytes` over another workshop while write number `writeNumber` fails, then restarts the
 * app. With `isKilled` every later write fails too, since a killed app cleans nothing up. A failed
 * file write leaves half of the file. Returns null when the restore has fewer writes.
 */
async function restoreWithFault(bytes, { writeNumber, isKilled }) {
  const { services } = await openSeededInstall('B');
  const connection = await services.sqlite.open();
  const preferenceStore = {
    preferences: { appearance: 'light' },
    async save({ appearance }) {
      preferenceStore.preferences = { appearance };
    },
  };
  const savePreferences = (preferences) => preferenceStore.save(preferences);
  const dumpState = async () => ({
    ...(await dumpInstall(services)),
    ...preferenceStore.preferences,
  });
  const initialState = await dumpState();

  let writeCount = 0;
  const targets = { connection, fileStore: services.fileStore, preferenceStore };
  const spies = WRITE_METHODS.map(([targetName, methodName]) => {
    const write = targets[targetName][methodName];
    return jest.spyOn(targets[targetName], methodName).mockImplementation(async (...args) => {
      writeCount += 1;
      const fails = isKilled ? writeCount >= writeNumber : writeCount === writeNumber;
      if (!fails) return write(...args);
      if (methodName === 'writeBytes') await write(args[0], args[1].slice(0, args[1].length / 2));
      throw new Error('database or disk is full');
    });
  });
  const [{ status }] = await Promise.allSettled([
    restoreBytes(services, bytes, { savePreferences }),
  ]);
  spies.forEach((spy) => spy.mockRestore());
  if (writeCount < writeNumber) return null;

  // SQLite rolls back the transaction that a killed app left open.
  if (isKilled) await connection.execAsync('ROLLBACK').catch(() => {});
  const stateBeforeRestart = await dumpState();
  const restartedServices = await startServices(services);
  await restartedServices.photoCleanup;
  await applyPendingPreferences(restartedServices.database, savePreferences);
  return { status, initialState, stateBeforeRestart, stateAfterRestart: await dumpState() };
}

async function restoreWithEachFault({ isKilled }) {
  const { services } = await openSeededInstall('A');
  const bytes = await createBackupBytes(services, { preferences: { appearance: 'dark' } });
  const results = [];
  for (;;) {
    const result = await restoreWithFault(bytes, { writeNumber: results.length + 1, isKilled });
    if (!result) break;
    results.push(result);
  }
  return {
    restoredState: { ...(await dumpInstall(services)), appearance: 'dark' },
    rejected: results.filter((result) => result.status === 'rejected'),
    fulfilled: results.filter((result) => result.status === 'fulfilled'),
  };
}

test('a failure at any write before the commit is reported and leaves no trace', async () => {
  const { rejected } = await restoreWithEachFault({ isKilled: false });

  expect(rejected.length).toBeGreaterThan(30);
  for (const result of rejected) expect(result.stateBeforeRestart).toEqual(result.initialState);
});

test('an app killed at any write before the commit restarts as it was', async () => {
  const { rejected } = await restoreWithEachFault({ isKilled: true });

  expect(rejected.length).toBeGreaterThan(30);
  for (const result of rejected) expect(result.stateAfterRestart).toEqual(result.initialState);
});

test.each([
  ['a failure', false],
  ['an app killed', true],
])('%s at any write after the commit restarts fully restored', async (_, isKilled) => {
  const { fulfilled, restoredState } = await restoreWithEachFault({ isKilled });

  expect(fulfilled.length).toBeGreaterThan(2);
  for (const result of fulfilled) expect(result.stateAfterRestart).toEqual(restoredState);
});

test('canceling after the rows were replaced, before the commit, changes nothing', async () => {
  const bytes = await createBackupBytes((await openSeededInstall('A')).services);
  const { services } = await openSeededInstall('B');
  const expectedDump = await dumpInstall(services);
  const controller = new AbortController();
  const onProgress = (progress) => progress === 1 && controller.abort();

  await expect(
    restoreBytes(services, bytes, { signal: controller.signal, onProgress }),
  ).rejects.toMatchObject({ code: 'backup.canceled' });

  expect(await dumpInstall(services)).toEqual(expectedDump);
});
