import { createLogger } from '../src/logger.js';
import { startServer } from '../src/server.js';
import { runMain } from './runMain.js';

await runMain(async (config) => {
  const shutdownSignal = new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
  const logger = createLogger(config.logLevel);
  const server = await startServer(config, logger);
  logger.info({ host: config.host, port: server.port }, 'Listening');

  logger.info({ signal: await shutdownSignal }, 'Shutting down');
  await server.stop();
});
