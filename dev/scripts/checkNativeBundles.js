// Fails when a bundle in dist/, exported with source maps, holds a module that must not ship.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|e2e|server|benchmarks)\/|^\/src\/.*\.test\.js$/;

/** Returns the bundle's source paths, such as "/src/device/sqlite.js". */
function readBundleSources(platform) {
  const directory = path.join('dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(directory, fileName))).sources);
}

for (const platform of PLATFORMS) {
  const sources = readBundleSources(platform);
  // Without this, a change in the format of the paths would make the check pass on anything.
  if (!sources.includes('/App.js')) {
    throw new Error(`the ${platform} source map does not list /App.js`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`the ${platform} bundle holds ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from development tooling`);
}
