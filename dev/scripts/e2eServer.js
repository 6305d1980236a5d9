// Playwright's library server: empty at start, deleted on SIGTERM. Takes the preview's URL.
import { getServerPort } from '../server/serverPort';
import { startTemporaryServer } from '../server/serverProcess';

async function serveUntilStopped(previewUrl) {
  const shutdownSignal = new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
  const server = await startTemporaryServer(`tinkertray_e2e_${previewUrl.port}`, {
    PORT: String(getServerPort(previewUrl.port)),
    CORS_ORIGINS: previewUrl.origin,
  });
  await shutdownSignal;
  await server.stop();
}

serveUntilStopped(new URL(process.argv[2])).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
