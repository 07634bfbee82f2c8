import { useQuery } from '@tanstack/react-query';

import { usePagedQuery } from './usePagedQuery';
import { useResourceMutation } from './useResourceMutation';
import * as timesheetsApi from '../services/api/timesheets';

function buildTimesheetKey({ id }) {
  return ['timesheets', 'detail', id];
}

function buildWeekKey(weekStart) {
  return ['timesheets', 'week', weekStart];
}

export function cacheTimesheetDraft(queryClient, timesheet) {
  queryClient.setQueryData(
    buildWeekKey(timesheet.weekStart),
    (week) => week && { ...week, timesheet },
  );
}

export function useWeeksQuery(userId) {
  return usePagedQuery(['timesheets', 'weeks'], timesheetsApi.listWeeks, { userId });
}

export function useWeekQuery(weekStart) {
  return useQuery({
    queryKey: buildWeekKey(weekStart),
    queryFn: () => timesheetsApi.getWeek(weekStart),
  });
}

export function useTimesheetQuery(id) {
  return useQuery({
    queryKey: buildTimesheetKey({ id }),
    queryFn: () => timesheetsApi.getTimesheet(id),
  });
}

export function useTimesheetActionMutation() {
  return useResourceMutation('timesheet', timesheetsApi.postTimesheetAction, buildTimesheetKey);
}
