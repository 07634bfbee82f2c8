import { useQuery } from '@tanstack/react-query';

import { useWeekStart } from './account';
import { usePagedQuery } from './usePagedQuery';
import { useResourceMutation } from './useResourceMutation';
import * as requestsApi from '../services/api/requests';

export function buildRequestKey({ id }) {
  return ['requests', 'detail', id];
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
