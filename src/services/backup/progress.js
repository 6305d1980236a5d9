import { DomainError } from '../../domain/DomainError';
import { createThrottledYield } from '../yieldToEventLoop';

/** A photo file takes about as long as this many rows. */
const ROWS_PER_PHOTO_FILE = 100;

/**
 * @typedef {object} TaskOptions
 * @property {(progress: number) => void} [onProgress] Receives 0..1, in whole percents.
 * @property {AbortSignal} [signal] Aborting rejects the task with the code `backup.canceled`.
 */

/** @param {TaskOptions} options */
export function createProgressTracker({ onProgress, signal }) {
  const yieldAfterTimeSlice = createThrottledYield();
  let totalWork = 0;
  let completedWork = 0;
  let reportedPercent = 0;

  async function yieldControl() {
    await yieldAfterTimeSlice();
    if (signal?.aborted) throw new DomainError('backup.canceled', 'signal was aborted');
  }

  function addCompletedWork(work) {
    completedWork += work;
    const percent = Math.min(100, Math.floor((completedWork / totalWork) * 100));
    if (percent > reportedPercent) {
      reportedPercent = percent;
      onProgress?.(percent / 100);
    }
    return yieldControl();
  }

  return {
    yieldControl,
    setTotal({ rowCount, photoFileCount }) {
      totalWork = rowCount + photoFileCount * ROWS_PER_PHOTO_FILE;
    },
    completeRows: (rowCount) => addCompletedWork(rowCount),
    completePhotoFile: () => addCompletedWork(ROWS_PER_PHOTO_FILE),
  };
}
