import { create } from 'zustand';

/**
 * @typedef {object} SessionState
 * @property {import('../services/api/schema').Account | null} account
 * @property {{ accessToken: string, refreshToken: string } | null} tokens
 * @property {number} lastTouchAt Milliseconds since the epoch.
 * @property {string | null} endReason The error code that Sign-in explains.
 */

/** @type {import('zustand').UseBoundStore<import('zustand').StoreApi<SessionState>>} */
export const useSessionStore = create(() => ({
  account: null,
  tokens: null,
  lastTouchAt: 0,
  endReason: null,
}));

export function getSignedInUserId() {
  return useSessionStore.getState().account?.id ?? null;
}
