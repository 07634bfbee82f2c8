import { useQuery } from '@tanstack/react-query';

import { fetchAllItems } from './usePagedQuery';
import { useResourceMutation } from './useResourceMutation';
import { deleteDependent, listDependents, saveDependent } from '../services/api/dependents';

export function useDependentsQuery(userId) {
  return useQuery({
    queryKey: ['dependents', { userId }],
    queryFn: () => fetchAllItems(listDependents, { userId }),
  });
}

export function useSaveDependentMutation() {
  return useResourceMutation('dependent', saveDependent);
}

export function useDeleteDependentMutation() {
  return useResourceMutation('dependent', deleteDependent);
}
