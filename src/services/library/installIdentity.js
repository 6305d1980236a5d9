const INSTALL_ID_KEY = 'installUserId';

/** The pending or settled read of each secure storage, so that concurrent callers share one id. */
const installIdPromises = new WeakMap();

/** The install's credential, created on first use. It is sent to the app's server only. */
export function getInstallId({ secureStorage, crypto }) {
  if (!installIdPromises.has(secureStorage)) {
    const promise = readOrCreateInstallId(secureStorage, crypto).catch((error) => {
      // A locked keychain fails temporarily, so the next call must read again.
      installIdPromises.delete(secureStorage);
      throw error;
    });
    installIdPromises.set(secureStorage, promise);
  }
  return installIdPromises.get(secureStorage);
}

/** The `ownerId` of this install's cloud records: the hex SHA-256 of the lower-case install id. */
export async function getOwnerId(services) {
  const installId = await getInstallId(services);
  return services.crypto.digestSha256(new TextEncoder().encode(installId.toLowerCase()));
}

async function readOrCreateInstallId(secureStorage, crypto) {
  const storedId = await secureStorage.getItem(INSTALL_ID_KEY);
  if (storedId) return storedId;
  const installId = crypto.createUuid();
  await secureStorage.setItem(INSTALL_ID_KEY, installId);
  return installId;
}
