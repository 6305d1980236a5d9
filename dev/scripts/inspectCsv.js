import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { DomainError } from '../../src/domain/DomainError';
import { getErrorMessage } from '../../src/i18n/errorMessage';
import { i18n } from '../../src/i18n/i18n';
import { inspectCsvContent } from './inspectCsvContent';

const USAGE = `Usage: npm run --silent inspect:csv -- FILE [options]
  --search TEXT        list only the parts that the app's search finds
  --export OUT.xlsx    also write the app's Excel export
  --encoding NAME      utf-8 (default) or windows-1252
  --decimal CHARACTER  "." or ",": how to read a quantity such as 1,000`;

const OPTIONS = {
  search: { type: 'string' },
  export: { type: 'string' },
  encoding: { type: 'string' },
  decimal: { type: 'string' },
};

// npm runs scripts in the project's root, and names the caller's directory in INIT_CWD.
const resolvePath = (filePath) => path.resolve(process.env.INIT_CWD ?? '', filePath);

async function runCommand() {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (positionals.length !== 1 || ![undefined, '.', ','].includes(values.decimal)) {
    throw new Error(USAGE);
  }

  const { report, notices, workbookBytes } = await inspectCsvContent(
    await readFile(resolvePath(positionals[0])),
    {
      searchText: values.search,
      encoding: values.encoding,
      decimalSeparator: values.decimal,
      includesWorkbook: values.export !== undefined,
    },
  );
  if (workbookBytes) await writeFile(resolvePath(values.export), workbookBytes);
  notices.forEach((notice) => console.error(notice));
  console.log(JSON.stringify(report, null, 2));
}

runCommand().catch((error) => {
  const isRefusal = error instanceof DomainError;
  console.error(isRefusal ? getErrorMessage(i18n.t, error) : error.message);
  process.exitCode = 1;
});
