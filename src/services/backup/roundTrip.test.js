import fc from 'fast-check';

import { createBackupBytes, dumpInstall, restoreBytes } from '../../../dev/testing/backup';
import { openTestServices } from '../../../dev/testing/inventory';
import { applyOperations, operationSequence } from '../../../dev/testing/operationSequences';

async function openInstall(operations) {
  const services = await openTestServices();
  await applyOperations(services, operations);
  return services;
}

test('a backup restored over any other install gives identical rows and photos', async () => {
  await fc.assert(
    fc.asyncProperty(operationSequence, operationSequence, async (operations, otherOperations) => {
      const source = await openInstall(operations);
      const target = await openInstall(otherOperations);

      await restoreBytes(target, await createBackupBytes(source));

      expect(await dumpInstall(target)).toEqual(await dumpInstall(source));
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('a backup restored after any later changes gives the rows and photos from before', async () => {
  await fc.assert(
    fc.asyncProperty(operationSequence, operationSequence, async (operations, laterOperations) => {
      const services = await openInstall(operations);
      const expectedDump = await dumpInstall(services);
      const bytes = await createBackupBytes(services);
      await applyOperations(services, laterOperations);

      await restoreBytes(services, bytes);

      expect(await dumpInstall(services)).toEqual(expectedDump);
    }),
    { seed: 1, numRuns: 60 },
  );
});
