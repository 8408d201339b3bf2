export const DEFAULT_LINK_FILTERS = { search: '', tag: '', sort: 'newest' };

export const linkKeys = {
  all: ['links'],
  lists: ['links', 'list'],
  list: (filters) => ['links', 'list', { ...DEFAULT_LINK_FILTERS, ...filters }],
  detail: (linkId) => ['links', 'detail', linkId],
  tags: ['links', 'tags'],
};

function updateLists(queryClient, queryKey, updateItems) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { data, dataUpdatedAt } = query.state;
    if (data) {
      const pages = data.pages.map((page, pageIndex) => ({
        ...page,
        items: updateItems(page.items, pageIndex),
      }));
      // Keeps `dataUpdatedAt`, since the other items were not refetched.
      queryClient.setQueryData(query.queryKey, { ...data, pages }, { updatedAt: dataUpdatedAt });
    }
  }
}

export function findListedLink(queryClient, linkId) {
  return queryClient
    .getQueriesData({ queryKey: linkKeys.lists })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((link) => link.id === linkId);
}

export function prependListedLink(queryClient, link) {
  updateLists(queryClient, linkKeys.list(), (items, pageIndex) => {
    const otherItems = items.filter((item) => item.id !== link.id);
    return pageIndex === 0 ? [link, ...otherItems] : otherItems;
  });
}

export function replaceListedLink(queryClient, link) {
  updateLists(queryClient, linkKeys.lists, (items) =>
    items.map((item) => (item.id === link.id ? link : item)),
  );
}

export function removeListedLink(queryClient, linkId) {
  updateLists(queryClient, linkKeys.lists, (items) => items.filter((item) => item.id !== linkId));
}
