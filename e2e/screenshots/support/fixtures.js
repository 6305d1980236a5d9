import { rm } from 'node:fs/promises';
import path from 'node:path';

import { findAccessibilityViolations } from '../../support/accessibility';
import { expect, test as journeyTest } from '../../support/fixtures';
import { DISPLAYS, setDisplay } from './display';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');
/** Both themes and both sizes, in the fewest runs of the slow accessibility check. */
const CHECKED_DISPLAY_NAMES = ['320-dark', '390-light'];

export const test = journeyTest.extend({
  /**
   * `capture(stateName)` saves the current state on each of DISPLAYS, as
   * screenshots/<test title>/<number>-<stateName>.<display>.png, and checks its accessibility.
   */
  capture: async ({ page }, runTest, { title }) => {
    const directory = path.join(OUTPUT_DIRECTORY, title.replaceAll(' ', '-'));
    await rm(directory, { recursive: true, force: true });
    const violations = [];
    let stateCount = 0;

    await runTest(async (stateName) => {
      stateCount += 1;
      const baseName = `${String(stateCount).padStart(2, '0')}-${stateName}`;
      await page.evaluate(() => document.activeElement.blur());
      for (const [displayName, display] of Object.entries(DISPLAYS)) {
        await setDisplay(page, display);
        await page.screenshot({ path: path.join(directory, `${baseName}.${displayName}.png`) });
        if (!CHECKED_DISPLAY_NAMES.includes(displayName)) continue;
        const descriptions = await findAccessibilityViolations(page);
        violations.push(...descriptions.map((text) => `${baseName}.${displayName}: ${text}`));
      }
    });

    expect(violations).toEqual([]);
  },
});
