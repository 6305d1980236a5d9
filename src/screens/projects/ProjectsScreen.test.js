import { screen } from '@testing-library/react-native';

import { createPart, openTestServices } from '../../../dev/testing/inventory';
import { renderApp } from '../../../dev/testing/renderApp';
import { findButton, openTab, pasteText, pressButton } from '../../../dev/testing/screenActions';
import { saveProject } from '../../database/projects/projectRepository';

async function renderTwoProjects() {
  const services = await openTestServices();
  const partId = await createPart(services.database, { stock: { A1: 8 } });
  await saveProject(services.database, { title: 'Lamp', lines: [{ partId, requiredQty: 8 }] });
  await saveProject(services.database, {
    title: 'Synth',
    steps: [{ text: 'Solder' }],
    lines: [{ partId, requiredQty: 10 }],
  });
  await renderApp({ services });
  await openTab('Projects');
}

test('a fresh install has no projects', async () => {
  await renderApp();
  await openTab('Projects');

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

test('a card shows its counts and readiness', async () => {
  await renderTwoProjects();

  expect(await findButton(/Synth/)).toHaveTextContent(/1 step · 1 part.*Short 2/);
  expect(screen.getByRole('button', { name: /Lamp/ })).toHaveTextContent(/Ready/);
});

test('the header counts the ready projects', async () => {
  await renderTwoProjects();

  expect(await screen.findByText('1 of 2 ready to build')).toBeOnTheScreen();
});

test('a search with no match offers all projects again', async () => {
  await renderTwoProjects();
  await pasteText('Search projects', 'robot');

  await pressButton('Show all projects');

  expect(await screen.findByText('Synth')).toBeOnTheScreen();
});
