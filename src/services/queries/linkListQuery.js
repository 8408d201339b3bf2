import { listLinks } from '../api/links';
import { SAVED_QUERY } from '../persistence/savedQueries';
import { DEFAULT_LINK_FILTERS, linkKeys } from './linkCache';
import { CURSOR_PAGING } from './paging';

const PAGE_SIZE = 100;

/** The options of the infinite query for `filters`. Only the unfiltered list is saved. */
export function buildLinkListQuery(apiClient, filters) {
  const { search, tag, sort } = { ...DEFAULT_LINK_FILTERS, ...filters };
  const isUnfiltered = !search && !tag && sort === DEFAULT_LINK_FILTERS.sort;
  const params = { search: search || undefined, tag: tag || undefined, sort, limit: PAGE_SIZE };
  return {
    ...CURSOR_PAGING,
    ...(isUnfiltered && SAVED_QUERY),
    queryKey: linkKeys.list(filters),
    queryFn: ({ pageParam, signal }) =>
      listLinks(apiClient, { ...params, cursor: pageParam }, signal),
  };
}
