import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';

import { getPost, getProfile, listPosts } from '../api/posts';
import { useApiClient } from '../providers/ApiProvider';
import { canRefetchAutomatically, CURSOR_PAGING, flattenPages } from './paging';
import { useRefetchOnFocus } from './useRefetchOnFocus';

export const postKeys = {
  lists: ['posts', 'list'],
  explore: ['posts', 'list', 'explore'],
  profile: (username) => ['posts', 'list', 'profile', username],
  detail: (postId) => ['posts', 'detail', postId],
};

function usePostList(options) {
  const { queryKey } = options;
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({ ...CURSOR_PAGING, ...options });
  // The member may have published, edited or deleted a link on another screen.
  useRefetchOnFocus((refetchOptions) =>
    queryClient.refetchQueries({ queryKey, predicate: canRefetchAutomatically }, refetchOptions),
  );

  return query;
}

/** `data` is the list of loaded posts. */
export function useExplore() {
  const apiClient = useApiClient();
  return usePostList({
    queryKey: postKeys.explore,
    queryFn: ({ pageParam, signal }) => listPosts(apiClient, pageParam, signal),
  });
}

function selectProfile(data) {
  return { isBlocked: data.pages[0].isBlocked, posts: flattenPages(data) };
}

/** `data` is `{isBlocked, posts}`. */
export function useProfile(username) {
  const apiClient = useApiClient();
  return usePostList({
    queryKey: postKeys.profile(username),
    queryFn: ({ pageParam, signal }) => getProfile(apiClient, username, pageParam, signal),
    select: selectProfile,
  });
}

function findListedPost(queryClient, postId) {
  return queryClient
    .getQueriesData({ queryKey: postKeys.lists })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find((post) => post.id === postId);
}

/** Starts from the post's copy in a list, so it opens at once. */
export function usePost(postId) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: postKeys.detail(postId),
    queryFn: ({ signal }) => getPost(apiClient, postId, signal),
    initialData: () => findListedPost(queryClient, postId),
  });
}
