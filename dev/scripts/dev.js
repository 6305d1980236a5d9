import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';
import createQrCode from 'qrcode-generator';

import { DEVELOPMENT_AFFILIATE_TAG, DEVELOPMENT_SUPPORT_CONTACT } from '../developmentConfig';
import { findLanAddress } from '../lanAddress';
import { BUNDLER_PORT, PREVIEW_PORT } from '../ports';
import { startDevelopmentServer } from '../server/developmentServer';
import { getServerPort } from '../server/serverPort';

if (existsSync('.env')) {
  process.loadEnvFile('.env');
}

const lanAddress = findLanAddress(networkInterfaces()) ?? 'localhost';
const serverPort = getServerPort(PREVIEW_PORT);
const serverUrl = `http://${lanAddress}:${serverPort}`;
const phoneUrl = `exp://${lanAddress}:${BUNDLER_PORT}`;

const processes = [
  {
    name: 'phone',
    address: phoneUrl,
    command: `expo start --go --port ${BUNDLER_PORT}`,
    env: {
      API_URL: process.env.API_URL || serverUrl,
      AFFILIATE_TAG: process.env.AFFILIATE_TAG || DEVELOPMENT_AFFILIATE_TAG,
      SUPPORT_CONTACT: process.env.SUPPORT_CONTACT || DEVELOPMENT_SUPPORT_CONTACT,
    },
  },
  {
    name: 'preview',
    address: `http://localhost:${PREVIEW_PORT}`,
    command: `expo start dev --port ${PREVIEW_PORT}`,
    env: { EXPO_PUBLIC_API_URL: process.env.API_URL ?? '' },
  },
];

function formatQrCode(text) {
  const qrCode = createQrCode(0, 'L');
  qrCode.addData(text);
  qrCode.make();
  return qrCode.createASCII(1, 2);
}

/** Returns `{ server }` or `{ error }`. Only the library needs the server, so the app goes on. */
async function tryStartServer() {
  const hosts = ['localhost', '127.0.0.1', lanAddress];
  const corsOrigins = hosts.map((host) => `http://${host}:${PREVIEW_PORT}`);
  try {
    return { server: await startDevelopmentServer({ port: serverPort, corsOrigins }) };
  } catch (error) {
    return { error };
  }
}

function printAddresses({ server, error }) {
  console.log(`${formatQrCode(phoneUrl)}\nScan the code to open the app in Expo Go.\n`);
  for (const { name, address } of processes) {
    console.log(`${name.padEnd(8)} ${address}`);
  }
  if (server) {
    console.log(`server   ${serverUrl} (database ${server.databaseName})`);
  } else {
    console.log(`server   not running, so the app has no shared library.\n\n${error.message}`);
  }
  console.log('\nCtrl-C stops all.\n');
}

async function runDevelopmentProcesses() {
  const serverStart = await tryStartServer();
  printAddresses(serverStart);
  try {
    await concurrently(processes, { prefixColors: 'auto', killOthersOn: ['failure'] }).result;
  } catch {
    process.exitCode = 1;
  } finally {
    await serverStart.server?.stop();
  }
}

runDevelopmentProcesses();
