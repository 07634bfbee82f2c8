import { useQuery } from '@tanstack/react-query';

import { useWeekStart } from './account';
import { usePagedQuery } from './usePagedQuery';
import { useResourceMutation } from './useResourceMutation';
import * as requestsApi from '../services/api/requests';

function buildRequestKey({ id }) {
  return ['requests', 'detail', id];
}

function prependUnlistedRequest(list, request) {
  const isListed = list?.pages.some(({ items }) => items.some(({ id }) => id === request.id));
  if (!list || isListed) return undefined;
  const [firstPage, ...laterPages] = list.pages;
  return {
    ...list,
    pages: [{ ...firstPage, items: [request, ...firstPage.items] }, ...laterPages],
  };
}

/** Shows a synced draft in the user's own lists until they are fetched again. */
export function cacheRequestDraft(queryClient, request) {
  queryClient.setQueryData(buildRequestKey(request), request);
  for (const filters of [{}, { status: request.status }]) {
    queryClient.setQueryData(['requests', 'list', filters], (list) =>
      prependUnlistedRequest(list, request),
    );
  }
}

export function useRequestsQuery(filters) {
  return usePagedQuery(['requests', 'list'], requestsApi.listRequests, filters);
}

export function useRequestQuery(id, options) {
  return useQuery({
    queryKey: buildRequestKey({ id }),
    queryFn: () => requestsApi.getRequest(id),
    ...options,
  });
}

export function useRequestFactsQuery(id, options) {
  return useQuery({
    queryKey: ['requests', 'facts', id],
    queryFn: () => requestsApi.getRequestFacts(id),
    ...options,
  });
}

/** The limits for the week that contains `date`, or today. */
export function useRequestLimitsQuery(date) {
  const weekStart = useWeekStart(date);
  return useQuery({
    queryKey: ['requests', 'limits', weekStart],
    queryFn: () => requestsApi.getRequestLimits(weekStart),
  });
}

export function useRequestActionMutation() {
  return useResourceMutation('request', requestsApi.postRequestAction, buildRequestKey);
}

export function useDeleteRequestMutation() {
  return useResourceMutation('request', requestsApi.deleteRequest);
}
