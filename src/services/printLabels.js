import { createLabelHtml, createSheetHtml } from '../domain/labelSheet';
import { createThrottledYield } from './yieldToEventLoop';

/**
 * Opens the system's print dialog with one label for each bin.
 *
 * @param {{ bins: { id, name }[], paper: object, skippedCount?: number, onProgress?: Function }} job
 *   `paper` is one of PAPERS. `onProgress` receives 0..1.
 */
export async function printLabels({ printer }, { bins, paper, skippedCount = 0, onProgress }) {
  const yieldAfterTimeSlice = createThrottledYield();
  const labels = [];
  for (const bin of bins) {
    labels.push(createLabelHtml(bin, paper));
    onProgress?.(labels.length / bins.length);
    await yieldAfterTimeSlice();
  }
  await printer.printHtml(createSheetHtml(labels, { paper, skippedCount }), paper.pageSize);
}
