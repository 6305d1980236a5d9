import { createLabelHtml, createSheetHtml } from '../domain/labels/labelSheet';
import { createThrottledYield } from './yieldToEventLoop';

/**
 * Opens the system's print dialog with one label for each bin.
 *
 * @param {object} job
 * @param {{ id: string, name: string }[]} job.bins
 * @param {object} job.paper One of PAPERS.
 * @param {number} [job.skippedCount] Positions to leave blank on the first page.
 * @param {(progress: number) => void} [job.onProgress] Receives 0..1.
 * @param {AbortSignal} [job.signal] Ends the job without a dialog.
 */
export async function printLabels({ printer }, job) {
  const { bins, paper, skippedCount = 0, onProgress, signal } = job;
  const yieldAfterTimeSlice = createThrottledYield();
  const labels = [];
  for (const bin of bins) {
    labels.push(createLabelHtml(bin, paper));
    onProgress?.(labels.length / bins.length);
    await yieldAfterTimeSlice();
    if (signal?.aborted) return;
  }
  await printer.printHtml(createSheetHtml(labels, { paper, skippedCount }), paper.pageSize);
}
