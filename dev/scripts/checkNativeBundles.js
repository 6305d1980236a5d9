// Fails when a bundle in dist/, exported with source maps, holds a module that must not ship.
import { PLATFORMS, readBundleSources } from './readBundleSources';

const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|e2e|server|benchmarks)\/|^\/src\/.*\.test\.js$/;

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
