import { createHash, randomUUID } from 'node:crypto';

export function createFakeCrypto() {
  return {
    createUuid: () => randomUUID(),
    digestSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
  };
}
