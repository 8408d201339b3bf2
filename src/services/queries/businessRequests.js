import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import { createBusinessRequest, listBusinessRequests } from '../api/businessRequests';
import { useApiClient } from '../providers/ApiProvider';
import { CURSOR_PAGING } from './paging';

const BUSINESS_REQUESTS_KEY = ['businessRequests'];
const EMPTY_LIST = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

function prependRequest({ pages: [firstPage, ...laterPages], pageParams }, request) {
  return {
    pages: [{ ...firstPage, items: [request, ...firstPage.items] }, ...laterPages],
    pageParams,
  };
}

export function useBusinessRequests() {
  const apiClient = useApiClient();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: BUSINESS_REQUESTS_KEY,
    queryFn: ({ pageParam, signal }) => listBusinessRequests(apiClient, pageParam, signal),
  });
}

export function useCreateBusinessRequest() {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (form) => createBusinessRequest(apiClient, form),
    onSuccess: (request) => {
      queryClient.setQueryData(BUSINESS_REQUESTS_KEY, (list = EMPTY_LIST) =>
        prependRequest(list, request),
      );
      queryClient.invalidateQueries({ queryKey: BUSINESS_REQUESTS_KEY });
    },
  });
}
