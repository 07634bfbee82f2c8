import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsAppActive } from './useIsAppActive';
import { revokeSession } from '../services/api/auth';
import { endSession, hasInactivityExpired, saveLastTouch } from '../store/sessionLifecycle';
import { useSessionStore } from '../store/sessionStore';

const CHECK_INTERVAL_MS = 10_000;
const TOUCH_RESOLUTION_MS = 5000;

function endExpiredSession() {
  const { tokens, lastTouchAt } = useSessionStore.getState();
  if (!tokens || !hasInactivityExpired(lastTouchAt)) return false;
  revokeSession(tokens.refreshToken);
  endSession('session_expired');
  return true;
}

/** Ends the session 60 minutes after the last touch. Returns the handler that records a touch. */
export function useInactivityTimeout() {
  const queryClient = useQueryClient();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isAppActive) return undefined;
    endExpiredSession();
    const intervalId = setInterval(endExpiredSession, CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isAppActive]);

  return function recordTouch() {
    const isRecent = Date.now() - useSessionStore.getState().lastTouchAt < TOUCH_RESOLUTION_MS;
    if (isRecent || endExpiredSession()) return;
    saveLastTouch();
    // The server counts calls, not touches. This keeps its session alive during a long form.
    queryClient.refetchQueries({ queryKey: ['account'], stale: true }, { cancelRefetch: false });
  };
}
