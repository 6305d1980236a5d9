import { readFile, writeFile } from 'node:fs/promises';
import { buildOpenApiDocument } from '../src/openApi.js';

const OUTPUT_FILE = new URL('../openapi.json', import.meta.url);
const expectedText = `${JSON.stringify(buildOpenApiDocument(), null, 2)}\n`;

if (!process.argv.includes('--check')) {
  await writeFile(OUTPUT_FILE, expectedText);
} else if ((await readFile(OUTPUT_FILE, 'utf8')) !== expectedText) {
  console.error('openapi.json is stale. Run `npm run generate:openapi` in server/.');
  process.exitCode = 1;
}
