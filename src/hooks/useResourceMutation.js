import { useMutation, useQueryClient } from '@tanstack/react-query';

import { invalidateResources } from '../store/queryCache';

/**
 * Returns an async function that runs a write and then reloads whatever shows `resource`.
 * @param {(record: object) => unknown[]} [getRecordKey] The query that takes the returned record.
 */
export function useResourceMutation(resource, mutationFn, getRecordKey) {
  const queryClient = useQueryClient();
  const { mutateAsync } = useMutation({
    mutationFn: (variables) => mutationFn(variables),
    onSuccess: (record) => {
      if (getRecordKey) queryClient.setQueryData(getRecordKey(record), record);
      invalidateResources(queryClient, [resource]);
    },
    onError: (error) => {
      if (error.isStale || error.code === 'not_found') invalidateResources(queryClient, [resource]);
    },
  });
  return mutateAsync;
}
