import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { probeServer } from '../services/api/reachability';
import { useIsOffline } from '../store/networkStore';
import { showErrorToast } from '../store/toastStore';
import { colors } from '../theme/tokens';

/** Returns a pull-to-refresh control that refetches `queries`, or undefined without any. */
export function useRefreshControl(queries) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOffline = useIsOffline();

  async function refetchQueries() {
    const results = await Promise.all(queries.map((query) => query.refetch()));
    const error = results.find((result) => result.error?.isTransient)?.error;
    if (error && error.code !== 'cancelled') showErrorToast(error);
  }

  async function refreshScreen() {
    setIsRefreshing(true);
    // A refetch would wait for the connection, and the spinner with it.
    await (isOffline ? probeServer() : refetchQueries());
    setIsRefreshing(false);
  }

  if (queries.length === 0) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshScreen}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
}
