import { memo } from 'react';
// eslint-disable-next-line no-restricted-imports -- LineChart reads this same flag.
import { I18nManager, StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { useTheme } from '../../../components/theme/ThemeProvider';
import { PLOT_HEIGHT, PLOT_INSET, SECTION_COUNT } from './chartScale';

/** The line, its fill and the rules. Memoized, because a drag renders the chart on every move. */
export const ChartLine = memo(function ChartLine({ points, scale }) {
  const { colors } = useTheme();
  const data = points.map(({ clickCount }) => ({ value: clickCount }));
  return (
    <View aria-hidden style={styles.container}>
      <LineChart
        // LineChart mirrors its line in a right-to-left app, and time should still run rightwards.
        data={I18nManager.isRTL ? data.reverse() : data}
        width={scale.width}
        height={PLOT_HEIGHT}
        spacing={scale.spacing}
        initialSpacing={PLOT_INSET}
        // LineChart adds a `spacing` after the last point, which would shift the mirrored line.
        endSpacing={PLOT_INSET - scale.spacing}
        rulesLength={scale.width}
        xAxisLength={scale.width}
        maxValue={scale.maxTick}
        noOfSections={SECTION_COUNT}
        disableScroll
        hideDataPoints
        hideYAxisText
        yAxisLabelWidth={0}
        yAxisThickness={0}
        yAxisExtraHeight={0}
        xAxisType="dashed"
        xAxisColor={colors.border}
        rulesColor={colors.border}
        dashWidth={4}
        dashGap={4}
        color={colors.primary}
        thickness={2}
        areaChart
        startFillColor={colors.primaryContainer}
        endFillColor={colors.primaryContainer}
        startOpacity={1}
        endOpacity={0.1}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: PLOT_INSET,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
