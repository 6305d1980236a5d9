import { chooseFile } from './actions';

/** From the Import screen's first step, picks a file with `content` and opens its preview. */
export async function previewCsv(page, content) {
  const file = { name: 'parts.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await chooseFile(page, page.getByRole('button', { name: 'Choose file' }), file);
  await page.getByRole('button', { name: /^Preview \d/ }).click();
}

/** From the empty Parts tab, imports `content` and stops on the summary. */
export async function importCsvFile(page, content) {
  await page.getByRole('button', { name: /Import CSV/ }).click();
  await previewCsv(page, content);
  await page.getByRole('button', { name: /^Import \d/ }).click();
  await page.getByRole('heading', { name: /imported, .* skipped/ }).waitFor();
}
