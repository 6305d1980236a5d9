import { readdir, readFile } from 'node:fs/promises';
import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import * as schema from '../src/database/schema.js';

const SNAPSHOT_DIRECTORY = new URL('../migrations/meta/', import.meta.url);

const fileNames = await readdir(SNAPSHOT_DIRECTORY);
const latestFileName = fileNames
  .filter((fileName) => fileName.endsWith('_snapshot.json'))
  .sort()
  .at(-1);
const snapshot = JSON.parse(await readFile(new URL(latestFileName, SNAPSHOT_DIRECTORY), 'utf8'));

// On an apparent rename drizzle-kit prompts, or throws without a terminal, which also fails.
const statements = await generateMigration(snapshot, generateDrizzleJson(schema));
if (statements.length > 0) {
  console.error('The schema differs from the migrations. Run `npm run generate:migration`.');
  console.error(statements.join('\n'));
  process.exitCode = 1;
}
