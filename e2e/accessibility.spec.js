import { findAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';

test('the accessibility check reports a control under 44 points', async ({ page }) => {
  await page.setContent(
    '<div id="root"><button style="width: 60px; height: 43px">Save</button></div>',
  );

  expect(await findAccessibilityViolations(page)).toEqual(['touch target: "Save" is 60 × 43']);
});
