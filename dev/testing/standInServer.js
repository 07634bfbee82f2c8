const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { createInterface } = require('node:readline');

const { PYTHON_ENVIRONMENT, requirePython, ROOT_DIRECTORY } = require('../scripts/python');

/** The time at which every test starts: Sunday, 9:00 in Riyadh, the first day of a week. */
const START_TIME = '2027-01-10T06:00:00Z';

/**
 * Starts a stand-in server on a throwaway database, or on the `databaseUrl` of another one.
 * @returns {Promise<{ url: string, databaseUrl: string, stop: () => Promise<void> }>}
 */
async function startStandInServer({ databaseUrl, isSeeded } = {}) {
  const serverArguments = ['-m', 'dev.server', 'test', START_TIME];
  if (databaseUrl) serverArguments.push('--database-url', databaseUrl);
  if (isSeeded) serverArguments.push('--seed');

  const serverProcess = spawn(requirePython(), serverArguments, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...PYTHON_ENVIRONMENT },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(serverProcess, 'exit');

  const addresses = await new Promise((resolve, reject) => {
    createInterface({ input: serverProcess.stdout }).on('line', (line) => {
      if (line.startsWith('{"url"')) resolve(JSON.parse(line));
      if (line.includes('"level": "error"')) process.stderr.write(`${line}\n`);
    });
    exit.then(([exitCode]) => reject(new Error(`stand-in server exited with code ${exitCode}`)));
  });

  async function stopServer() {
    serverProcess.kill();
    await exit;
  }

  return { ...addresses, stop: stopServer };
}

module.exports = { START_TIME, startStandInServer };
