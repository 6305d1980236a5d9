import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';
import createQrCode from 'qrcode-generator';

import { API_PORT, BUNDLER_PORT, PREVIEW_PORT } from '../ports';
import { DEVELOPMENT_AFFILIATE_TAG, DEVELOPMENT_SUPPORT_CONTACT } from '../developmentConfig';

/** The address at which a phone on the same network reaches this machine. */
function findLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanInterface?.address ?? 'localhost';
}

function formatQrCode(text) {
  const qrCode = createQrCode(0, 'L');
  qrCode.addData(text);
  qrCode.make();
  return qrCode.createASCII(1, 2);
}

if (existsSync('.env')) {
  process.loadEnvFile('.env');
}

const lanAddress = findLanAddress();
const phoneUrl = `exp://${lanAddress}:${BUNDLER_PORT}`;

const processes = [
  {
    name: 'phone',
    address: phoneUrl,
    command: `expo start --go --port ${BUNDLER_PORT}`,
    env: {
      API_URL: process.env.API_URL || `http://${lanAddress}:${API_PORT}`,
      AFFILIATE_TAG: process.env.AFFILIATE_TAG || DEVELOPMENT_AFFILIATE_TAG,
      SUPPORT_CONTACT: process.env.SUPPORT_CONTACT || DEVELOPMENT_SUPPORT_CONTACT,
    },
  },
  {
    name: 'preview',
    address: `http://localhost:${PREVIEW_PORT}`,
    command: `expo start dev --port ${PREVIEW_PORT}`,
    env: { EXPO_PUBLIC_API_URL: process.env.API_URL || `http://localhost:${API_PORT}` },
  },
];

console.log(`${formatQrCode(phoneUrl)}\nScan the code to open the app in Expo Go.\n`);
for (const { name, address } of processes) {
  console.log(`${name.padEnd(8)} ${address}`);
}
console.log('\nCtrl-C stops all.\n');

const { result } = concurrently(processes, { prefixColors: 'auto', killOthersOn: ['failure'] });
result.catch(() => {
  process.exitCode = 1;
});
