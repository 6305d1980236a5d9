import { access } from 'node:fs/promises';
import { createLogger } from '../src/logger.js';
import { runModerationCommand } from '../src/moderation/command.js';
import { createServices } from '../src/services.js';
import { runMain } from './runMain.js';

await runMain(async (config) => {
  // With a wrong MEDIA_DIRECTORY a removal would delete the rows and leave the photos online.
  await access(config.mediaDirectory).catch(() => {
    throw new Error(`MEDIA_DIRECTORY does not exist: ${config.mediaDirectory}`);
  });

  const { database, moderationService } = createServices(config, createLogger(config.logLevel));
  try {
    console.log(await runModerationCommand(moderationService, process.argv.slice(2)));
  } finally {
    await database.close();
  }
});
