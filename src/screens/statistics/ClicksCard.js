import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ErrorState } from '../../components/ErrorState';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme/tokens';
import { useFormatters } from '../../services/i18n/useFormatters';
import { ClickChart } from './chart/ClickChart';
import { ChartSkeleton } from './StatisticsSkeletons';

const RANGES = ['7d', '30d', 'all'];

export const DEFAULT_RANGE = '30d';

function RangeClicks({ statistics, isPreviousRange, trailing }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const count = statistics.rangeClicks;
  const headline = (
    <View style={styles.headline}>
      <View
        accessible
        role="group"
        aria-label={t('common.clickCount', { count })}
        style={styles.count}
      >
        <Text variant="display">{formatNumber(count)}</Text>
        <Text color="textSecondary">{t('statistics.clickUnit', { count })}</Text>
      </View>
      {trailing}
    </View>
  );
  return (
    <View aria-busy={isPreviousRange} style={[styles.body, isPreviousRange && styles.dimmed]}>
      {/* The key clears the selected point when the range changes. */}
      <ClickChart key={statistics.timeSeries[0].date} statistics={statistics} header={headline} />
    </View>
  );
}

/** The range tabs, count and graph of the statistics `query`. `trailing` follows the count. */
export function ClicksCard({ query, range, onRangeChange, trailing }) {
  const { t } = useTranslation();
  const { data, error, isPlaceholderData, refetch } = query;
  return (
    <Card>
      <SegmentedControl
        label={t('statistics.rangeLabel')}
        options={RANGES.map((value) => ({ value, label: t(`statistics.ranges.${value}`) }))}
        value={range}
        onChange={onRangeChange}
      />
      {data && (
        <RangeClicks statistics={data} isPreviousRange={isPlaceholderData} trailing={trailing} />
      )}
      {!data && error && (
        <>
          {trailing}
          <ErrorState error={error} onRetry={refetch} />
        </>
      )}
      {!data && !error && <ChartSkeleton />}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md },
  dimmed: { opacity: 0.5 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  count: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
