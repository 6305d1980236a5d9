import { create } from 'zustand';

/** Open sheets and viewers, bottom first. Screen readers reach only the last. */
export const useOverlayStore = create(() => ({ overlayIds: [] }));

export function addOverlay(overlayId) {
  useOverlayStore.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
}

export function removeOverlay(overlayId) {
  useOverlayStore.setState(({ overlayIds }) => ({
    overlayIds: overlayIds.filter((id) => id !== overlayId),
  }));
}
