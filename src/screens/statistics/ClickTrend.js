import Minus from 'lucide-react-native/icons/minus';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme/tokens';
import { useFormatters } from '../../services/i18n/useFormatters';

const TRENDS = {
  up: { icon: TrendingUp, tone: 'success' },
  down: { icon: TrendingDown, tone: 'warning' },
  flat: { icon: Minus, tone: 'neutral' },
};

function getDirection(difference) {
  if (difference === 0) {
    return 'flat';
  }
  return difference > 0 ? 'up' : 'down';
}

/** The change from the previous period. `previousRangeClicks` is null for the all-time range. */
export function ClickTrend({ overview: { rangeClicks, previousRangeClicks, timeSeries } }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  if (previousRangeClicks === null || rangeClicks + previousRangeClicks === 0) {
    return null;
  }

  const difference = rangeClicks - previousRangeClicks;
  const direction = getDirection(difference);
  // A rise from zero has no percentage.
  const amount =
    previousRangeClicks === 0
      ? t('common.clickCount', { count: difference })
      : formatPercent(Math.abs(difference) / previousRangeClicks);
  return (
    <View style={styles.row}>
      <Badge {...TRENDS[direction]} label={t(`statistics.trend.${direction}`, { amount })} />
      <Text variant="caption" color="textSecondary" style={styles.comparison}>
        {t('statistics.trend.comparison', { dayCount: timeSeries.length })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: spacing.xs,
  },
  comparison: { flexShrink: 1 },
});
