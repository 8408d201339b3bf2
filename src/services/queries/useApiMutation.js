import { useMutation } from '@tanstack/react-query';

import { useApiClient } from '../providers/ApiProvider';

/** A mutation that calls `callApi(apiClient, variables)` and passes the reply to `onReply`. */
export function useApiMutation(callApi, onReply) {
  const apiClient = useApiClient();
  return useMutation({
    mutationFn: (variables) => callApi(apiClient, variables),
    onSuccess: (reply) => onReply?.(reply),
  });
}
