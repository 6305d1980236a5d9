/** A code that the camera has not reported for this long has left the view. */
const VIEW_TIMEOUT_MS = 2_000;

/** Tells a code that enters the view from one that the camera reports again with each frame. */
export function createCodeTracker() {
  const lastSeenTimes = new Map();
  return {
    isInView: (payload, now) => now - (lastSeenTimes.get(payload) ?? -Infinity) < VIEW_TIMEOUT_MS,
    markSeen: (payload, now) => lastSeenTimes.set(payload, now),
    clearCode: (payload) => lastSeenTimes.delete(payload),
  };
}
