import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useIsAppActive } from './useIsAppActive';
import { openLiveConnection } from '../services/api/liveConnection';
import { useIsOffline } from '../store/networkStore';
import { invalidateResources } from '../store/queryCache';

// A bulk action sends one event for each item; one refetch covers them all.
const BATCH_DELAY_MS = 200;
const MAX_BATCH_DELAY_MS = 2000;

/** Refetches what the server reports as changed, while the app is online and in the foreground. */
export function useLiveUpdates() {
  const queryClient = useQueryClient();
  const isAppActive = useIsAppActive();
  const isOffline = useIsOffline();
  const changedResourcesRef = useRef(new Set());

  const scheduleRefetch = useDebouncedCallback(
    () => {
      invalidateResources(queryClient, [...changedResourcesRef.current]);
      changedResourcesRef.current.clear();
    },
    BATCH_DELAY_MS,
    { maxWait: MAX_BATCH_DELAY_MS },
  );

  useEffect(() => {
    if (isOffline || !isAppActive) return undefined;
    return openLiveConnection({
      onChange: (resource) => {
        changedResourcesRef.current.add(resource);
        scheduleRefetch();
      },
      onGap: () => queryClient.invalidateQueries(),
      // An HTTP call refreshes the tokens, or ends the session with the server's reason.
      onSessionRefused: () => queryClient.invalidateQueries({ queryKey: ['account'] }),
    });
  }, [isOffline, isAppActive, queryClient, scheduleRefetch]);
}
