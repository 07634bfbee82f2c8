/** Runs the server's Python with this script's arguments. */
const { spawnSync } = require('node:child_process');

const { PYTHON_ENVIRONMENT, requirePython } = require('./python');

const { status } = spawnSync(requirePython(), process.argv.slice(2), {
  stdio: 'inherit',
  env: { ...process.env, ...PYTHON_ENVIRONMENT },
});
process.exit(status ?? 1);
