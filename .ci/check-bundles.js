// Usage: node check-bundles.js export_directory
// Fails if a release bundle contains a module from dev/, or exceeds the size limit.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const MAX_BYTECODE_BYTES = 7_500_000;

for (const platform of ['ios', 'android']) {
  const directory = path.join(process.argv[2], '_expo/static/js', platform);
  const fileName = fs.readdirSync(directory).find((name) => name.endsWith('.hbc'));
  const bundlePath = path.join(directory, fileName);
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const { size } = fs.statSync(bundlePath);
  console.log(`${platform}: ${sources.length} modules, ${size} bytes of bytecode`);

  assert(sources.includes('/mobile/index.tsx'), 'source paths must be relative to the repository');
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|e2e|mobile\/tests)\//.test(source)),
    [],
  );
  assert(size <= MAX_BYTECODE_BYTES, `size=${size} exceeds ${MAX_BYTECODE_BYTES} bytes`);
}
