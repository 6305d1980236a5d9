import { setPreferences, usePreferences } from './preferencesStore';

function listOtherAuthors(ownerId) {
  return usePreferences.getState().hiddenAuthors.filter((author) => author.ownerId !== ownerId);
}

/** Authors have no names, so `recordTitle`, one of their posts, identifies them in Settings. */
export function hideAuthor({ ownerId, recordTitle }) {
  const author = { ownerId, recordTitle, hiddenAt: Date.now() };
  setPreferences({ hiddenAuthors: [author, ...listOtherAuthors(ownerId)] });
}

export function unhideAuthor(ownerId) {
  setPreferences({ hiddenAuthors: listOtherAuthors(ownerId) });
}
