export function getButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

export function getSheetButton(page, name) {
  return getButton(page.getByRole('dialog'), name);
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

/** Chooses a bin in the open bin picker, creating it if need be. */
export async function pickBin(page, name) {
  const picker = page.getByRole('dialog').last();
  await picker.getByRole('searchbox').fill(name);
  await picker
    .getByRole('button', { name: new RegExp(`^(New bin “${name}”|${name} \\d)`) })
    .click();
}

/** From the Parts tab, adds a part through the form and returns to the list. */
export async function addPart(page, { partNumber, brand = '', description = '', stock = {} }) {
  await getButton(page, /^(Manual|Add a part)/).click();
  if (await page.getByRole('dialog').isVisible()) await getButton(page, /^Manual/).click();
  await page.getByLabel('Part number').fill(partNumber);
  await page.getByLabel('Brand').fill(brand);
  await page.getByLabel('Description').fill(description);
  for (const [bin, quantity] of Object.entries(stock)) {
    await getButton(page, 'Add a bin').click();
    await pickBin(page, bin);
    await page.getByLabel(`Quantity in ${bin}`, { exact: true }).fill(String(quantity));
  }
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
}

export async function openBins(page) {
  await openTab(page, 'Settings');
  await getButton(page, /^Bins/).click();
}

export async function openScanner(page) {
  await getButton(page, 'Scan a bag or a bin').click();
}
