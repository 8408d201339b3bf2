export const MAX_REFETCH_PAGE_COUNT = 5;

/** A refetch requests every loaded page in sequence, so a long list is refetched only on demand. */
export function canRefetchAutomatically(query) {
  return (query.state.data?.pages.length ?? 0) <= MAX_REFETCH_PAGE_COUNT;
}

/** Spread into `useInfiniteQuery` for a `{items, nextCursor}` route. `data` is then a flat list. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
  select: flattenPages,
  refetchOnReconnect: canRefetchAutomatically,
  refetchOnWindowFocus: canRefetchAutomatically,
};

/** An item whose sort key changes between two calls can be on two pages; it is listed once. */
export function flattenPages({ pages }) {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

export function takeFirstPages({ pages, pageParams }, pageCount) {
  return { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) };
}
