const { existsSync } = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');
const PYTHON_ENVIRONMENT = {
  PYTHONPATH: path.join(ROOT_DIRECTORY, 'server'),
  PYTHONUNBUFFERED: '1',
};

/** Returns the server's interpreter, or exits with the command that installs it. */
function requirePython() {
  if (existsSync(PYTHON_PATH)) return PYTHON_PATH;
  console.error(
    "The server's packages are missing. Run: python3 -m venv server/.venv && " +
      'server/.venv/bin/pip install -r server/requirements-dev.lock',
  );
  process.exit(1);
}

module.exports = { PYTHON_ENVIRONMENT, requirePython, ROOT_DIRECTORY };
