import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { LeftToRight } from '../../../components/LeftToRight';
import { spacing } from '../../../components/theme/tokens';
import { CountAxis, DATE_AXIS_HEIGHT, DateAxis } from './ChartAxes';
import { ChartLine } from './ChartLine';
import { ChartDot, ChartTooltip } from './ChartMarker';
import { createScale, getTicks, padTimeSeries, PLOT_HEIGHT, PLOT_INSET } from './chartScale';
import { useBucketLabels } from './useBucketLabels';
import { usePointSelection } from './usePointSelection';

const INDEX_STEPS = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(INDEX_STEPS).map((name) => ({ name }));

export const CHART_HEIGHT = PLOT_INSET + PLOT_HEIGHT + DATE_AXIS_HEIGHT;

/**
 * Clicks over time, below a `header` that the tooltip replaces while a point is touched. To a
 * screen reader it is a summary, and a slider over the points.
 */
export function ClickChart({ statistics: { timeSeries, interval, rangeClicks }, header }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const points = useMemo(() => padTimeSeries(timeSeries), [timeSeries]);
  const counts = points.map((point) => point.clickCount);
  const peakCount = Math.max(...counts);
  const ticks = getTicks(peakCount);
  const [maxTick] = ticks;
  const scale = useMemo(() => createScale(width, points.length, maxTick), [width, points, maxTick]);
  const { getShortLabel, getFullLabel } = useBucketLabels(points, interval);
  const { gesture, selectedIndex } = usePointSelection(scale);
  const [screenReaderIndex, setScreenReaderIndex] = useState(null);

  const lastIndex = points.length - 1;
  const activeIndex = Math.min(selectedIndex ?? screenReaderIndex ?? lastIndex, lastIndex);
  const formatClicks = (count) => t('common.clickCount', { count });
  const describePoint = (index) =>
    t('statistics.chart.point', { date: getFullLabel(index), clicks: formatClicks(counts[index]) });
  const summary =
    rangeClicks === 0
      ? t('statistics.chart.emptySummary')
      : t('statistics.chart.summary', {
          clicks: formatClicks(rangeClicks),
          peak: describePoint(counts.lastIndexOf(peakCount)),
        });

  function selectAdjacentPoint({ nativeEvent }) {
    setScreenReaderIndex(Math.max(0, activeIndex + INDEX_STEPS[nativeEvent.actionName]));
  }

  return (
    <>
      <View style={selectedIndex !== null && styles.transparent}>{header}</View>
      <LeftToRight style={styles.chart}>
        <CountAxis ticks={ticks} />
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="slider"
            aria-label={summary}
            aria-valuemin={0}
            aria-valuemax={lastIndex}
            aria-valuenow={activeIndex}
            aria-valuetext={describePoint(activeIndex)}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={selectAdjacentPoint}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
            style={styles.plot}
          >
            {width > 0 && (
              <>
                <ChartLine points={points} scale={scale} />
                <DateAxis pointCount={points.length} scale={scale} getLabel={getShortLabel} />
                {selectedIndex !== null && (
                  <ChartTooltip
                    x={scale.getX(activeIndex)}
                    plotWidth={width}
                    title={formatClicks(counts[activeIndex])}
                    caption={getFullLabel(activeIndex)}
                  />
                )}
                <ChartDot x={scale.getX(activeIndex)} y={scale.getY(counts[activeIndex])} />
              </>
            )}
          </View>
        </GestureDetector>
      </LeftToRight>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, flexDirection: 'row', gap: spacing.sm },
  transparent: { opacity: 0 },
  plot: { flex: 1 },
});
