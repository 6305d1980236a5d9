import { screen } from '@testing-library/react-native';

import { createPart, openTestServices } from '../../../dev/testing/inventory';
import { renderProjectsTab } from '../../../dev/testing/projects';
import { saveProject } from '../../database/projectRepository';

async function renderTwoProjects() {
  const services = await openTestServices();
  const partId = await createPart(services.database, { stock: { A1: 8 } });
  await saveProject(services.database, { title: 'Lamp', lines: [{ partId, requiredQty: 8 }] });
  await saveProject(services.database, {
    title: 'Synth',
    steps: [{ text: 'Solder' }],
    lines: [{ partId, requiredQty: 10 }],
  });
  return renderProjectsTab(services);
}

test('a fresh install has no projects', async () => {
  await renderProjectsTab(await openTestServices());

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

test('a card shows its counts and readiness', async () => {
  await renderTwoProjects();

  expect(await screen.findByRole('button', { name: /Synth/ })).toHaveTextContent(
    /1 step · 1 part.*Short 2/,
  );
  expect(screen.getByRole('button', { name: /Lamp/ })).toHaveTextContent(/Ready/);
});

test('the header counts the ready projects', async () => {
  await renderTwoProjects();

  expect(await screen.findByText('1 of 2 ready to build')).toBeOnTheScreen();
});

test('a search with no match offers all projects again', async () => {
  const user = await renderTwoProjects();
  await user.paste(await screen.findByLabelText('Search projects'), 'robot');

  await user.press(await screen.findByRole('button', { name: 'Show all projects' }));

  expect(await screen.findByText('Synth')).toBeOnTheScreen();
});
