import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ErrorState';
import { LinkActions } from '../../components/LinkActions';
import { LinkNotFound } from '../../components/LinkNotFound';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PullToRefresh } from '../../components/PullToRefresh';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../services/api/connectivity';
import { useLink } from '../../services/queries/links';
import { useLinkStatistics } from '../../services/queries/statistics';
import { Breakdowns } from './Breakdowns';
import { ClicksCard, DEFAULT_RANGE } from './ClicksCard';
import { LinkDetailsCard } from './LinkDetailsCard';
import { LinkMenu } from './LinkMenu';
import { LinkNotice } from './LinkNotice';
import { LinkSummary } from './LinkSummary';
import { LinkSummarySkeleton } from './StatisticsSkeletons';

const POLL_INTERVAL_MS = 3000;

function isLinkMissing({ error }) {
  return error?.code === 'link_not_found';
}

/** Polls the link while its screen is focused and the server is reachable. */
function usePolledLink(linkId) {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  return useLink(linkId, {
    refetchInterval: ({ state }) =>
      isFocused && isOnline && !isLinkMissing(state) && POLL_INTERVAL_MS,
  });
}

export function LinkDetailScreen({ route }) {
  const { linkId } = route.params;
  const { t } = useTranslation();
  const [range, setRange] = useState(DEFAULT_RANGE);
  const linkQuery = usePolledLink(linkId);
  const statisticsQuery = useLinkStatistics(linkId, range, linkQuery);
  const link = linkQuery.data;
  const title = t('statistics.linkTitle');
  const refresh = () => Promise.all([linkQuery.refetch(), statisticsQuery.refetch()]);

  if (isLinkMissing(linkQuery)) {
    return (
      <Screen title={title}>
        <LinkNotFound />
      </Screen>
    );
  }
  if (!link && linkQuery.error) {
    return (
      <Screen title={title}>
        <ErrorState error={linkQuery.error} onRetry={refresh} />
      </Screen>
    );
  }

  const totalClicks = Math.max(link?.clicks ?? 0, statisticsQuery.data?.totalClicks ?? 0);
  const isTotalRedundant = range === 'all' && Boolean(statisticsQuery.data);
  return (
    <Screen
      title={title}
      actions={link && <LinkMenu link={link} />}
      refreshControl={<PullToRefresh onRefresh={refresh} />}
    >
      <OfflineBanner />
      {link ? (
        <>
          <LinkSummary link={link} />
          <LinkNotice link={link} />
          <LinkActions link={link} />
        </>
      ) : (
        <LinkSummarySkeleton />
      )}
      <ClicksCard
        query={statisticsQuery}
        range={range}
        onRangeChange={setRange}
        trailing={
          !isTotalRedundant && (
            <Text variant="caption" color="textSecondary">
              {t('statistics.totalClicks', { total: totalClicks })}
            </Text>
          )
        }
      />
      <Breakdowns query={statisticsQuery} />
      {link && <LinkDetailsCard link={link} />}
    </Screen>
  );
}
