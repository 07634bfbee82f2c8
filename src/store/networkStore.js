import { create } from 'zustand';

/** `isConnected` is the phone's own state; `isServerReachable` is the result of the last probe. */
export const useNetworkStore = create(() => ({ isConnected: true, isServerReachable: true }));

function selectIsOffline({ isConnected, isServerReachable }) {
  return !isConnected || !isServerReachable;
}

export function useIsOffline() {
  return useNetworkStore(selectIsOffline);
}
