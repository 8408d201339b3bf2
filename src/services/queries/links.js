import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { createLink, deleteLink, getLink, listTags, lookUpUrl, updateLink } from '../api/links';
import { SAVED_QUERY } from '../persistence/savedQueries';
import { useApiClient } from '../providers/ApiProvider';
import {
  findListedLink,
  linkKeys,
  prependListedLink,
  removeListedLink,
  replaceListedLink,
} from './linkCache';
import { buildLinkListQuery } from './linkListQuery';
import { canRefetchAutomatically } from './paging';
import { useApiMutation } from './useApiMutation';

const PREVIEW_POLL_STEP_MS = 1000;
const MAX_PREVIEW_POLL_INTERVAL_MS = 15_000;

/** `filters` is `{search, tag, sort}`, all optional. `data` is the list of loaded links. */
export function useLinks(filters) {
  const query = buildLinkListQuery(useApiClient(), filters);
  return useInfiniteQuery({ ...query, placeholderData: keepPreviousData });
}

function getPreviewPollInterval({ state }) {
  return Math.min(PREVIEW_POLL_STEP_MS * (state.dataUpdateCount + 1), MAX_PREVIEW_POLL_INTERVAL_MS);
}

/**
 * Starts from the link's copy in a list, so it works offline, and writes each reply back to the
 * lists. Polls while the preview is pending, unless `options` sets another `refetchInterval`.
 */
export function useLink(linkId, options) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: linkKeys.detail(linkId),
    queryFn: async ({ signal }) => {
      const link = await getLink(apiClient, linkId, signal);
      replaceListedLink(queryClient, link);
      return link;
    },
    initialData: () => findListedLink(queryClient, linkId),
    refetchInterval: (query) =>
      query.state.data?.isPreviewPending ? getPreviewPollInterval(query) : false,
    ...options,
  });
}

/** Keeps a listed `link` up to date until its title and thumbnail have arrived. */
export function usePreviewPolling(link) {
  const { id, isPreviewPending } = link;
  // Links without a pending preview share one disabled query, with a null ID.
  useLink(isPreviewPending ? id : null, {
    enabled: isPreviewPending,
    initialData: isPreviewPending ? link : undefined,
    // Follows the listed copy, which a slow list reply can set back to pending.
    refetchInterval: getPreviewPollInterval,
    notifyOnChangeProps: [],
  });
}

export function useTags() {
  const apiClient = useApiClient();
  return useQuery({
    ...SAVED_QUERY,
    queryKey: linkKeys.tags,
    queryFn: ({ signal }) => listTags(apiClient, signal),
  });
}

/** Reloads the lists and tags, whose order and membership only the server knows. */
export function invalidateLinkLists(queryClient, refetchOptions) {
  const shortLists = { queryKey: linkKeys.lists, predicate: canRefetchAutomatically };
  queryClient.invalidateQueries(shortLists, refetchOptions);
  queryClient.invalidateQueries({ queryKey: linkKeys.tags }, refetchOptions);
}

/** `mutate` takes the fields of `POST /links` and an `idempotencyKey`. */
export function useCreateLink() {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request) => createLink(apiClient, request),
    onSuccess: (link) => {
      queryClient.setQueryData(linkKeys.detail(link.id), link);
      prependListedLink(queryClient, link);
      invalidateLinkLists(queryClient);
    },
  });
}

/** `mutate` takes the fields to change. */
export function useUpdateLink(linkId) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) => updateLink(apiClient, linkId, changes),
    onSuccess: async (link) => {
      // A poll that started before the change would restore the old values.
      await queryClient.cancelQueries({ queryKey: linkKeys.detail(linkId) });
      queryClient.setQueryData(linkKeys.detail(linkId), link);
      replaceListedLink(queryClient, link);
      invalidateLinkLists(queryClient);
    },
  });
}

/** `mutate` takes the link's ID. */
export function useDeleteLink() {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (linkId) => deleteLink(apiClient, linkId),
    onSuccess: (_, linkId) => {
      removeListedLink(queryClient, linkId);
      invalidateLinkLists(queryClient);
      // Not refetched now: Link detail is closing, and would show its 404 first.
      queryClient.invalidateQueries({ queryKey: linkKeys.detail(linkId), refetchType: 'none' });
    },
  });
}

/** `mutate` takes a URL, and `data` is `{isShortUrl, hasBeenShortened, link}`. */
export function useLookUpUrl() {
  return useApiMutation(lookUpUrl);
}
