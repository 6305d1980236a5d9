import { screen, waitFor } from '@testing-library/react-native';

import { createPart, openTestServices } from '../../../dev/testing/inventory';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  fillField,
  findButton,
  openTab,
  pasteText,
  pressButton,
  pressRadio,
} from '../../../dev/testing/screenActions';
import { getProject, saveProject } from '../../database/projects/projectRepository';

let services;
let projectId;

async function editProject(fields) {
  projectId = await saveProject(services.database, { title: 'Synth', ...fields });
  await renderApp({ services });
  await openTab('Projects');
  await pressButton(/Synth/);
  await pressButton('Edit');
  await screen.findByLabelText('Title');
}

async function saveForm() {
  await pressButton('Save');
  await findButton('Edit');
  return getProject(services.database, projectId);
}

async function addResistorLine(quantity) {
  await pressButton(/Pick from your parts|Add part/);
  await pressButton(/^R-100/);
  await fillField('Quantity needed', quantity);
  await pressButton('Add');
}

beforeEach(async () => {
  services = await openTestServices();
});

test('saving from another segment without a title shows the error at the title', async () => {
  await renderApp({ services });
  await openTab('Projects');
  await screen.findByText('No projects yet');
  await pressButton('New project');
  await pressRadio('Steps 0');

  await pressButton('Save');

  expect(await screen.findByText('Enter a title')).toBeOnTheScreen();
});

test('the same part added twice with 3 against a stock of 5 is "Short 1"', async () => {
  await createPart(services.database, { stock: { A1: 5 } });
  await editProject({});
  await pressRadio('Parts 0');

  await addResistorLine('3');
  await addResistorLine('3');
  await saveForm();

  expect(await screen.findByText('Have 5, need 6 · in A1')).toBeOnTheScreen();
  expect(screen.getAllByText('Short 1')).toHaveLength(2);
});

test('a free-text line needs a part number or a description', async () => {
  await editProject({});
  await pressRadio('Parts 0');
  await pressButton(/Type a part/);

  await pressButton('Add');

  expect(await screen.findByText('Enter a part number or a description')).toBeOnTheScreen();
});

test('Undo puts a removed line back at its position', async () => {
  await editProject({
    lines: ['Knob', 'Speaker', 'Case'].map((description) => ({ description, requiredQty: 1 })),
  });
  await pressRadio('Parts 3');
  await pressButton('Remove Speaker');

  await pressButton('Undo');

  const { lines } = await saveForm();
  expect(lines.map((line) => line.description)).toEqual(['Knob', 'Speaker', 'Case']);
});

test('a step is moved up without dragging', async () => {
  await editProject({ steps: [{ text: 'Flash' }, { text: 'Solder' }] });
  await pressRadio('Steps 2');

  await pressButton('Move or delete step 2');
  await pressButton(/Move up/);

  const { steps } = await saveForm();
  expect(steps.map((step) => step.text)).toEqual(['Solder', 'Flash']);
});

test('dismissing the step sheet keeps the typed text', async () => {
  await editProject({});
  await pressRadio('Steps 0');
  await pressButton('Add step');
  await pasteText('What to do', 'Solder');

  await pressButton('Close');

  expect(await findButton('Step 1: Solder')).toBeOnTheScreen();
});

test('at 100 steps the limit takes the place of Add step', async () => {
  await editProject({ steps: Array.from({ length: 100 }, () => ({ text: 'Sew' })) });

  await pressRadio('Steps 100');

  expect(await screen.findByText('A project holds up to 100 steps')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add step' })).toBeNull();
});

test('another photo becomes the cover', async () => {
  await editProject({ photoPaths: ['photos/a.jpg', 'photos/b.jpg'] });

  await pressButton('Photo 2 of 2');
  await pressButton(/Use as cover/);

  expect((await saveForm()).photoPaths).toEqual(['photos/b.jpg', 'photos/a.jpg']);
});

test('no more than 10 photos are added', async () => {
  await editProject({});
  services.photoPicker.setNextPhotos(Array.from({ length: 12 }, (_, index) => `photo ${index}`));

  await pressButton('Library');

  expect(await screen.findByText(/^A project holds up to 10 photos/)).toBeOnTheScreen();
  expect((await saveForm()).photoPaths).toHaveLength(10);
});

test('discarding the form deletes the photos that were added to it', async () => {
  await editProject({});
  services.photoPicker.setNextPhotos(['photo']);
  await pressButton('Camera');
  await screen.findByText('Cover');

  await pressButton('Close');
  await pressButton('Discard');

  await waitFor(async () => expect(await services.fileStore.listFiles('photos')).toEqual([]));
});

test('a failed save says so and keeps what was typed', async () => {
  await editProject({});
  await fillField('Title', 'Drum machine');
  services.sqlite.failAtWrite(1);

  await pressButton('Save');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Drum machine');
});
