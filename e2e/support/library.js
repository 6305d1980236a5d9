import { chooseFile } from './actions';
import { getButton, openTab } from './inventory';
import { addLinkedLine, showSegment, startProject } from './projects';

/** Journeys run in parallel against one server, so each publishes under a name of its own. */
export function createUniqueName(prefix) {
  return `${prefix} ${crypto.randomUUID().slice(0, 8)}`;
}

/** A 640 × 480 PNG of one colour, for `chooseFile`. */
export async function createPhotoFile(page, color) {
  const dataUrl = await page.evaluate((fillStyle) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
    Object.assign(canvas.getContext('2d'), { fillStyle }).fillRect(0, 0, 640, 480);
    return canvas.toDataURL();
  }, color);
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  return { name: `${color}.png`, mimeType: 'image/png', buffer };
}

/** Saves a project with two photos, and stays on its detail screen. */
export async function addProjectWithPhotos(page, { title, lines = [] }) {
  await startProject(page, title);
  const photos = [await createPhotoFile(page, 'teal'), await createPhotoFile(page, 'orange')];
  await chooseFile(page, getButton(page, 'Library'), photos);
  await getButton(page, 'Photo 2 of 2').waitFor();
  await showSegment(page, /^Parts/);
  for (const line of lines) await addLinkedLine(page, line);
  await getButton(page, 'Save').click();
}

export function getSheetButton(page, name) {
  return getButton(page.getByRole('dialog'), name);
}

/** On Project Detail, starts the install's first share. */
export async function startFirstShare(page) {
  await getButton(page, 'Share').click();
  await getButton(page, 'I accept').click();
  await getSheetButton(page, 'Share').click();
}

/** Searches the Library tab, and returns the locator of the project's card. */
export async function searchLibrary(page, title) {
  await openTab(page, 'Library');
  await page.getByRole('searchbox', { name: 'Search projects or parts' }).fill(title);
  return getButton(page, new RegExp(`^${title},`));
}
