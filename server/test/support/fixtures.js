import { test as baseTest } from 'vitest';
import { loadConfig } from '../../src/config.js';
import { createLogger } from '../../src/logger.js';
import { startServer } from '../../src/server.js';
import { createClient } from './client.js';
import { createTemporaryStorage } from './temporaryStorage.js';

const EMPTY_TABLES =
  'truncate projects, parts, photos, photo_references, reports, banned_owners, rate_limits';

/** Each test starts with empty tables and no photo files. */
export const test = baseTest.extend({
  fileStorage: [
    async ({}, use) => {
      const storage = await createTemporaryStorage();
      await use(storage);
      await storage.destroy();
    },
    { scope: 'file' },
  ],

  storage: async ({ fileStorage }, use) => {
    await use(fileStorage);
    await fileStorage.runQuery(EMPTY_TABLES);
    await fileStorage.deleteMediaFiles();
  },

  /** Starts an instance on the test's storage, with extra environment variables. */
  startInstance: async ({ storage }, use) => {
    const instances = [];
    await use(async (variables) => {
      const logLines = [];
      const logger = createLogger('debug', { write: (line) => logLines.push(line) });
      const config = loadConfig({ ...storage.variables, PORT: '0', ...variables });
      const instance = await startServer(config, logger);
      instances.push(instance);
      return { url: `http://127.0.0.1:${instance.port}`, services: instance.services, logLines };
    });
    await Promise.all(instances.map((instance) => instance.stop()));
  },

  server: async ({ startInstance }, use) => use(await startInstance()),
  owner: ({ server }, use) => use(createClient(server.url)),
  otherInstall: ({ server }, use) => use(createClient(server.url)),
});
