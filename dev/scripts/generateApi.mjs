// Writes src/api/generated/ from server/openapi.json. With --check, fails if it is stale.
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { createClient } from '@hey-api/openapi-ts';
import ts from 'typescript';

const OPENAPI_FILE = fileURLToPath(new URL('../../server/openapi.json', import.meta.url));
const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../src/api/generated', import.meta.url));
const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.';

function stripTypes(source) {
  return ts.transpile(source, { target: ts.ScriptTarget.ESNext, module: ts.ModuleKind.ESNext });
}

/** Returns the content of each generated file, by file name. */
async function generateFiles() {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'tinkertray-api-'));
  const readGeneratedFile = (fileName) => readFile(path.join(temporaryDirectory, fileName), 'utf8');
  try {
    await createClient({
      input: OPENAPI_FILE,
      output: { path: temporaryDirectory, header: HEADER },
      plugins: ['@hey-api/typescript', { name: 'zod', requests: false }],
      logs: { level: 'silent', file: false },
    });
    return {
      'types.d.ts': await readGeneratedFile('types.gen.ts'),
      'schemas.js': stripTypes(await readGeneratedFile('zod.gen.ts')),
    };
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}

for (const [fileName, content] of Object.entries(await generateFiles())) {
  const filePath = path.join(OUTPUT_DIRECTORY, fileName);
  if (!process.argv.includes('--check')) {
    await mkdir(OUTPUT_DIRECTORY, { recursive: true });
    await writeFile(filePath, content);
  } else if ((await readFile(filePath, 'utf8')) !== content) {
    console.error(`src/api/generated/${fileName} is stale. Run \`npm run generate:api\`.`);
    process.exitCode = 1;
  }
}
