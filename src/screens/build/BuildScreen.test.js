import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createPart, getStockByBinName, openTestServices } from '../../../dev/testing/inventory';
import { renderApp } from '../../../dev/testing/renderApp';
import { findButton, openTab, pressButton } from '../../../dev/testing/screenActions';
import { saveProject } from '../../database/projects/projectRepository';

let services;
let partId;

const findPick = (name) => screen.findByRole('checkbox', { name });
const getStock = () => getStockByBinName(services.database, partId);

/** Opens Build for a project that needs `requiredQty` of a part with 5 in A1 and 3 in B2. */
async function startBuild({ requiredQty = 3, steps = [] } = {}) {
  services = await openTestServices();
  partId = await createPart(services.database, { stock: { A1: 5, B2: 3 } });
  await saveProject(services.database, { title: 'Lamp', steps, lines: [{ partId, requiredQty }] });
  await renderApp({ services });
  await openTab('Projects');
  await pressButton(/Lamp/);
  await pressButton('Build');
  await screen.findByText('How many to build', { includeHiddenElements: true });
}

async function finishBuild(confirmLabel = 'Take parts') {
  await pressButton('Finish build');
  await pressButton(confirmLabel);
  await screen.findByText(/^Built on/);
}

test('the screen says how many can be built', async () => {
  await startBuild();

  expect(screen.getByText('Enough for 2')).toBeOnTheScreen();
});

test('building two draws on two bins', async () => {
  await startBuild();

  await pressButton('Increase How many to build');

  expect(await findPick('5 × R-100 from A1')).toBeOnTheScreen();
  expect(await findPick('1 × R-100 from B2')).toBeOnTheScreen();
});

test('a pick whose quantity changes is no longer checked', async () => {
  await startBuild();
  await userEvent.press(await findPick('3 × R-100 from A1'));

  await pressButton('Increase How many to build');

  expect(await findPick('5 × R-100 from A1')).not.toBeChecked();
});

test('the steps are shown one by one, and the last one finishes the build', async () => {
  await startBuild({ steps: [{ text: 'Solder' }, { text: 'Glue' }] });

  await pressButton('Go to steps');
  await pressButton('Next');

  expect(screen.getByText('Glue')).toBeOnTheScreen();
  expect(await findButton('Finish build')).toBeOnTheScreen();
});

test('the screen stays awake only until the build is left', async () => {
  await startBuild();
  expect(services.system.wakeLockCount).toBe(1);

  await pressButton('Close');

  await findButton('Build');
  expect(services.system.wakeLockCount).toBe(0);
});

test('leaving with a checked pick asks first', async () => {
  await startBuild();
  await userEvent.press(await findPick('3 × R-100 from A1'));

  await pressButton('Close');

  expect(await screen.findByText('Leave this build?')).toBeOnTheScreen();
});

test('a double tap takes the parts once', async () => {
  await startBuild({ requiredQty: 1 });
  await pressButton('Finish build');
  const confirmButton = await findButton('Take parts');

  fireEvent.press(confirmButton);
  fireEvent.press(confirmButton);

  await screen.findByText(/^Built on/);
  expect(await getStock()).toEqual({ A1: 4, B2: 3 });
});

test('a shortfall is named', async () => {
  await startBuild({ requiredQty: 10 });

  expect(screen.getByText('2 × R-100')).toBeOnTheScreen();
});

test('with a shortfall, the build takes what there is', async () => {
  await startBuild({ requiredQty: 10 });

  await finishBuild('Take what there is');

  expect(await getStock()).toEqual({ A1: 0, B2: 0 });
});

test('a failed build is shown, and can be tried again', async () => {
  await startBuild();
  await pressButton('Finish build');
  services.sqlite.failAtWrite(3);
  await pressButton('Take parts');
  await screen.findByText(/storage is full/);

  await pressButton('Take parts');

  await screen.findByText(/^Built on/);
  expect(await getStock()).toEqual({ A1: 2, B2: 3 });
});

test('a build is undone from the snackbar', async () => {
  await startBuild();
  await finishBuild();

  await pressButton('Undo');

  await screen.findByText('Undone');
  expect(await getStock()).toEqual({ A1: 5, B2: 3 });
});

test('a build is undone later from the project', async () => {
  await startBuild();
  await finishBuild();

  await pressButton('Undo build');
  await screen.findByText('3 pieces go back into the bins they came from.');
  await pressButton('Undo build');

  await screen.findByText('Undone');
  expect(await getStock()).toEqual({ A1: 5, B2: 3 });
});
