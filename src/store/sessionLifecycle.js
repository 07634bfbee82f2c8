/** Starts, restores and ends the session, and keeps device storage in step with it. */
import isEqual from 'fast-deep-equal';

import { closeDraftStore, openDraftStore } from './draftStore';
import { getSignedInUserId, useSessionStore } from './sessionStore';
import { dismissToast } from './toastStore';

const INACTIVITY_TIMEOUT_MS = 60 * 60 * 1000;
const TOKENS_KEY = 'crewdesk.tokens';
// Every per-user key except "drafts", which outlives the session.
const SESSION_KEYS = ['account', 'lastTouchAt', 'queries'];

let device;

function buildStorageKey(userId, key) {
  return `crewdesk:${userId}:${key}`;
}

/** Storage under the keys of one user. A write that arrives after the session ended is dropped. */
export function createUserStorage(userId) {
  const { keyValueStorage } = device;
  return {
    getItem: (key) => keyValueStorage.getItem(buildStorageKey(userId, key)),
    removeItem: (key) => keyValueStorage.removeItem(buildStorageKey(userId, key)),
    async setItem(key, value) {
      if (getSignedInUserId() !== userId) return;
      await keyValueStorage.setItem(buildStorageKey(userId, key), value);
    },
  };
}

export function hasInactivityExpired(lastTouchAt) {
  return Date.now() - lastTouchAt >= INACTIVITY_TIMEOUT_MS;
}

export async function saveAccount(account) {
  if (isEqual(account, useSessionStore.getState().account)) return;
  useSessionStore.setState({ account });
  await createUserStorage(account.id).setItem('account', JSON.stringify(account));
}

export async function saveLastTouch() {
  const lastTouchAt = Date.now();
  useSessionStore.setState({ lastTouchAt });
  await createUserStorage(getSignedInUserId()).setItem('lastTouchAt', String(lastTouchAt));
}

/** Stores the response of a sign-in or a refresh. */
export async function saveAuthentication({ accessToken, refreshToken, user }) {
  const tokens = { accessToken, refreshToken };
  useSessionStore.setState({ tokens, endReason: null });
  await Promise.all([
    saveAccount(user),
    device.tokenStorage.setItem(TOKENS_KEY, JSON.stringify({ userId: user.id, ...tokens })),
  ]);
}

export async function startSession(authentication) {
  await openDraftStore(createUserStorage(authentication.user.id));
  await Promise.all([saveAuthentication(authentication), saveLastTouch()]);
}

async function deleteSessionData(userId) {
  await Promise.all([
    ...SESSION_KEYS.map(createUserStorage(userId).removeItem),
    device.files.clearFileCache(),
    device.tokenStorage.removeItem(TOKENS_KEY),
  ]);
}

/** Returns to Sign-in. Unsynced drafts stay in the user's storage. */
export async function endSession(endReason = null) {
  const userId = getSignedInUserId();
  if (!userId) return;
  useSessionStore.setState({ ...useSessionStore.getInitialState(), endReason });
  closeDraftStore();
  dismissToast();
  await deleteSessionData(userId);
}

/** Runs once at start-up, before any other function of this module. */
export async function restoreSession(appDevice) {
  device = appDevice;
  useSessionStore.setState(useSessionStore.getInitialState());

  const storedTokens = await device.tokenStorage.getItem(TOKENS_KEY);
  if (!storedTokens) return;
  const { userId, ...tokens } = JSON.parse(storedTokens);
  const storage = createUserStorage(userId);
  const account = JSON.parse(await storage.getItem('account'));
  const lastTouchAt = Number(await storage.getItem('lastTouchAt'));

  // The iOS keychain survives a reinstall, so tokens can exist without an account.
  if (!account || hasInactivityExpired(lastTouchAt)) {
    useSessionStore.setState({ endReason: account ? 'session_expired' : null });
    await deleteSessionData(userId);
    return;
  }
  await openDraftStore(storage);
  useSessionStore.setState({ account, tokens, lastTouchAt });
}
