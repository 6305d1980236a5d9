import { screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { createPart } from '../../../dev/testing/inventory';
import { startConnectedServices } from '../../../dev/testing/library';
import { renderApp } from '../../../dev/testing/renderApp';
import { fillField, findButton, pressButton, pressRadio } from '../../../dev/testing/screenActions';
import { listPartIds } from '../../database/inventory/partListRepository';
import { getPart } from '../../database/inventory/partRepository';

let fakeApi;
let services;
let cloudId;

async function openCloudParts() {
  await renderApp({ services });
  await pressButton(/^From cloud/);
}

beforeEach(async () => {
  fakeApi = createFakeApi();
  services = await startConnectedServices(fakeApi);
  ({ cloudId } = fakeApi.seedPart({
    brand: 'TI',
    partNumber: 'NE555P',
    category: 'Timers',
    photoUrl: fakeApi.seedPhoto(),
  }));
});

test('a cloud part is saved with its photo and no stock', async () => {
  await openCloudParts();
  await pressButton(/^NE555P/);

  await pressButton('Save');

  await findButton('View photo');
  const [partId] = await listPartIds(services.database, {});
  expect(await getPart(services.database, partId)).toMatchObject({
    brand: 'TI',
    totalQuantity: 0,
    sourceCloudId: cloudId,
  });
});

test('a part that the inventory holds is marked', async () => {
  await createPart(services.database, { brand: 'TI', partNumber: 'NE555P' });
  await renderApp({ services });

  await pressButton(/^Add a part/);
  await pressButton(/^From cloud/);

  expect(await screen.findByText('In your parts')).toBeOnTheScreen();
});

test('a search with no match says so', async () => {
  await openCloudParts();

  await fillField('Search shared parts', 'lm386');

  expect(await screen.findByText('No shared parts match')).toBeOnTheScreen();
});

test('a part can be reported', async () => {
  await openCloudParts();
  await pressButton('More for NE555P');
  await pressButton(/^Report this part/);
  await pressRadio('Something else');

  await pressButton('Send report');

  await screen.findByText('Thanks. Your report was sent.');
  expect(fakeApi.listReports()).toEqual([{ targetType: 'part', cloudId, reason: 'other' }]);
});

test('hiding the author of a whole page shows the parts of the next page', async () => {
  const installId = services.crypto.createUuid();
  for (let number = 1; number <= 40; number += 1) {
    fakeApi.seedPart({ partNumber: `SPAM-${number}` }, { installId });
  }
  await openCloudParts();
  await pressButton('More for SPAM-40');

  await pressButton(/^Hide this author/);

  await screen.findByText('NE555P');
  expect(screen.queryAllByText(/^SPAM/)).toEqual([]);
});
