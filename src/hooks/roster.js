import { useQuery } from '@tanstack/react-query';

import { usePagedQuery } from './usePagedQuery';
import { getRosterSummary, listRosterEntries } from '../services/api/roster';

export function useRosterSummaryQuery() {
  return useQuery({ queryKey: ['roster', 'summary'], queryFn: getRosterSummary });
}

export function useRosterEntriesQuery(filters) {
  return usePagedQuery(['roster', 'entries'], listRosterEntries, filters);
}
