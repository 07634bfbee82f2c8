import { transport } from './transport';
import { useSessionStore } from '../../store/sessionStore';

const SESSION_CLOSE_CODES = [4401, 4403];
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Exponential backoff. The jitter keeps a whole camp from reconnecting at the same instant. */
function getReconnectDelay(failureCount) {
  const delay = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delay * (0.5 + Math.random() / 2);
}

/**
 * Keeps a WebSocket to /events open until the returned function is called.
 * @param {object} handlers
 * @param {(resource: string) => void} handlers.onChange
 * @param {() => void} handlers.onGap Changes may have been missed.
 * @param {() => void} handlers.onSessionRefused The access token or the session is not valid.
 */
export function openLiveConnection({ onChange, onGap, onSessionRefused }) {
  let socket;
  let reconnectTimeoutId;
  let failureCount = 0;

  function handleOpen() {
    socket.send(JSON.stringify({ accessToken: useSessionStore.getState().tokens?.accessToken }));
  }

  function handleMessage({ data }) {
    const message = JSON.parse(data);
    failureCount = 0;
    if (message.type === 'change') onChange(message.resource);
    else onGap();
  }

  function handleClose({ code }) {
    if (SESSION_CLOSE_CODES.includes(code)) onSessionRefused();
    reconnectTimeoutId = setTimeout(connectSocket, getReconnectDelay(failureCount));
    failureCount += 1;
  }

  function connectSocket() {
    socket = new WebSocket(transport.getUri({ url: '/events' }).replace(/^http/, 'ws'));
    socket.addEventListener('open', handleOpen);
    socket.addEventListener('message', handleMessage);
    socket.addEventListener('close', handleClose);
  }

  connectSocket();

  return function closeLiveConnection() {
    clearTimeout(reconnectTimeoutId);
    socket.removeEventListener('message', handleMessage);
    socket.removeEventListener('close', handleClose);
    socket.removeEventListener('open', handleOpen);
    // Android ignores close() during the handshake.
    socket.addEventListener('open', () => socket.close());
    socket.close();
  };
}
