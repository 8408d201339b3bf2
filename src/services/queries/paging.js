/** Spread into `useInfiniteQuery` for a `{items, nextCursor}` route. `data` is then a flat list. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
  select: flattenPages,
};

/** An item whose sort key changes between two calls can be on two pages; it is listed once. */
export function flattenPages({ pages }) {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

export function takeFirstPages({ pages, pageParams }, pageCount) {
  return { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) };
}
