import { useQuery } from '@tanstack/react-query';

import { fetchAllItems, usePagedQuery } from './usePagedQuery';
import { useResourceMutation } from './useResourceMutation';
import * as processingApi from '../services/api/processing';
import { MAX_BULK_ITEM_COUNT } from '../utils/limits';

/** The queue of approved requests or, with `search`, the matching requests in any status. */
export function useProcessingQuery({ type, search }) {
  const fetchPage = search ? processingApi.searchRequests : processingApi.listProcessingQueue;
  return usePagedQuery(['processing', 'list'], fetchPage, { type, search });
}

export function useProcessingCountsQuery() {
  return useQuery({
    queryKey: ['processing', 'counts'],
    queryFn: processingApi.getProcessingCounts,
  });
}

export function fetchProcessingQueue(type) {
  return fetchAllItems(processingApi.listProcessingQueue, { type }, MAX_BULK_ITEM_COUNT);
}

export function useProcessRequestsMutation() {
  return useResourceMutation('request', ({ requests, processedRef }) =>
    processingApi.processRequests({
      items: requests.map(({ id, version }) => ({ id, version })),
      processedRef,
    }),
  );
}
