import { useQuery } from '@tanstack/react-query';

import { fetchAllItems } from './usePagedQuery';
import { useResourceMutation } from './useResourceMutation';
import { deleteSite, listSites, saveSite } from '../services/api/sites';

/** Every site, so the site picker can search offline. */
export function useSitesQuery() {
  return useQuery({ queryKey: ['sites'], queryFn: () => fetchAllItems(listSites) });
}

export function useSaveSiteMutation() {
  return useResourceMutation('site', saveSite);
}

export function useDeleteSiteMutation() {
  return useResourceMutation('site', deleteSite);
}
