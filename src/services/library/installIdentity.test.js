import { createTestServices } from '../../../dev/testing/createTestServices';
import { getInstallId, getOwnerId } from './installIdentity';

test('concurrent first calls get the same install id', async () => {
  const services = createTestServices();

  const installIds = await Promise.all([getInstallId(services), getInstallId(services)]);

  expect(installIds[1]).toBe(installIds[0]);
});

test('the install id survives a restart', async () => {
  const services = createTestServices();
  const installId = await getInstallId(services);

  const restartedServices = { ...services, secureStorage: { ...services.secureStorage } };

  expect(await getInstallId(restartedServices)).toBe(installId);
});

test('a failed read is repeated and does not replace the stored id', async () => {
  const getItem = jest.fn().mockRejectedValueOnce(new Error('locked')).mockResolvedValue('stored');
  const services = createTestServices({ secureStorage: { getItem } });
  await expect(getInstallId(services)).rejects.toThrow('locked');

  expect(await getInstallId(services)).toBe('stored');
});

test('the owner id is the SHA-256 digest of the lower-case install id', async () => {
  const services = createTestServices({ secureStorage: { getItem: async () => 'ABC' } });

  expect(await getOwnerId(services)).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
