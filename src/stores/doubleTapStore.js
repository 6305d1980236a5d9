import { create } from 'zustand';

export const useDoubleTapStore = create(() => ({ requestCount: 0 }));

/** Makes the app ignore touches for as long as a double tap takes. */
export function blockDoubleTap() {
  useDoubleTapStore.setState(({ requestCount }) => ({ requestCount: requestCount + 1 }));
}
