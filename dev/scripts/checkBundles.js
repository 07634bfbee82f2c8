/** Builds the iOS and Android bundles, and checks their contents and size. */
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { mkdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const { EXPO_ENVIRONMENT } = require('./expo');

const OUTPUT_DIRECTORY = 'dist';
// Metro caches inlined variables under TMPDIR, and a release build must not get this script's URL.
const CACHE_DIRECTORY = path.resolve('node_modules/.cache/bundle-check');
const MAX_BUNDLE_BYTES = 7_000_000;
const TEST_LOGIN_PATTERN = /@example\.com|crewdesk-demo/;
const DEV_SOURCE_PATTERN = /^\/?(dev|e2e)\/|__tests__/;

function readOutputFile(relativePath) {
  return readFileSync(path.join(OUTPUT_DIRECTORY, relativePath));
}

mkdirSync(CACHE_DIRECTORY, { recursive: true });
// The Hermes compiler has no build for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
execFileSync(
  'expo',
  [
    'export',
    '--output-dir',
    OUTPUT_DIRECTORY,
    '--source-maps',
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      TMPDIR: CACHE_DIRECTORY,
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
    },
  },
);

const { fileMetadata } = JSON.parse(readOutputFile('metadata.json'));
for (const platform of ['ios', 'android']) {
  const bundlePath = fileMetadata[platform].bundle;
  const bundle = readOutputFile(bundlePath);
  const { sources } = JSON.parse(readOutputFile(`${bundlePath}.map`));

  assert.ok(sources.includes('/src/App.js'), `${platform} source map does not list /src/App.js`);
  assert.deepEqual(
    sources.filter((source) => DEV_SOURCE_PATTERN.test(source)),
    [],
  );
  assert.ok(
    !TEST_LOGIN_PATTERN.test(bundle.toString('latin1')),
    `${platform} bundle has a test login`,
  );
  assert.ok(bundle.length < MAX_BUNDLE_BYTES, `${platform} bundle has ${bundle.length} bytes`);
  console.log(
    `${platform} bundle: ${(bundle.length / 1e6).toFixed(1)} MB, no dev code, no test login`,
  );
}
