// Writes the licences of the packages in the native bundles in dist/, for the About screen.
// With --check, fails instead if the file is stale.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { groupBy, uniqueBy } from '../../src/domain/collections';
import { PLATFORMS, readBundleSources } from './readBundleSources';

const OUTPUT_PATH = 'assets/licenses.json';
const PACKAGE_DIRECTORY_PATTERN = /^\/(.*node_modules\/(?:@[^/]+\/)?[^/]+)\//;

function listPackageDirectories() {
  const bundledDirectories = PLATFORMS.flatMap(readBundleSources)
    .map((source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[1])
    .filter(Boolean);
  // A package can ship native code and no JavaScript.
  const { dependencies } = JSON.parse(readFileSync('package.json'));
  const directDirectories = Object.keys(dependencies).map((name) => `node_modules/${name}`);
  return [...new Set([...directDirectories, ...bundledDirectories])];
}

function readPackageLicense(directory) {
  const { name, license } = JSON.parse(readFileSync(path.join(directory, 'package.json')));
  const paragraphs = readdirSync(directory)
    .filter((fileName) => /^(licen[sc]e|notice)/i.test(fileName))
    .sort()
    .flatMap((fileName) => readFileSync(path.join(directory, fileName), 'utf8').split(/\n\s*\n/))
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
  return { name, license, text: paragraphs.join('\n\n').trim() };
}

function createLicenseList() {
  const packages = uniqueBy(listPackageDirectories().map(readPackageLicense), ({ name }) => name);
  packages.sort((left, right) => (left.name < right.name ? -1 : 1));
  const groups = groupBy(packages, ({ license, text }) => license + text);
  return [...groups.values()].map((group) => ({
    packageNames: group.map(({ name }) => name),
    license: group[0].license,
    text: group[0].text,
  }));
}

const content = `${JSON.stringify(createLicenseList(), null, 2)}\n`;
if (!process.argv.includes('--check')) {
  writeFileSync(OUTPUT_PATH, content);
} else if (readFileSync(OUTPUT_PATH, 'utf8') !== content) {
  throw new Error(`${OUTPUT_PATH} is stale; run "npm run generate:licenses"`);
}
