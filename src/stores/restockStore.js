import { create } from 'zustand';

/** Lives outside the row that asked, which may be recycled or gone when the user returns. */
export const useRestockStore = create(() => ({ request: null }));

/** @param {object} purchase A Purchase; see domain/buying/shopping.js. */
export function showRestockSheet(purchase, { isAfterVisit = false } = {}) {
  useRestockStore.setState({ request: { purchase, isAfterVisit } });
}

export function hideRestockSheet() {
  useRestockStore.setState({ request: null });
}
