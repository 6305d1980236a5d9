import { test as baseTest, expect } from '@playwright/test';

import { PHONE_CONTEXT_OPTIONS } from './chromium';

async function providePage(page, runTest) {
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
  await runTest(page);
  expect(pageErrors, 'uncaught errors in the page').toEqual([]);
}

/** Each page is a fresh install. An uncaught error in it fails the test. */
export const test = baseTest.extend({
  page: ({ page }, runTest) => providePage(page, runTest),

  /** A second phone, with its own storage and install id. */
  secondPage: async ({ browser, baseURL }, runTest) => {
    const context = await browser.newContext({ ...PHONE_CONTEXT_OPTIONS, baseURL });
    await providePage(await context.newPage(), runTest);
    await context.close();
  },
});

export { expect };
