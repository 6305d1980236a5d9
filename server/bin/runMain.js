import { loadConfig } from '../src/config.js';

/** Calls `main` with the configuration. A failure prints one line and sets exit code 1. */
export async function runMain(main) {
  try {
    await main(loadConfig(process.env));
  } catch (error) {
    // Drizzle wraps the driver's error, and a refused connection may have only a code.
    const source = error.cause ?? error;
    console.error(source.message || source.code);
    process.exitCode = 1;
  }
}
