import { createTestServices } from '../../dev/testing/createTestServices';
import { PAPERS } from '../domain/labels/labelLayout';
import { printLabels } from './printLabels';

const createBins = (length) =>
  Array.from({ length }, (_, index) => ({ id: `id-${index}`, name: `A${index}` }));

async function createPrintJob(job) {
  const services = createTestServices();
  await printLabels(services, { paper: PAPERS.a4, bins: createBins(1), ...job });
  return services.printer.printJobs[0];
}

function countLabelsByPage({ html }) {
  const pages = html.split('<section>').slice(1);
  return pages.map((page) => page.split('class="label"').length - 1);
}

test.each([
  ['a4', { width: 595, height: 842 }],
  ['letter', { width: 612, height: 792 }],
])('the printer receives the size of %s', async (paperName, expectedSize) => {
  expect(await createPrintJob({ paper: PAPERS[paperName] })).toMatchObject(expectedSize);
});

test.each([
  ['a4', [21, 21, 3]],
  ['letter', [30, 15]],
])('45 labels on %s fill pages of %j', async (paperName, expectedCounts) => {
  const job = await createPrintJob({ paper: PAPERS[paperName], bins: createBins(45) });

  expect(countLabelsByPage(job)).toEqual(expectedCounts);
});

test('skipped positions stay blank on the first page', async () => {
  const job = await createPrintJob({ bins: createBins(5), skippedCount: 19 });

  expect(countLabelsByPage(job)).toEqual([2, 3]);
});

test('markup in a name stays text', async () => {
  const { html } = await createPrintJob({ bins: [{ id: 'id', name: '<b>R&D</b>' }] });

  expect(html).toContain('>&lt;b&gt;R&amp;D&lt;/b&gt;</p>');
});

test('progress is reported after each label', async () => {
  const onProgress = jest.fn();

  await createPrintJob({ bins: createBins(2), onProgress });

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('an aborted job opens no print dialog', async () => {
  expect(await createPrintJob({ signal: AbortSignal.abort() })).toBeUndefined();
});
