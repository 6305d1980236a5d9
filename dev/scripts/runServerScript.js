// Runs an npm script of server/ with DATABASE_URL, which defaults to the local PostgreSQL.
import { spawnSync } from 'node:child_process';

import { getAdminUrl } from '../server/database';
import { SERVER_DIRECTORY } from '../server/serverProcess';

const [scriptName, ...scriptArguments] = process.argv.slice(2);
const { status } = spawnSync(
  process.execPath,
  [process.env.npm_execpath, 'run', scriptName, '--', ...scriptArguments],
  {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: getAdminUrl().href },
    stdio: 'inherit',
  },
);
process.exitCode = status ?? 1;
