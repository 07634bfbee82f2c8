import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDevice } from './useDevice';
import { useIsAppActive } from './useIsAppActive';
import { probeServer } from '../services/api/reachability';
import { useIsOffline, useNetworkStore } from '../store/networkStore';

const PROBE_INTERVAL_MS = 3000;

/** Keeps the network store current, and pauses queries while the app is offline. */
export function useNetworkMonitor() {
  const { network } = useDevice();
  const isAppActive = useIsAppActive();
  const isOffline = useIsOffline();
  const needsProbe = useNetworkStore((state) => state.isConnected && !state.isServerReachable);

  useEffect(
    () => network.subscribe((isConnected) => useNetworkStore.setState({ isConnected })),
    [network],
  );
  useEffect(() => onlineManager.setOnline(!isOffline), [isOffline]);
  useEffect(() => focusManager.setFocused(isAppActive), [isAppActive]);

  useEffect(() => {
    if (!needsProbe || !isAppActive) return undefined;
    const intervalId = setInterval(probeServer, PROBE_INTERVAL_MS);
    probeServer();
    return () => clearInterval(intervalId);
  }, [needsProbe, isAppActive]);
}
