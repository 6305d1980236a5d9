// `npm run screenshots` captures every flow into screenshots/; `-- parts` captures one.
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import journeyConfig from '../../playwright.config';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export default defineConfig({
  ...journeyConfig,
  testDir: '.',
  testMatch: '*.flow.js',
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  globalSetup: './support/seedLibrary.js',
  // The flows share one library, and what one publishes would show in another's pictures.
  workers: 1,
  timeout: 600_000,
  webServer: journeyConfig.webServer.map((server) => ({ ...server, cwd: ROOT_DIRECTORY })),
});
