import concurrently from 'concurrently';

import { BUNDLER_PORT, PREVIEW_PORT } from '../ports';

const processes = [
  {
    name: 'phone',
    address: `exp://localhost:${BUNDLER_PORT}`,
    command: `expo start --go --port ${BUNDLER_PORT}`,
  },
  {
    name: 'preview',
    address: `http://localhost:${PREVIEW_PORT}`,
    command: `expo start dev --port ${PREVIEW_PORT}`,
  },
];

for (const { name, address } of processes) {
  console.log(`${name.padEnd(8)} ${address}`);
}
console.log('Ctrl-C stops all.\n');

const { result } = concurrently(processes, { prefixColors: 'auto', killOthersOn: ['failure'] });
result.catch(() => {
  process.exitCode = 1;
});
