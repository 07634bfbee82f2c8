import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { usePagedQuery } from './usePagedQuery';
import { useResourceMutation } from './useResourceMutation';
import * as candidatesApi from '../services/api/candidates';

function buildCandidateKey({ id }) {
  return ['candidates', 'detail', id];
}

export function useCandidatesQuery(filters) {
  return usePagedQuery(['candidates', 'list'], candidatesApi.listCandidates, filters);
}

export function useCandidateCountsQuery(search) {
  return useQuery({
    queryKey: ['candidates', 'counts', search],
    queryFn: () => candidatesApi.getCandidateCounts({ search }),
    placeholderData: keepPreviousData,
  });
}

export function useCandidateQuery(id) {
  return useQuery({
    queryKey: buildCandidateKey({ id }),
    queryFn: () => candidatesApi.getCandidate(id),
    enabled: Boolean(id),
  });
}

export function useSaveCandidateMutation() {
  return useResourceMutation('candidate', candidatesApi.saveCandidate, buildCandidateKey);
}

export function useDeleteCandidateMutation() {
  return useResourceMutation('candidate', candidatesApi.deleteCandidate);
}

export function useDeleteCandidateDocumentMutation() {
  return useResourceMutation('candidate', candidatesApi.deleteCandidateDocument);
}
