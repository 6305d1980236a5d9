import { screen } from '@testing-library/react-native';

import { createPart, openTestServices } from '../../../dev/testing/inventory';
import { renderProjectsTab } from '../../../dev/testing/projects';
import { saveProject } from '../../database/projectRepository';

let services;
let partId;
let user;

const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));
const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

async function openProject(fields) {
  await saveProject(services.database, { title: 'Synth', ...fields });
  user = await renderProjectsTab(services);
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

  expect(await screen.findByRole('button', { name: /Needs 10/ })).toHaveTextContent(
    /Synth.*Short 2/,
  );
});

test('a free-text line that matches a part is linked from the banner', async () => {
  await openProject({ lines: [{ brand: 'TI', partNumber: 'ne555p', requiredQty: 2 }] });

  await pressButton('Link it');

  await expectText('Have 8, need 2 · in B2');
});

test('a possible match is confirmed on its line', async () => {
  await openProject({ lines: [{ partNumber: 'NE555P', requiredQty: 2 }] });

  await pressButton(/Possible match/);
  await pressButton(/Link to NE555P/);

  await expectText('Have 8, need 2 · in B2');
});

test('a free-text line is linked to a chosen part', async () => {
  await openProject({ lines: [{ description: 'Timer', requiredQty: 2 }] });

  await pressButton(/Have 0, need 2/);
  await pressButton(/Choose a part to link/);
  await pressButton(/^NE555P/);

  await expectText('Have 8, need 2 · in B2');
});

test('the Steps segment shows the steps', async () => {
  await openProject({ steps: [{ text: 'Solder the resistors' }] });

  await user.press(await screen.findByRole('radio', { name: 'Steps 1' }));

  await expectText('Solder the resistors');
});

test('a photo opens in the viewer', async () => {
  await openProject({ photoPaths: ['photos/a.jpg', 'photos/b.jpg'] });

  await pressButton('View photo 1 of 2');
  await pressButton('Next photo');

  await expectText('2 / 2');
});

test('a short project that is left off the shopping list says so', async () => {
  await openProject({ lines: [{ partId, requiredQty: 10 }] });

  await pressButton('More');
  await pressButton(/Leave off the shopping list/);

  await expectText('This project is left off your shopping list.');
});

test('Duplicate opens the copy', async () => {
  await openProject({});

  await pressButton('More');
  await pressButton(/Duplicate/);

  await expectText('Copy of Synth');
});

test('Delete names what is lost', async () => {
  await openProject({
    photoPaths: ['photos/a.jpg'],
    steps: [{ text: 'A' }, { text: 'B' }],
    lines: [{ partId, requiredQty: 1 }],
  });

  await pressButton('More');
  await pressButton(/Delete/);

  await expectText('1 photo · 2 steps · Its list of 1 part');
});

test('deleting the only project returns to the empty list', async () => {
  await openProject({});

  await pressButton('More');
  await pressButton(/Delete/);
  await pressButton('Delete');

  await expectText('No projects yet');
});

test('a free-text line is counted in without a visit to the retailer', async () => {
  await openProject({ lines: [{ description: 'Speaker', requiredQty: 2 }] });

  await pressButton(/Have 0, need 2/);
  await pressButton(/Add to stock/);
  await pressButton('Add 2');

  await expectText('Have 2, need 2 · in Unsorted');
});
