import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../../../components/Text';
import { COMPACT_FONT_SCALE_LIMIT } from '../../../components/theme/tokens';
import { useFormatters } from '../../../services/i18n/useFormatters';
import { getLabelIndexes, PLOT_HEIGHT, PLOT_INSET } from './chartScale';

const TICK_HEIGHT = 28;
const DATE_LABEL_WIDTH = 72;

export const DATE_AXIS_HEIGHT = 24;

function AxisLabel(props) {
  return (
    <Text
      variant="label"
      weight={400}
      color="textSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      {...props}
    />
  );
}

/** As wide as its longest tick, so that no count is clipped. */
export function CountAxis({ ticks }) {
  const { formatNumber } = useFormatters();
  return (
    <View aria-hidden style={styles.countAxis}>
      {ticks.map((tick) => (
        <View key={tick} style={styles.tick}>
          <AxisLabel>{formatNumber(tick)}</AxisLabel>
        </View>
      ))}
    </View>
  );
}

/** The first and last labels align with the plot's edges, and the others center on their point. */
export function DateAxis({ pointCount, scale, getLabel }) {
  const { fontScale } = useWindowDimensions();
  const labelWidth = DATE_LABEL_WIDTH * Math.min(fontScale, COMPACT_FONT_SCALE_LIMIT);
  const indexes = getLabelIndexes(pointCount, Math.floor(scale.width / labelWidth));

  function getPosition(index) {
    if (index === 0) {
      return { left: 0 };
    }
    if (index === pointCount - 1) {
      return { right: 0 };
    }
    return { left: scale.getX(index) - labelWidth, width: 2 * labelWidth, alignItems: 'center' };
  }

  return (
    <View aria-hidden style={styles.dateAxis}>
      {indexes.map((index) => (
        <View key={index} style={[styles.dateLabel, getPosition(index)]}>
          <AxisLabel>{getLabel(index)}</AxisLabel>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Centers each tick on its rule.
  countAxis: {
    height: PLOT_HEIGHT + TICK_HEIGHT,
    marginTop: PLOT_INSET - TICK_HEIGHT / 2,
    justifyContent: 'space-between',
  },
  tick: { height: TICK_HEIGHT, justifyContent: 'center' },
  dateAxis: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  dateLabel: { position: 'absolute', bottom: 0 },
});
