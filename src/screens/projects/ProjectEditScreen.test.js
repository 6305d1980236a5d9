import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPart, openTestServices } from '../../../dev/testing/inventory';
import { renderProjectsTab } from '../../../dev/testing/projects';
import { getProject, saveProject } from '../../database/projectRepository';

let services;
let projectId;
let user;

const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));
const showSegment = async (name) => user.press(await screen.findByRole('radio', { name }));
const fillField = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

async function editProject(fields) {
  projectId = await saveProject(services.database, { title: 'Synth', ...fields });
  user = await renderProjectsTab(services);
  await pressButton(/Synth/);
  await pressButton('Edit');
  await screen.findByLabelText('Title');
}

async function saveForm() {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Edit' });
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
  user = await renderProjectsTab(services);
  await screen.findByText('No projects yet');
  await pressButton('New project');
  await showSegment('Steps 0');

  await pressButton('Save');

  await expectText('Enter a title');
});

test('the same part added twice with 3 against a stock of 5 is "Short 1"', async () => {
  await createPart(services.database, { stock: { A1: 5 } });
  await editProject({});
  await showSegment('Parts 0');

  await addResistorLine('3');
  await addResistorLine('3');
  await saveForm();

  await expectText('Have 5, need 6 · in A1');
  expect(screen.getAllByText('Short 1')).toHaveLength(2);
});

test('a free-text line needs a part number or a description', async () => {
  await editProject({});
  await showSegment('Parts 0');
  await pressButton(/Type a part/);

  await pressButton('Add');

  await expectText('Enter a part number or a description');
});

test('Undo puts a removed line back at its position', async () => {
  await editProject({
    lines: ['Knob', 'Speaker', 'Case'].map((description) => ({ description, requiredQty: 1 })),
  });
  await showSegment('Parts 3');
  await pressButton('Remove Speaker');

  await pressButton('Undo');

  const { lines } = await saveForm();
  expect(lines.map((line) => line.description)).toEqual(['Knob', 'Speaker', 'Case']);
});

test('a step is moved up without dragging', async () => {
  await editProject({ steps: [{ text: 'Flash' }, { text: 'Solder' }] });
  await showSegment('Steps 2');

  await pressButton('Move or delete step 2');
  await pressButton(/Move up/);

  const { steps } = await saveForm();
  expect(steps.map((step) => step.text)).toEqual(['Solder', 'Flash']);
});

test('dismissing the step sheet keeps the typed text', async () => {
  await editProject({});
  await showSegment('Steps 0');
  await pressButton('Add step');
  await user.paste(await screen.findByLabelText('What to do'), 'Solder');

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Step 1: Solder' })).toBeOnTheScreen();
});

test('at 100 steps the limit takes the place of Add step', async () => {
  await editProject({ steps: Array.from({ length: 100 }, () => ({ text: 'Sew' })) });

  await showSegment('Steps 100');

  await expectText('A project holds up to 100 steps');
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

  await expectText(/^A project holds up to 10 photos/);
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

  await expectText(/nothing was changed|storage is full/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Drum machine');
});
