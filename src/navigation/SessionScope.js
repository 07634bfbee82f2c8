import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount, useAccountSync, useWeekStart } from '../hooks/account';
import { useDashboardQuery } from '../hooks/dashboard';
import { useDependentsQuery } from '../hooks/dependents';
import { useBackgroundDraftSync } from '../hooks/drafts';
import { useHolidaysQuery } from '../hooks/holidays';
import { useSitesQuery } from '../hooks/sites';
import { useWeekQuery } from '../hooks/timesheets';
import { useInactivityTimeout } from '../hooks/useInactivityTimeout';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { createPersistOptions, createQueryClient } from '../store/queryCache';
import { createUserStorage } from '../store/sessionLifecycle';
import { addDays, DAYS_PER_WEEK } from '../utils/calendar';

/** Keeps cached what the forms need offline, even if the user has not opened them yet. */
function OfflineFormData() {
  const weekStart = useWeekStart();
  useSitesQuery();
  useHolidaysQuery();
  useDependentsQuery();
  useWeekQuery(weekStart);
  useWeekQuery(addDays(weekStart, -DAYS_PER_WEEK));
  return null;
}

function SessionServices() {
  const homeQuery = useDashboardQuery(useAccount().role);
  useAccountSync();
  useLiveUpdates();
  useBackgroundDraftSync();
  // On a slow connection, Home loads first.
  return homeQuery.isFetchedAfterMount && <OfflineFormData />;
}

function SessionContent({ children }) {
  const recordTouch = useInactivityTimeout();
  if (useIsRestoring()) return null;

  function observeTouch() {
    recordTouch();
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={observeTouch} style={styles.content}>
      <SessionServices />
      {children}
    </View>
  );
}

/** Gives one signed-in user their own query cache, live connection, draft sync and timeout. */
export function SessionScope({ userId, children }) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(createUserStorage(userId)));

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <SessionContent>{children}</SessionContent>
    </PersistQueryClientProvider>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
