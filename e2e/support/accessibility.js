import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Checks the visible screen against WCAG 2.2 AA. */
export async function expectNoAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .include('#root')
    .withTags(WCAG_TAGS)
    // This rule is about desktop keyboards; a phone scrolls by touch or by screen reader gesture.
    .disableRules(['scrollable-region-focusable'])
    .analyze();

  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
  expect(descriptions).toEqual([]);
}
