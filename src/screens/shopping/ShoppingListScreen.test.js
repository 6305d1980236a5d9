import { act, screen, waitFor } from '@testing-library/react-native';

import { createPart, getStockByBinName, openTestServices } from '../../../dev/testing/inventory';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  openTab,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '../../../dev/testing/screenActions';
import { saveProject } from '../../database/projects/projectRepository';

const TIMER = { brand: 'TI', partNumber: 'NE555P', description: 'Timer', stock: { B2: 5 } };

let services;
let database;

beforeEach(async () => {
  services = await openTestServices();
  ({ database } = services);
});

async function openProjectsTab() {
  await renderApp({ services });
  await openTab('Projects');
}

async function openShoppingList() {
  await openProjectsTab();
  await pressButton(/Shopping list/);
}

/** Two projects that each need 4 of the 5 timers. Returns the part's id. */
async function createCompetingProjects() {
  const partId = await createPart(database, TIMER);
  await saveProject(database, { title: 'Synth', lines: [{ partId, requiredQty: 4 }] });
  await saveProject(database, { title: 'Alarm', lines: [{ partId, requiredQty: 4 }] });
  return partId;
}

test('two ready projects still have something to buy together', async () => {
  await createCompetingProjects();

  await openProjectsTab();

  expect(await screen.findByText('1 to buy')).toBeOnTheScreen();
  expect(await screen.findAllByText('Ready')).toHaveLength(2);
});

test('a part that runs low can be reached with no project', async () => {
  await createPart(database, { ...TIMER, minimumQuantity: 20 });

  await openShoppingList();

  expect(await screen.findByText('15 × NE555P')).toBeOnTheScreen();
  expect(screen.getByText('5 left, keep 20')).toBeOnTheScreen();
});

test('leaving a project off the list empties it', async () => {
  await createCompetingProjects();
  await openShoppingList();
  await pressButton(/Projects to shop for/);

  await pressCheckbox(/Synth/);
  await pressButton('Done');

  expect(await screen.findByRole('heading', { name: 'Nothing to buy' })).toBeOnTheScreen();
});

test('a line that is bought and counted in leaves the list', async () => {
  await createCompetingProjects();
  await openShoppingList();
  await pressButton('Find at retailer: NE555P');
  await act(() => services.browser.returnToApp());

  await pressButton('Add 3');

  expect(await screen.findByRole('heading', { name: 'Nothing to buy' })).toBeOnTheScreen();
});

test('Undo brings a free-text line back after its row has gone', async () => {
  await saveProject(database, { title: 'Synth', lines: [{ description: 'Knob', requiredQty: 2 }] });
  await openShoppingList();
  await pressButton(/2 × Knob/);
  await pressButton('Add 2');
  await screen.findByRole('heading', { name: 'Nothing to buy' });

  await pressButton('Undo');

  expect(await screen.findByText('2 × Knob')).toBeOnTheScreen();
});

test('a confirmed possible match takes the stock into its usual bin', async () => {
  const partId = await createPart(database, TIMER);
  await saveProject(database, {
    title: 'Synth',
    lines: [{ partNumber: 'NE555P', requiredQty: 2 }],
  });
  await openShoppingList();
  await pressButton(/2 × NE555P/);

  await pressRadio(/TI NE555P/);
  await pressButton('Add 2');

  await screen.findByText('Added 2 to B2');
  expect(await getStockByBinName(database, partId)).toEqual({ B2: 7 });
});

test('the list is shared as text', async () => {
  await createCompetingProjects();
  await createPart(database, { description: 'M3 nut', minimumQuantity: 1_000 });
  await openShoppingList();

  await pressButton('Share the list');

  await waitFor(() =>
    expect(services.shareSheet.sharedTexts).toEqual([
      'Shopping list\n\nFor projects\n3 × TI NE555P (Timer)\n\nRunning low\n1,000 × M3 nut',
    ]),
  );
});
