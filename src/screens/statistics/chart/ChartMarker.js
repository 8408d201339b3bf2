import { useState } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { createThemedStyles } from '../../../components/theme/ThemeProvider';
import { COMPACT_FONT_SCALE_LIMIT, radius, spacing } from '../../../components/theme/tokens';
import { PLOT_HEIGHT, PLOT_INSET } from './chartScale';

const DOT_SIZE = 12;

export function ChartDot({ x, y }) {
  const styles = useStyles();
  return <View style={[styles.dot, { left: x - DOT_SIZE / 2, top: y - DOT_SIZE / 2 }]} />;
}

/** A guide line at `x`, and above it a label that stays within `plotWidth`. */
export function ChartTooltip({ x, plotWidth, title, caption }) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const left = Math.max(0, Math.min(x - width / 2, plotWidth - width));
  const textProps = {
    color: 'surface',
    align: 'center',
    numberOfLines: 1,
    maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT,
  };
  return (
    <>
      <View style={[styles.guide, { left: x - 0.5 }]} />
      <View style={styles.tooltipRow}>
        <View
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          style={[styles.tooltip, { left }, width === 0 && styles.unmeasured]}
        >
          <Text {...textProps} variant="caption" weight={600}>
            {title}
          </Text>
          <Text {...textProps} variant="label" weight={400}>
            {caption}
          </Text>
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  guide: {
    position: 'absolute',
    top: 0,
    width: 1,
    height: PLOT_INSET + PLOT_HEIGHT,
    backgroundColor: colors.textSecondary,
  },
  tooltipRow: { position: 'absolute', bottom: '100%', left: 0, right: 0, alignItems: 'flex-start' },
  tooltip: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.small,
    backgroundColor: colors.text,
  },
  unmeasured: { opacity: 0 },
}));
