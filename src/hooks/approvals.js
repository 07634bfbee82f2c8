import { useQuery } from '@tanstack/react-query';

import { fetchAllItems, usePagedQuery } from './usePagedQuery';
import { useResourceMutation } from './useResourceMutation';
import { approveItems, getApprovalCounts, listApprovals } from '../services/api/approvals';
import { MAX_BULK_ITEM_COUNT } from '../utils/limits';

export function useApprovalsQuery(type) {
  return usePagedQuery(['approvals', 'list'], listApprovals, { type });
}

export function useApprovalCountsQuery() {
  return useQuery({ queryKey: ['approvals', 'counts'], queryFn: getApprovalCounts });
}

/** The items that Select all takes, including those on pages that are not loaded. */
export async function fetchUnflaggedApprovals(type) {
  const items = await fetchAllItems(listApprovals, { type }, MAX_BULK_ITEM_COUNT);
  return items.filter((item) => item.flags.length === 0);
}

export function useApproveItemsMutation() {
  return useResourceMutation('request', (items) =>
    approveItems({ items: items.map(({ kind, id, version }) => ({ kind, id, version })) }),
  );
}
