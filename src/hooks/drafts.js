import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { cacheRequestDraft } from './requests';
import { cacheTimesheetDraft } from './timesheets';
import { syncDraft } from '../services/drafts/draftSync';
import { getDraft, useDraftStore } from '../store/draftStore';
import { useIsOffline } from '../store/networkStore';
import { invalidateResources } from '../store/queryCache';
import { showErrorToast } from '../store/toastStore';
import { sumDecimals } from '../utils/numbers';

const SYNC_RETRY_INTERVAL_MS = 3000;

function useFilteredDrafts(isIncluded) {
  return useDraftStore(useShallow((state) => Object.values(state.drafts).filter(isIncluded)));
}

/** @returns {import('../store/draftStore').Draft[]} Oldest first. */
export function useQueuedDrafts(kind) {
  return useFilteredDrafts((draft) => draft.kind === kind);
}

export function useRefusedDrafts() {
  return useFilteredDrafts((draft) => draft.failure);
}

/** @returns {import('../store/draftStore').Draft | undefined} */
export function useQueuedDraft(id) {
  return useDraftStore((state) => state.drafts[id]);
}

/** Adds the requests that exist only on this phone to the server's `statusCounts`. */
export function useStatusCounts(statusCounts) {
  const newDrafts = useQueuedDrafts('request').filter((draft) => draft.baseVersion === null);
  return statusCounts && { ...statusCounts, draft: statusCounts.draft + newDrafts.length };
}

/** The summary of a week, with the hours of its queued draft if it has one. */
export function useWeekWithDraft(week) {
  const draft = useQueuedDraft(week.weekStart);
  if (!draft) return week;
  const totalHours = sumDecimals(draft.content.entries.map((entry) => entry.regularHours));
  return { ...week, status: week.status ?? 'draft', totalHours };
}

export function useSyncDraft() {
  const queryClient = useQueryClient();
  return useCallback(
    async ({ id, kind }) => {
      try {
        const cacheRecord = kind === 'request' ? cacheRequestDraft : cacheTimesheetDraft;
        const record = await syncDraft(id, (savedRecord) => cacheRecord(queryClient, savedRecord));
        invalidateResources(queryClient, [kind]);
        return record;
      } catch (error) {
        if (error.isStale) invalidateResources(queryClient, [kind]);
        throw error;
      }
    },
    [queryClient],
  );
}

/** False for a draft that a sync has changed or removed since the last render. */
function isCurrentDraft(draft) {
  return draft === getDraft(draft.id);
}

/** Uploads the queued drafts while the app is online. It never submits one. */
export function useBackgroundDraftSync() {
  const syncQueuedDraft = useSyncDraft();
  const isOffline = useIsOffline();
  const pendingDrafts = useFilteredDrafts((draft) => !draft.failure);

  useEffect(() => {
    if (isOffline || pendingDrafts.length === 0) return undefined;

    function syncPendingDrafts() {
      for (const draft of pendingDrafts.filter(isCurrentDraft)) {
        syncQueuedDraft(draft).catch((error) => {
          if (!error.isTransient) showErrorToast(error);
        });
      }
    }

    syncPendingDrafts();
    const intervalId = setInterval(syncPendingDrafts, SYNC_RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isOffline, pendingDrafts, syncQueuedDraft]);
}
