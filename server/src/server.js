import { once } from 'node:events';
import { access, constants, mkdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import { createApp } from './app.js';
import { createServices } from './services.js';

const SWEEP_INTERVAL_MS = 60 * 60 * 1000;
const REQUEST_TIMEOUT_MS = 60_000;
// Longer than the usual 60 s of a proxy, which must be the side that closes an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 15_000;
const SHUTDOWN_POLL_INTERVAL_MS = 50;

/** Stops accepting connections and resolves once the open requests have been answered. */
async function closeGracefully(httpServer) {
  // close() ends only the connections that are idle at that moment.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), SHUTDOWN_POLL_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  httpServer.close();
  await once(httpServer, 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

/** Serves the API and sweeps expired photos, at start and then hourly. */
export async function startServer(config, logger) {
  await mkdir(config.mediaDirectory, { recursive: true });
  await access(config.mediaDirectory, constants.W_OK);

  const services = createServices(config, logger);
  const httpServer = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp({ config, logger, services }),
  );
  await once(httpServer.listen(config.port, config.host), 'listening');

  async function sweepPhotos() {
    try {
      const deletedCount = await services.photoService.sweepExpiredPhotos();
      logger.debug({ deletedCount }, 'Swept expired photos');
    } catch (error) {
      logger.error({ error }, 'Sweeping expired photos failed');
    }
  }

  let lastSweep = sweepPhotos();
  const sweepTimer = setInterval(() => {
    lastSweep = sweepPhotos();
  }, SWEEP_INTERVAL_MS);

  async function stop() {
    clearInterval(sweepTimer);
    await closeGracefully(httpServer);
    await lastSweep;
    await services.database.close();
  }

  return { port: httpServer.address().port, services, stop };
}
