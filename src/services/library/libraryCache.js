import { zProjectPage } from '../../api/generated/schemas';

const CACHE_KEY = 'libraryFirstPage';

/** @returns {Promise<{ items: object[], savedAt: number } | null>} Null if absent or unreadable. */
export async function loadCachedPage({ keyValueStorage }) {
  try {
    const { page, savedAt } = JSON.parse(await keyValueStorage.getItem(CACHE_KEY));
    return { items: zProjectPage.parse(page).items, savedAt };
  } catch {
    return null;
  }
}

/** Never rejects: a full disk must not fail the request whose page this is. */
export async function saveCachedPage({ keyValueStorage }, page) {
  const json = JSON.stringify({ page, savedAt: Date.now() });
  await keyValueStorage.setItem(CACHE_KEY, json).catch(() => {});
}
