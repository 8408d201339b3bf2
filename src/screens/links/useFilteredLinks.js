import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { useIsOnline } from '../../services/api/connectivity';
import { SAVED_PAGE_COUNT } from '../../services/persistence/savedQueries';
import { linkKeys } from '../../services/queries/linkCache';
import { invalidateLinkLists, useLinks } from '../../services/queries/links';
import { takeFirstPages } from '../../services/queries/paging';
import { useRefetchOnFocus } from '../../services/queries/useRefetchOnFocus';
import { filterLinks } from '../../utils/filterLinks';

const SEARCH_DELAY_MS = 250;

function useDebouncedSearch(search) {
  const [debouncedSearch, setDebouncedSearch] = useState(search);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedSearch(search), search ? SEARCH_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [search]);
  return debouncedSearch;
}

/** Returns the `links` that match the filters: the server's, or the saved ones while offline. */
export function useFilteredLinks({ search: typedSearch, tag, sort }) {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const search = useDebouncedSearch(typedSearch.trim());
  const { data: savedLinks } = useLinks();
  const query = useLinks({ search, tag, sort });

  const isUsingSavedLinks = !isOnline && (!query.data || query.isPlaceholderData);
  const links = useMemo(
    () =>
      isUsingSavedLinks && savedLinks ? filterLinks(savedLinks, { search, tag, sort }) : query.data,
    [isUsingSavedLinks, savedLinks, query.data, search, tag, sort],
  );

  // A refetch reloads every loaded page in turn, so a pull drops the pages far below the top.
  function refresh() {
    queryClient.setQueryData(
      linkKeys.list({ search, tag, sort }),
      (data) => data && takeFirstPages(data, SAVED_PAGE_COUNT),
    );
    return query.refetch();
  }

  useRefetchOnFocus(() => invalidateLinkLists(queryClient, { cancelRefetch: false }));

  return { query, links, refresh, hasNoLinks: savedLinks?.length === 0 };
}
