import { screen } from '@testing-library/react-native';

import { createPart, openTestServices } from '../../../dev/testing/inventory';
import { renderApp } from '../../../dev/testing/renderApp';
import { findButton, openTab, pressButton, pressRadio } from '../../../dev/testing/screenActions';
import { saveProject } from '../../database/projects/projectRepository';

let services;
let partId;

async function openProject(fields) {
  await saveProject(services.database, { title: 'Synth', ...fields });
  await renderApp({ services });
  await openTab('Projects');
  await pressButton(/Synth/);
}

beforeEach(async () => {
  services = await openTestServices();
  partId = await createPart(services.database, {
    brand: 'TI',
    partNumber: 'NE555P',
    stock: { B2: 8 },
  });
});

test('lines show have, need and bin, with the short ones first', async () => {
  await openProject({
    lines: [
      { partId, requiredQty: 2 },
      { description: 'Speaker', requiredQty: 1 },
    ],
  });

  const stockTexts = await screen.findAllByText(/^Have/);

  expect(stockTexts.map((text) => text.props.children)).toEqual([
    'Have 0, need 1',
    'Have 8, need 2 · in B2',
  ]);
});

test('a line opens its part, which lists the project under Used in', async () => {
  await openProject({ lines: [{ partId, requiredQty: 10 }] });

  await pressButton(/Have 8, need 10/);

  expect(await findButton(/Needs 10/)).toHaveTextContent(/Synth.*Short 2/);
});

test('a free-text line that matches a part is linked from the banner', async () => {
  await openProject({ lines: [{ brand: 'TI', partNumber: 'ne555p', requiredQty: 2 }] });

  await pressButton('Link it');

  expect(await screen.findByText('Have 8, need 2 · in B2')).toBeOnTheScreen();
});

test('a possible match is confirmed on its line', async () => {
  await openProject({ lines: [{ partNumber: 'NE555P', requiredQty: 2 }] });

  await pressButton(/Possible match/);
  await pressButton(/Link to NE555P/);

  expect(await screen.findByText('Have 8, need 2 · in B2')).toBeOnTheScreen();
});

test('a free-text line is linked to a chosen part', async () => {
  await openProject({ lines: [{ description: 'Timer', requiredQty: 2 }] });

  await pressButton(/Have 0, need 2/);
  await pressButton(/Choose a part to link/);
  await pressButton(/^NE555P/);

  expect(await screen.findByText('Have 8, need 2 · in B2')).toBeOnTheScreen();
});

test('Undo makes a wrongly linked line free text again', async () => {
  await openProject({ lines: [{ description: 'Speaker', requiredQty: 2 }] });
  await pressButton(/Have 0, need 2/);
  await pressButton(/Choose a part to link/);
  await pressButton(/^NE555P/);
  await screen.findByText('Have 8, need 2 · in B2');

  await pressButton('Undo');

  expect(await screen.findByText('Speaker')).toBeOnTheScreen();
});

test('the Steps segment shows the steps', async () => {
  await openProject({ steps: [{ text: 'Solder the resistors' }] });

  await pressRadio('Steps 1');

  expect(await screen.findByText('Solder the resistors')).toBeOnTheScreen();
});

test('a photo opens in the viewer', async () => {
  await openProject({ photoPaths: ['photos/a.jpg', 'photos/b.jpg'] });

  await pressButton('View photo 1 of 2');
  await pressButton('Next photo');

  expect(await screen.findByText('2 / 2')).toBeOnTheScreen();
});

test('a short project that is left off the shopping list says so', async () => {
  await openProject({ lines: [{ partId, requiredQty: 10 }] });

  await pressButton('More');
  await pressButton(/Leave off the shopping list/);

  expect(await screen.findByText('This project is left off your shopping list.')).toBeOnTheScreen();
});

test('Duplicate opens the copy', async () => {
  await openProject({});

  await pressButton('More');
  await pressButton(/Duplicate/);

  expect(await screen.findByText('Copy of Synth')).toBeOnTheScreen();
});

test('Delete names what is lost', async () => {
  await openProject({
    photoPaths: ['photos/a.jpg'],
    steps: [{ text: 'A' }, { text: 'B' }],
    lines: [{ partId, requiredQty: 1 }],
  });

  await pressButton('More');
  await pressButton(/Delete/);

  expect(await screen.findByText('1 photo · 2 steps · Its list of 1 part')).toBeOnTheScreen();
});

test('deleting the only project returns to the empty list', async () => {
  await openProject({});

  await pressButton('More');
  await pressButton(/Delete/);
  await pressButton('Delete');

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

test('a free-text line is counted in without a visit to the retailer', async () => {
  await openProject({ lines: [{ description: 'Speaker', requiredQty: 2 }] });

  await pressButton(/Have 0, need 2/);
  await pressButton(/Add to stock/);
  await pressButton('Add 2');

  expect(await screen.findByText('Have 2, need 2 · in Unsorted')).toBeOnTheScreen();
});
