import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFontScale } from '../../components/fontScale';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../components/theme/ThemeProvider';
import { radius, spacing } from '../../components/theme/tokens';
import { useFormatters } from '../../services/i18n/useFormatters';

const MIN_SHOWN_SHARE = 0.01;
const DIGIT_WIDTH = 9.5;
const SHARE_WIDTH = 36;
const MIN_TRACK_WIDTH = 112;

export const BAR_HEIGHT = 34;

/** `row` is `{label, detail, icon, clickCount}`. The bar of `maxCount` clicks is full. */
export function BreakdownRow({ row: { label, detail, icon, clickCount }, maxCount, rangeClicks }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber, formatPercent } = useFormatters();
  const fontScale = useFontScale();

  const share = clickCount / rangeClicks;
  const shareText =
    share < MIN_SHOWN_SHARE ? `<${formatPercent(MIN_SHOWN_SHARE)}` : formatPercent(share);
  // Every row reserves the width of the longest count, so that all bars have the same scale.
  const countWidth = formatNumber(maxCount).length * DIGIT_WIDTH * fontScale;
  const summaryParts = [label, detail, t('common.clickCount', { count: clickCount }), shareText];

  return (
    <View
      accessible
      role="listitem"
      aria-label={summaryParts.filter(Boolean).join(', ')}
      style={styles.row}
    >
      <View style={[styles.track, { flexBasis: MIN_TRACK_WIDTH * fontScale }]}>
        <View style={[styles.bar, { width: `${(100 * clickCount) / maxCount}%` }]} />
        <View style={styles.labels}>
          {icon && <Icon icon={icon} color="primary" size={16} />}
          <View style={[styles.names, { columnGap: spacing.xs * fontScale }]}>
            <Text weight={500} numberOfLines={2} style={styles.name}>
              {label}
            </Text>
            {Boolean(detail) && (
              <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.name}>
                {detail}
              </Text>
            )}
          </View>
        </View>
      </View>
      <View style={styles.values}>
        <View style={[styles.value, { minWidth: countWidth }]}>
          <Text weight={600}>{formatNumber(clickCount)}</Text>
        </View>
        <View style={[styles.value, { minWidth: SHARE_WIDTH * fontScale }]}>
          <Text variant="caption" color="textSecondary">
            {shareText}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // With large text, the values wrap below the bar.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  track: { flexGrow: 1, flexShrink: 1, minHeight: BAR_HEIGHT, justifyContent: 'center' },
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    minWidth: 4,
    borderRadius: radius.small,
    backgroundColor: colors.primaryContainer,
  },
  labels: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: 10,
    paddingVertical: spacing.xs,
  },
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
  },
  name: { flexShrink: 1 },
  values: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { alignItems: 'flex-end' },
}));
