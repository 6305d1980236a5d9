import { getButton, openTab } from './inventory';

export async function showSegment(page, name) {
  await page.getByRole('radio', { name }).click();
}

/** Opens the form of a new project and types its title. */
export async function startProject(page, title) {
  await openTab(page, 'Projects');
  await getButton(page, 'New project').click();
  await page.getByLabel('Title').fill(title);
}

/** In the form's Parts segment, adds a part of the inventory. */
export async function addLinkedLine(page, { partNumber, quantity }) {
  await getButton(page, /^(Pick from your parts|Add part$)/).click();
  await getButton(page, new RegExp(`^${partNumber},`)).click();
  await page.getByLabel('Quantity needed', { exact: true }).fill(String(quantity));
  await getButton(page, 'Add').click();
}

/** In the form's Parts segment, adds a free-text line. */
export async function addFreeTextLine(page, description) {
  await getButton(page, /^(Pick from your parts|Add part$)/).click();
  await page.getByRole('dialog').getByRole('searchbox').fill(description);
  await getButton(page, /as free text/).click();
  await getButton(page, 'Add').click();
}

/** In the form's Steps segment, appends a step. */
export async function addStep(page, text) {
  await getButton(page, 'Add step').click();
  await page.getByLabel('What to do').fill(text);
  await getButton(page, 'Done').click();
}
