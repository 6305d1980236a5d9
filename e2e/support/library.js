import { chooseFile } from './actions';
import { getButton, getSheetButton, openTab } from './inventory';
import { createPhotoFile } from './photos';
import { addLinkedLine, showSegment, startProject } from './projects';

/** Journeys run in parallel against one server, so each publishes under a name of its own. */
export function createUniqueName(prefix) {
  return `${prefix} ${crypto.randomUUID().slice(0, 8)}`;
}

/** Saves a project with two photos, and stays on its detail screen. */
export async function addProjectWithPhotos(page, { title, lines = [] }) {
  await startProject(page, title);
  const photos = [await createPhotoFile(page), await createPhotoFile(page, { color: 'orange' })];
  await chooseFile(page, getButton(page, 'Library'), photos);
  await getButton(page, 'Photo 2 of 2').waitFor();
  await showSegment(page, /^Parts/);
  for (const line of lines) await addLinkedLine(page, line);
  await getButton(page, 'Save').click();
}

/** On Project Detail, starts the install's first share. */
export async function startFirstShare(page) {
  await getButton(page, 'Share').click();
  await getButton(page, 'I accept').click();
  await getSheetButton(page, 'Share').click();
}

/** Waits for the results, since the previous ones stay on the screen, dimmed, until they arrive. */
export async function searchCloudList(page, searchboxName, searchText) {
  const isSearchResponse = (response) =>
    new URL(response.url()).searchParams.get('q') === searchText;
  await Promise.all([
    page.waitForResponse(isSearchResponse),
    page.getByRole('searchbox', { name: searchboxName }).fill(searchText),
  ]);
  await page
    .locator('[aria-busy="true"]')
    .filter({ visible: true })
    .first()
    .waitFor({ state: 'detached' });
}

/** Searches the Library tab, and returns the locator of the project's card. */
export async function searchLibrary(page, title) {
  await openTab(page, 'Library');
  await searchCloudList(page, 'Search projects or parts', title);
  return getButton(page, new RegExp(`^${title},`));
}
