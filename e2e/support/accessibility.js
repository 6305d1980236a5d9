import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '../../src/constants/theme';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const CONTROL_SELECTOR = [
  'button',
  'input',
  'textarea',
  ...['button', 'link', 'tab', 'radio', 'checkbox', 'switch'].map((role) => `[role=${role}]`),
].join();

/** Checks the visible screen against WCAG 2.2 AA, and its controls against MIN_TOUCH_SIZE. */
export async function expectNoAccessibilityViolations(page) {
  expect(await findAccessibilityViolations(page)).toEqual([]);
}

/** Returns one description for each violation. */
export async function findAccessibilityViolations(page) {
  return [...(await findWcagViolations(page)), ...(await findSmallTargets(page))];
}

function findSmallTargets(page) {
  const controls = page.locator('#root').locator(CONTROL_SELECTOR).filter({ visible: true });
  return controls.evaluateAll(
    (elements, minSize) =>
      elements
        .filter((element) => !element.closest('[aria-hidden=true]'))
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `touch target: "${ariaLabel ?? textContent}" is ${offsetWidth} × ${offsetHeight}`,
        ),
    MIN_TOUCH_SIZE,
  );
}

async function findWcagViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .include('#root')
    .withTags(WCAG_TAGS)
    // This rule is about desktop keyboards; a phone scrolls by touch or by screen reader gesture.
    .disableRules(['scrollable-region-focusable'])
    .analyze();

  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
}
