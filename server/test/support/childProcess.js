import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a script of this package to its end, with `variables` as its whole environment. */
export function runScript(scriptArguments, variables) {
  const options = { cwd: SERVER_DIRECTORY, env: variables, encoding: 'utf8' };
  return spawnSync(process.execPath, scriptArguments, options);
}

/** Starts a script that logs its `port` as JSON, by default the server, on a free port. */
export async function spawnServer(variables, script = 'bin/start.js') {
  const child = spawn(process.execPath, [script], {
    cwd: SERVER_DIRECTORY,
    env: { PORT: '0', ...variables },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const lines = createInterface({ input: child.stdout });

  function waitForLogEntry(message) {
    return new Promise((resolve, reject) => {
      lines.on('line', (line) => {
        if (line.includes(`"msg":"${message}"`)) {
          resolve(JSON.parse(line));
        }
      });
      lines.on('close', () => reject(new Error(`${script} exited before logging "${message}"`)));
    });
  }

  const { port } = await waitForLogEntry('Listening');
  return {
    url: `http://127.0.0.1:${port}`,
    waitForLogEntry,
    /** Resolves to the exit code. */
    async kill(signal) {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
