import { expect, test } from 'vitest';
import { loadConfig } from './config.js';

const DATABASE_URL = 'postgres://library@database/library';

test('DATABASE_URL has no default', () => {
  expect(() => loadConfig({})).toThrow('DATABASE_URL');
});

test('no proxy and no origin is trusted by default', () => {
  expect(loadConfig({ DATABASE_URL })).toMatchObject({ trustedProxyCount: 0, corsOrigins: [] });
});

test('an empty variable counts as unset', () => {
  expect(loadConfig({ DATABASE_URL, PORT: '' }).port).toBe(4000);
});

test.each([
  ['DATABASE_URL', 'mysql://database/library'],
  ['PORT', '65536'],
  ['TRUST_PROXY', 'true'],
  ['CORS_ORIGINS', 'https://example.com/path'],
  ['RATE_LIMIT_PER_INSTALL', '0'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => loadConfig({ DATABASE_URL, [name]: value })).toThrow(name);
});
