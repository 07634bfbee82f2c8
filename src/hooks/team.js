import { useQuery } from '@tanstack/react-query';

import { fetchAllItems, usePagedQuery } from './usePagedQuery';
import { listAbsences, listMissingTimesheets } from '../services/api/team';
import { getMonthRange } from '../utils/calendar';

export function useAbsencesQuery(month) {
  return useQuery({
    queryKey: ['team', 'absences', month],
    queryFn: () => fetchAllItems(listAbsences, getMonthRange(month)),
  });
}

export function useMissingTimesheetsQuery(weekStart) {
  return usePagedQuery(['team', 'missingTimesheets'], listMissingTimesheets, { weekStart });
}
