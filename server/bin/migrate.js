import { migrateDatabase } from '../src/database/migrate.js';
import { runMain } from './runMain.js';

await runMain(async (config) => {
  await migrateDatabase(config.database.url);
  console.log('The database schema is up to date.');
});
