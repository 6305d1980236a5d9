import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { seedEmptyLibrary } from '../sample/library/seedLibrary';
import { dropDatabase } from './database';
import { startServerProcess } from './serverProcess';

const MEDIA_DIRECTORY = path.resolve(__dirname, '../.data/media');

// The database refers to this checkout's photo files, so each checkout has its own.
const CHECKOUT_ID = createHash('sha256').update(MEDIA_DIRECTORY).digest('hex').slice(0, 8);
const DATABASE_NAME = `tinkertray_development_${CHECKOUT_ID}`;

/** Starts the server on every interface, for phones. Deleting dev/.data resets its library. */
export async function startDevelopmentServer({ port, corsOrigins }) {
  if (!existsSync(MEDIA_DIRECTORY)) {
    await dropDatabase(DATABASE_NAME);
  }
  const server = await startServerProcess(DATABASE_NAME, {
    HOST: '0.0.0.0',
    PORT: String(port),
    MEDIA_DIRECTORY,
    CORS_ORIGINS: corsOrigins.join(','),
  });
  try {
    await seedEmptyLibrary(server.url);
  } catch (error) {
    await server.stop();
    throw error;
  }
  return { ...server, databaseName: DATABASE_NAME };
}
