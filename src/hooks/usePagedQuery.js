import { useInfiniteQuery } from '@tanstack/react-query';

import { MAX_PAGE_SIZE } from '../utils/limits';

function selectItems({ pages }) {
  return pages.flatMap((page) => page.items);
}

/** Queries a `{items, nextCursor}` list. `data` is the items of every loaded page. */
export function usePagedQuery(queryKey, fetchPage, params = {}) {
  return useInfiniteQuery({
    queryKey: [...queryKey, params],
    queryFn: ({ pageParam }) => fetchPage({ ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems,
    meta: { isTemporary: Boolean(params.search) },
  });
}

/** Fetches the items of a list up to its end, or up to `maxCount`. */
export async function fetchAllItems(fetchPage, params = {}, maxCount = Infinity) {
  const items = [];
  let cursor = null;
  do {
    const page = await fetchPage({ ...params, cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor && items.length < maxCount);
  return items.slice(0, maxCount);
}
