import { defineConfig } from '@playwright/test';

import { E2E_PREVIEW_PORT } from './dev/ports';
import { getServerPort } from './dev/server/serverPort';
import { findChromiumPath, PHONE_CONTEXT_OPTIONS } from './e2e/support/chromium';

// With PREVIEW_URL set, the tests use a preview that is already running and export nothing.
const runningPreviewUrl = process.env.PREVIEW_URL;
const exportedPreviewUrl = `http://localhost:${E2E_PREVIEW_PORT}`;

const exportedPreviewServer = {
  name: 'preview',
  command: `expo export dev --platform web && expo serve dev/dist --port ${E2E_PREVIEW_PORT}`,
  url: exportedPreviewUrl,
  timeout: 600_000,
};

const previewUrl = runningPreviewUrl ?? exportedPreviewUrl;

const libraryServer = {
  name: 'server',
  command: `node --import tsx dev/scripts/e2eServer.js ${previewUrl}`,
  url: `http://127.0.0.1:${getServerPort(new URL(previewUrl).port)}/health`,
  // A preview started by `npm run dev` already has its server.
  reuseExistingServer: Boolean(runningPreviewUrl),
  gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  timeout: 120_000,
};

const { reducedMotion, ...contextOptions } = PHONE_CONTEXT_OPTIONS;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    ...contextOptions,
    contextOptions: { reducedMotion },
    baseURL: previewUrl,
    launchOptions: { executablePath: findChromiumPath() },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: runningPreviewUrl ? [libraryServer] : [libraryServer, exportedPreviewServer],
});
