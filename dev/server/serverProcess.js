import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { dropDatabase, ensureDatabase } from './database';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

const PINO_WARNING_LEVEL = 40;

/** Resolves to the port from the server's first log line, and prints its later warnings. */
function waitUntilListening(child) {
  return new Promise((resolve, reject) => {
    child.once('exit', (code) => reject(new Error(`The server exited with code ${code}.`)));
    createInterface({ input: child.stdout }).on('line', (line) => {
      const entry = JSON.parse(line);
      if (entry.msg === 'Listening') {
        resolve(entry.port);
      } else if (entry.level >= PINO_WARNING_LEVEL) {
        process.stderr.write(`[server] ${line}\n`);
      }
    });
  });
}

/**
 * Creates and migrates a database, then runs the real server on it as a child process.
 *
 * @param variables the server's other environment variables
 * @returns {Promise<{ url: string, stop: () => Promise<void> }>}
 */
export async function startServerProcess(databaseName, variables) {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error("The server's packages are missing. Run `npm ci --prefix server`.");
  }

  const databaseUrl = await ensureDatabase(databaseName);
  const env = { ...process.env, ...variables, DATABASE_URL: databaseUrl, LOG_LEVEL: 'info' };
  const options = { cwd: SERVER_DIRECTORY, env };
  await promisify(execFile)(process.execPath, ['bin/migrate.js'], options);

  const stdio = ['ignore', 'pipe', 'inherit'];
  const child = spawn(process.execPath, ['bin/start.js'], { ...options, stdio });
  const exit = once(child, 'exit');
  process.once('exit', () => child.kill());
  const port = await waitUntilListening(child);

  async function stop() {
    child.kill();
    await exit;
  }

  return { url: `http://127.0.0.1:${port}`, stop };
}

/** Starts the server on an empty database and media directory, which `stop` deletes. */
export async function startTemporaryServer(databaseName, variables) {
  await dropDatabase(databaseName);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'tinkertray-media-'));
  const server = await startServerProcess(databaseName, {
    HOST: '127.0.0.1',
    MEDIA_DIRECTORY: mediaDirectory,
    // Every test shares the loopback address.
    RATE_LIMIT_PER_ADDRESS: '1000000',
    ...variables,
  });

  async function stop() {
    await server.stop();
    await dropDatabase(databaseName);
    await rm(mediaDirectory, { recursive: true });
  }

  return { url: server.url, stop };
}
