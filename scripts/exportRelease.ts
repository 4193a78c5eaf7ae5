import assert from 'node:assert/strict';

import { COMPILES_BYTECODE, exportBundles } from './release/exportBundles';

const ENTRY_POINT_PATH = '/index.ts';
const DEVELOPMENT_PATH_PATTERN = /^\/(dev|test|scripts)\//;

for (const { platform, sizeMegabytes, modulePaths } of exportBundles()) {
  // If the source map's path format changed, the pattern would match nothing and always pass.
  assert.ok(
    modulePaths.includes(ENTRY_POINT_PATH),
    `The ${platform} source map does not list ${ENTRY_POINT_PATH}`,
  );
  const developmentPaths = modulePaths.filter((path) => DEVELOPMENT_PATH_PATTERN.test(path));
  assert.ok(
    developmentPaths.length === 0,
    `The ${platform} bundle holds development modules: ${developmentPaths.join(', ')}`,
  );

  const format = COMPILES_BYTECODE ? 'Hermes bytecode' : 'JavaScript';
  console.log(
    `${platform}: ${sizeMegabytes.toFixed(2)} MB of ${format}, ` +
      `${modulePaths.length} modules, none from dev/, test/ or scripts/`,
  );
}
