/** Lets the UI render and handle touches between two batches of long work. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

const TIME_SLICE_MS = 25;

/**
 * Returns a `yieldToEventLoop` that does nothing until a time slice has passed. Batches can then
 * be small enough for a slow phone without a fast one waiting for a timer after each.
 */
export function createThrottledYield() {
  let sliceStartTime = Date.now();
  return async function yieldAfterTimeSlice() {
    if (Date.now() - sliceStartTime < TIME_SLICE_MS) return;
    await yieldToEventLoop();
    sliceStartTime = Date.now();
  };
}
