// Fails unless the iOS and Android source maps in an export name no module from dev/.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const exportDirectory = process.argv[2];

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join(exportDirectory, '_expo', 'static', 'js', platform);
  const sources = fs
    .readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(fs.readFileSync(path.join(bundleDirectory, fileName))).sources,
    );

  // Guards the next check against a change in how the paths are written.
  assert(
    sources.includes('/src/data/store.ts'),
    `The ${platform} source map lacks the app's modules.`,
  );
  const devSources = sources.filter((source) => /^\/(dev|src\/testing)\//.test(source));
  assert.deepEqual(devSources, [], `The ${platform} bundle contains development modules.`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
