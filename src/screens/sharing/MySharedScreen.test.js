import { screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { createPart } from '../../../dev/testing/inventory';
import { createProjectWithPhotos, startConnectedServices } from '../../../dev/testing/library';
import { renderApp } from '../../../dev/testing/renderApp';
import { openTab, pressButton, pressRadio } from '../../../dev/testing/screenActions';
import { getPart } from '../../database/inventory/partRepository';
import { getProject } from '../../database/projects/projectRepository';
import { publishPart } from '../../services/library/cloudParts';
import { shareProject } from '../../services/library/shareProject';
import { deleteProject } from '../../services/projects';

let fakeApi;
let services;
let projectId;

async function openMyShared() {
  await renderApp({ services });
  await openTab('Settings');
  await pressButton(/^My Shared/);
}

async function removeRecord(title) {
  await pressButton(`Remove ${title}`);
  await screen.findByText(`Remove “${title}”?`);
  await pressButton('Remove');
}

beforeEach(async () => {
  fakeApi = createFakeApi();
  services = await startConnectedServices(fakeApi);
  projectId = await createProjectWithPhotos(services);
  await shareProject(services, { projectId });
});

test("only this install's projects are listed", async () => {
  fakeApi.seedProject({ title: 'Binary clock' });

  await openMyShared();

  await screen.findByText('Night light');
  expect(screen.queryByText('Binary clock')).toBeNull();
});

test('removing a share makes its project local', async () => {
  await openMyShared();

  await removeRecord('Night light');

  await screen.findByText('No shared projects');
  expect((await getProject(services.database, projectId)).shareState).toBe('local');
});

test('a share that outlived its project can be removed', async () => {
  await deleteProject(services, projectId);
  await openMyShared();

  await removeRecord('Night light');

  await screen.findByText('No shared projects');
  expect(fakeApi.listProjects()).toEqual([]);
});

test('a published part can be removed', async () => {
  await publishPart(
    services,
    await getPart(services.database, await createPart(services.database)),
  );
  await openMyShared();
  await pressRadio('Parts');

  await removeRecord('R-100');

  await screen.findByText('No published parts');
  expect(fakeApi.listParts()).toEqual([]);
});
