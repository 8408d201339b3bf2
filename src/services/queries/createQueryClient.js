import { QueryClient } from '@tanstack/react-query';

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // A call made offline fails at once and shows its error, instead of pausing.
        networkMode: 'always',
        // A failed query runs again on reconnect, on focus or with Retry.
        retry: false,
        refetchOnReconnect: 'always',
      },
      // A paused mutation would run much later, when the user no longer expects it.
      mutations: { networkMode: 'always' },
    },
  });
}
