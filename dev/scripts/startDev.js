/** Starts the API, Expo for the phone, and the browser preview. */
const { networkInterfaces } = require('node:os');

const { concurrently } = require('concurrently');

const { EXPO_ENVIRONMENT } = require('./expo');
const { PYTHON_ENVIRONMENT, requirePython } = require('./python');

const LOOPBACK_HOST = '127.0.0.1';
const API_PORT = 8000;
const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;
// Also turns off the Bonjour announcement on the local network.
const HEADLESS_ENVIRONMENT = { EXPO_UNSTABLE_HEADLESS: '1' };

function findNetworkAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

const host = process.env.DEV_HOST || findNetworkAddress() || LOOPBACK_HOST;
const isLoopbackOnly = [LOOPBACK_HOST, 'localhost'].includes(host);
const listenHost = isLoopbackOnly ? LOOPBACK_HOST : '0.0.0.0';

const commands = [
  {
    name: 'api',
    command: `"${requirePython()}" -m dev.server dev --host ${listenHost} --port ${API_PORT}`,
    env: PYTHON_ENVIRONMENT,
  },
  {
    name: 'phone',
    command: `expo start --dev-client --port ${PHONE_PORT} ${isLoopbackOnly ? '--localhost' : ''}`,
    // Expo needs the terminal itself to draw its QR code.
    raw: true,
    env: {
      ...EXPO_ENVIRONMENT,
      ...(isLoopbackOnly && HEADLESS_ENVIRONMENT),
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      EXPO_PUBLIC_API_URL: `http://${host}:${API_PORT}`,
    },
  },
  {
    name: 'preview',
    command: `expo start dev/preview --localhost --port ${PREVIEW_PORT}`,
    env: {
      ...EXPO_ENVIRONMENT,
      ...HEADLESS_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: `http://${LOOPBACK_HOST}:${API_PORT}`,
    },
  },
];

console.log(`API              http://${host}:${API_PORT}`);
console.log(`Expo (phone)     http://${host}:${PHONE_PORT}`);
console.log(`Browser preview  http://localhost:${PREVIEW_PORT}`);

concurrently(commands, { killOthersOn: ['failure', 'success'] }).result.catch(() => {
  process.exitCode = 1;
});
