import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/OfflineBanner';
import { PullToRefresh } from '../../components/PullToRefresh';
import { Screen } from '../../components/Screen';
import { useOverview } from '../../services/queries/statistics';
import { useRefetchOnFocus } from '../../services/queries/useRefetchOnFocus';
import { Breakdowns } from './Breakdowns';
import { ClicksCard, DEFAULT_RANGE } from './ClicksCard';
import { ClickTrend } from './ClickTrend';
import { TopLinksCard } from './TopLinksCard';

export function OverviewScreen() {
  const { t } = useTranslation();
  const [range, setRange] = useState(DEFAULT_RANGE);
  const query = useOverview(range);
  const { data: overview, refetch } = query;
  useRefetchOnFocus(refetch);

  return (
    <Screen
      title={t('statistics.overviewTitle')}
      refreshControl={<PullToRefresh onRefresh={refetch} />}
    >
      {overview && <OfflineBanner message={t('statistics.offlineBanner')} />}
      <ClicksCard
        query={query}
        range={range}
        onRangeChange={setRange}
        trailing={overview && <ClickTrend overview={overview} />}
      />
      {overview?.topLinks.length > 0 && <TopLinksCard topLinks={overview.topLinks} />}
      <Breakdowns query={query} />
    </Screen>
  );
}
