import { useQuery } from '@tanstack/react-query';

import { usePagedQuery } from './usePagedQuery';
import { useResourceMutation } from './useResourceMutation';
import * as vacationApi from '../services/api/vacation';

export function useVacationBalanceQuery(userId) {
  return useQuery({
    queryKey: ['vacation', 'balance', { userId }],
    queryFn: () => vacationApi.getVacationBalance(userId),
  });
}

export function useLedgerQuery(userId) {
  return usePagedQuery(['vacation', 'ledger'], vacationApi.listLedgerEntries, { userId });
}

export function useGrantStatusQuery() {
  return useQuery({ queryKey: ['vacation', 'grants'], queryFn: vacationApi.getGrantStatus });
}

export function useCreateAdjustmentMutation() {
  return useResourceMutation('vacation', vacationApi.createAdjustment);
}

export function useGrantEntitlementsMutation() {
  return useResourceMutation('vacation', vacationApi.grantEntitlements);
}
