import { convertAxiosError, HttpError } from './HttpError';
import { probeServer } from './reachability';
import { transport } from './transport';
import { endSession, saveAuthentication } from '../../store/sessionLifecycle';
import { getSignedInUserId, useSessionStore } from '../../store/sessionStore';

const UNAUTHORIZED_STATUS = 401;

/** Maps a tokens object to its running refresh, so parallel 401s share one call. */
const activeRefreshes = new WeakMap();

/** Sends a call without credentials. Resolves to the response body or rejects with an HttpError. */
export async function sendAnonymousCall(config) {
  const startTime = performance.now();
  try {
    return (await transport.request(config)).data;
  } catch (axiosError) {
    const error = convertAxiosError(axiosError, performance.now() - startTime);
    if (error.isTransient) probeServer();
    throw error;
  }
}

/** Keeps a call of one user from finishing, or being retried, in the session of the next. */
function checkSameUser(userId) {
  if (userId === null || userId !== getSignedInUserId()) {
    throw new HttpError({ code: 'cancelled', message: `session of userId=${userId} has ended` });
  }
}

async function rotateTokens({ refreshToken }, userId) {
  try {
    const config = { method: 'post', url: '/auth/refresh', data: { refreshToken } };
    const authentication = await sendAnonymousCall(config);
    checkSameUser(userId);
    await saveAuthentication(authentication);
  } catch (error) {
    if (error.status === UNAUTHORIZED_STATUS && userId === getSignedInUserId()) {
      await endSession(error.code === 'session_revoked' ? error.code : 'session_expired');
    }
    throw error;
  }
}

async function refreshSession(refusedTokens, userId) {
  const isCurrent = refusedTokens === useSessionStore.getState().tokens;
  if (isCurrent && !activeRefreshes.has(refusedTokens)) {
    const refresh = rotateTokens(refusedTokens, userId);
    activeRefreshes.set(
      refusedTokens,
      refresh.finally(() => activeRefreshes.delete(refusedTokens)),
    );
  }
  await activeRefreshes.get(refusedTokens);
}

function sendWithAccessToken(config, userId) {
  checkSameUser(userId);
  const { accessToken } = useSessionStore.getState().tokens;
  const headers = { ...config.headers, Authorization: `Bearer ${accessToken}` };
  return sendAnonymousCall({ ...config, headers });
}

async function sendWithRefresh(config, userId) {
  const { tokens } = useSessionStore.getState();
  try {
    return await sendWithAccessToken(config, userId);
  } catch (error) {
    if (error.status !== UNAUTHORIZED_STATUS) throw error;
    await refreshSession(tokens, userId);
    return sendWithAccessToken(config, userId);
  }
}

async function sendAuthenticatedCall(config) {
  const userId = getSignedInUserId();
  try {
    const body = await sendWithRefresh(config, userId);
    checkSameUser(userId);
    return body;
  } catch (error) {
    if (error.code === 'account_disabled' && userId === getSignedInUserId()) {
      await endSession(error.code);
    }
    checkSameUser(userId);
    throw error;
  }
}

/** Calls the API as the signed-in user. Each method resolves to the response body. */
export const httpClient = {
  request: sendAuthenticatedCall,
  get: (url, params) => sendAuthenticatedCall({ method: 'get', url, params }),
  post: (url, data) => sendAuthenticatedCall({ method: 'post', url, data }),
  put: (url, data) => sendAuthenticatedCall({ method: 'put', url, data }),
  delete: (url, params) => sendAuthenticatedCall({ method: 'delete', url, params }),
  /** Updates the record if it has a version, and creates it otherwise. */
  save: (url, record) =>
    record.version ? httpClient.put(`${url}/${record.id}`, record) : httpClient.post(url, record),
};
