import { digest } from 'expo-crypto';

import { crypto } from './crypto';

jest.mock('expo-crypto', () => ({ CryptoDigestAlgorithm: {}, digest: jest.fn() }));

test('a digest has two hexadecimal digits per byte', async () => {
  digest.mockResolvedValue(new Uint8Array([0, 10, 255]).buffer);

  expect(await crypto.digestSha256(new Uint8Array([1]))).toBe('000aff');
});
