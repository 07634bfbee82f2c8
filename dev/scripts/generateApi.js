/** Writes server/openapi.json and the app's API types. With --check, fails if either is stale. */
const { execFileSync } = require('node:child_process');
const { readFileSync, writeFileSync } = require('node:fs');

const { PYTHON_ENVIRONMENT, requirePython } = require('./python');

const OPENAPI_PATH = 'server/openapi.json';
const TYPE_OPTIONS = [
  '--output=src/services/api/schema.d.ts',
  '--root-types',
  '--root-types-no-schema-prefix',
  '--default-non-nullable=false',
];

const isCheck = process.argv.includes('--check');
const openapiText = execFileSync(requirePython(), ['-m', 'dev.server.export_openapi'], {
  encoding: 'utf8',
  env: { ...process.env, ...PYTHON_ENVIRONMENT },
});

if (!isCheck) writeFileSync(OPENAPI_PATH, openapiText);
if (readFileSync(OPENAPI_PATH, 'utf8') !== openapiText) {
  console.error(`${OPENAPI_PATH} is stale. Run: npm run generate:api`);
  process.exit(1);
}

const typeArguments = [OPENAPI_PATH, ...TYPE_OPTIONS, ...(isCheck ? ['--check'] : [])];
execFileSync('openapi-typescript', typeArguments, { stdio: 'inherit' });
