import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getLinkStatistics, getOverview } from '../api/statistics';
import { useApiClient } from '../providers/ApiProvider';
import { useServices } from '../providers/ServicesProvider';

function useStatisticsParams(range) {
  return { range, timeZone: useServices().localization.getTimeZone() };
}

/**
 * Reloads whenever `linkQuery`, a polled `useLink` result, has counted more clicks than the
 * statistics. Polling the link is far cheaper than polling its statistics.
 */
export function useLinkStatistics(linkId, range, linkQuery) {
  const apiClient = useApiClient();
  const params = useStatisticsParams(range);
  const query = useQuery({
    queryKey: ['statistics', 'link', linkId, params],
    queryFn: ({ signal }) => getLinkStatistics(apiClient, linkId, params, signal),
    placeholderData: keepPreviousData,
  });

  const { data, refetch } = query;
  const isOutdated = data?.totalClicks < linkQuery.data?.clicks;
  useEffect(() => {
    if (isOutdated) {
      refetch({ cancelRefetch: false });
    }
  }, [isOutdated, linkQuery.dataUpdatedAt, refetch]);

  return query;
}

export function useOverview(range) {
  const apiClient = useApiClient();
  const params = useStatisticsParams(range);
  return useQuery({
    queryKey: ['statistics', 'overview', params],
    queryFn: ({ signal }) => getOverview(apiClient, params, signal),
    placeholderData: keepPreviousData,
  });
}
