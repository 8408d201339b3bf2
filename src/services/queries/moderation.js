import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import { blockUser, listBlocks, sendReport, unblockUser } from '../api/moderation';
import { useApiClient } from '../providers/ApiProvider';
import { CURSOR_PAGING } from './paging';
import { postKeys } from './posts';
import { useApiMutation } from './useApiMutation';

const BLOCKS_KEY = ['blocks'];

/** `subject` is `{postId, username}`, and `mutate` takes `{reason, comment}`. */
export function useSendReport(subject) {
  return useApiMutation((apiClient, report) => sendReport(apiClient, subject, report));
}

function selectBlocks({ pages }) {
  return pages.flatMap((page) => page.items).map((block) => ({ ...block, id: block.username }));
}

/** `data` is the list of loaded blocks, newest first. */
export function useBlocks() {
  const apiClient = useApiClient();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: BLOCKS_KEY,
    queryFn: ({ pageParam, signal }) => listBlocks(apiClient, pageParam, signal),
    select: selectBlocks,
  });
}

function removeUserItems(queryClient, queryKey, username) {
  function filterPage(page) {
    return { ...page, items: page.items.filter((item) => item.username !== username) };
  }
  queryClient.setQueriesData(
    { queryKey },
    (data) => data && { ...data, pages: data.pages.map(filterPage) },
  );
}

/** `mutate` takes a username, whose posts then leave every list. */
export function useBlockUser() {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (username) => blockUser(apiClient, username),
    onSuccess: (_, username) => {
      removeUserItems(queryClient, postKeys.explore, username);
      queryClient.invalidateQueries({ queryKey: BLOCKS_KEY });
      queryClient.invalidateQueries({ queryKey: postKeys.explore });
      return queryClient.invalidateQueries({ queryKey: postKeys.profile(username) });
    },
  });
}

/** `mutate` takes a username. */
export function useUnblockUser() {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (username) => unblockUser(apiClient, username),
    onSuccess: (_, username) => {
      removeUserItems(queryClient, BLOCKS_KEY, username);
      queryClient.invalidateQueries({ queryKey: postKeys.explore });
      return queryClient.invalidateQueries({ queryKey: postKeys.profile(username) });
    },
  });
}
