import { useQuery } from '@tanstack/react-query';

import { useResourceMutation } from './useResourceMutation';
import { getContractor, getContractorOptions, updateContractor } from '../services/api/contractor';

const CONTRACTOR_KEY = ['contractor'];

export function useContractorQuery() {
  return useQuery({ queryKey: CONTRACTOR_KEY, queryFn: getContractor });
}

export function useContractorOptionsQuery() {
  return useQuery({
    queryKey: ['contractorOptions'],
    queryFn: getContractorOptions,
    staleTime: 'static',
    meta: { isTemporary: true },
  });
}

export function useUpdateContractorMutation() {
  return useResourceMutation('contractor', updateContractor, () => CONTRACTOR_KEY);
}
