import { useQuery } from '@tanstack/react-query';

import { fetchAllItems } from './usePagedQuery';
import { useResourceMutation } from './useResourceMutation';
import * as holidaysApi from '../services/api/holidays';

/** Every holiday, so the vacation form can count working days offline. */
export function useHolidaysQuery() {
  return useQuery({
    queryKey: ['holidays'],
    queryFn: () => fetchAllItems(holidaysApi.listHolidays),
  });
}

export function useHolidayCountriesQuery() {
  return useQuery({
    queryKey: ['holidayCountries'],
    queryFn: () => fetchAllItems(holidaysApi.listHolidayCountries),
    staleTime: 'static',
    meta: { isTemporary: true },
  });
}

export function useSaveHolidayMutation() {
  return useResourceMutation('holiday', holidaysApi.saveHoliday);
}

export function useImportHolidaysMutation() {
  return useResourceMutation('holiday', holidaysApi.importHolidays);
}

export function useDeleteHolidayMutation() {
  return useResourceMutation('holiday', holidaysApi.deleteHoliday);
}
