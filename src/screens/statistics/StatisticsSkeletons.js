import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { radius, sizes, spacing } from '../../components/theme/tokens';
import { BAR_HEIGHT } from './BreakdownRow';
import { CHART_HEIGHT } from './chart/ClickChart';

const BAR_WIDTHS = ['70%', '45%', '25%'];

export function ChartSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="40%" height={44} />
      <SkeletonBlock height={CHART_HEIGHT} />
    </Skeleton>
  );
}

export function BreakdownSkeleton() {
  return (
    <Card aria-hidden>
      <Skeleton>
        <SkeletonBlock width="30%" height={18} />
        {BAR_WIDTHS.map((width) => (
          <SkeletonBlock key={width} width={width} height={BAR_HEIGHT} />
        ))}
      </Skeleton>
    </Card>
  );
}

export function LinkSummarySkeleton() {
  return (
    <Skeleton>
      <View style={styles.row}>
        <SkeletonBlock
          width={sizes.thumbnail}
          height={sizes.thumbnail}
          borderRadius={radius.control}
        />
        <View style={styles.lines}>
          <SkeletonBlock width="70%" height={20} />
          <SkeletonBlock width="90%" />
        </View>
      </View>
      <SkeletonBlock height={60} borderRadius={radius.control} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
