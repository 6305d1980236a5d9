import { createFakeApi } from '../../../dev/fakeApi';
import { createPart } from '../../../dev/testing/inventory';
import { startConnectedServices } from '../../../dev/testing/library';
import { createPhoto, readPhoto } from '../../../dev/testing/photos';
import { getPart } from '../../database/inventory/partRepository';
import { copyCloudPart, publishPart } from './cloudParts';

let fakeApi;
let services;

async function createAndLoadPart(fields) {
  return getPart(services.database, await createPart(services.database, fields));
}

beforeEach(async () => {
  fakeApi = createFakeApi();
  services = await startConnectedServices(fakeApi);
});

test('publishing sends the public fields of a part and no stock', async () => {
  const part = await createAndLoadPart({ brand: 'Yageo', category: 'Resistors', stock: { A1: 7 } });

  await publishPart(services, part);

  expect(fakeApi.listRequests()[0].body).toEqual({
    brand: 'Yageo',
    partNumber: 'R-100',
    description: '',
    category: 'Resistors',
    datasheetUrl: null,
    photoUrl: null,
  });
});

test('publishing twice leaves one record and one photo', async () => {
  const part = await createAndLoadPart({ photoPath: await createPhoto(services, 'chip') });
  await publishPart(services, part);

  await publishPart(services, part);

  expect([fakeApi.listParts().length, fakeApi.listPhotoUrls().length]).toEqual([1, 1]);
});

test('a copied part has its photo on the phone', async () => {
  const cloudPart = fakeApi.seedPart({ partNumber: 'NE555P', photoUrl: fakeApi.seedPhoto('chip') });

  const { draft } = await copyCloudPart(services, cloudPart);

  expect(await readPhoto(services, draft.photoPath)).toBe('chip');
});

test('a part whose photo fails to download is copied without it', async () => {
  const cloudPart = fakeApi.seedPart({ partNumber: 'NE555P', photoUrl: fakeApi.seedPhoto() });
  fakeApi.setOutage(true);

  expect(await copyCloudPart(services, cloudPart)).toMatchObject({
    draft: { partNumber: 'NE555P', photoPath: null },
    isPhotoMissing: true,
  });
});
