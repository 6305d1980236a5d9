import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createFakeLocale } from '../../../dev/testing/fakeLocale';
import { openTestServices } from '../../../dev/testing/inventory';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  findButton,
  openTab,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '../../../dev/testing/screenActions';
import { ensureBins } from '../../database/inventory/binRepository';

let services;

async function openBins({ names = ['A1', 'A2', 'B1'], languageTag = 'en-GB' } = {}) {
  services = await openTestServices({ locale: createFakeLocale(languageTag) });
  await ensureBins(services.database, names);
  await renderApp({ services });
  await openTab('Settings');
  await pressButton(/^Bins/);
}

async function openLabels(options) {
  await openBins(options);
  await pressButton('Print labels');
}

async function printSheet() {
  await pressButton(/^Print \d+ label/);
  await waitFor(() => expect(services.printer.printJobs).toHaveLength(1));
  const [{ html, width }] = services.printer.printJobs;
  return { width, names: [...html.matchAll(/>([^<]+)<\/p>/g)].map((match) => match[1]) };
}

test('every bin is chosen at first', async () => {
  await openLabels();

  expect((await printSheet()).names).toEqual(['A1', 'A2', 'B1']);
});

test('the chosen bins are printed in the order of their names', async () => {
  await openLabels();
  await pressButton('Select none');

  await pressCheckbox(/^B1/);
  await pressCheckbox(/^A1/);

  expect((await printSheet()).names).toEqual(['A1', 'B1']);
});

test('Select all takes only the bins that a search found', async () => {
  await openLabels();
  await pressButton('Select none');
  await userEvent.type(await screen.findByLabelText('Search bins'), 'a');
  await waitFor(() => expect(screen.getAllByRole('checkbox')).toHaveLength(2));

  await pressButton('Select all');

  expect((await printSheet()).names).toEqual(['A1', 'A2']);
});

test("a bin's menu starts with that bin's label", async () => {
  await openBins();

  await pressButton('More for A2');
  await pressButton('Print label');

  expect((await printSheet()).names).toEqual(['A2']);
});

test('nothing can be printed while no bin is chosen', async () => {
  await openLabels();

  await pressButton('Select none');

  expect(await findButton('Choose bins to print')).toBeDisabled();
});

test.each([
  ['en-US', 'Letter'],
  ['en-GB', 'A4'],
])('a phone set to %s starts with %s', async (languageTag, name) => {
  await openLabels({ languageTag });

  expect(await screen.findByRole('radio', { name })).toBeChecked();
});

test('the chosen paper is the one printed on', async () => {
  await openLabels();

  await pressRadio('Letter');

  expect((await printSheet()).width).toBe(612);
});

test('a failed print is reported', async () => {
  await openLabels();
  services.printer.printHtml = () => Promise.reject(new Error('printing failed'));

  await pressButton('Print 3 labels');

  expect(await screen.findByText(/That didn't work/)).toBeOnTheScreen();
});

test('without bins the screen says to add one', async () => {
  await openLabels({ names: [] });

  expect(await screen.findByText('No bins to label yet')).toBeOnTheScreen();
});
