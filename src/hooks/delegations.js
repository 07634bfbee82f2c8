import { usePagedQuery } from './usePagedQuery';
import { useResourceMutation } from './useResourceMutation';
import { createDelegation, deleteDelegation, listDelegations } from '../services/api/delegations';

export function useDelegationsQuery(userId) {
  return usePagedQuery(['delegations'], listDelegations, { userId });
}

export function useCreateDelegationMutation() {
  return useResourceMutation('delegation', createDelegation);
}

export function useDeleteDelegationMutation() {
  return useResourceMutation('delegation', deleteDelegation);
}
