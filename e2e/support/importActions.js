import { chooseFile } from './actions';
import { getButton } from './inventory';

/** On the Import screen's first step, picks a file with `content`. */
export async function chooseCsv(page, content) {
  const file = { name: 'parts.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await chooseFile(page, getButton(page, 'Choose file'), file);
}

/** Like `chooseCsv`, and opens the file's preview. */
export async function previewCsv(page, content) {
  await chooseCsv(page, content);
  await getButton(page, /^Preview \d/).click();
}

/** From the empty Parts tab, imports `content` and stops on the summary. */
export async function importCsvFile(page, content) {
  await getButton(page, /Import CSV/).click();
  await previewCsv(page, content);
  await getButton(page, /^Import \d/).click();
  await page.getByRole('heading', { name: /imported, .* skipped/ }).waitFor();
}
