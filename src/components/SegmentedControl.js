import { View } from 'react-native';

import { Text } from './Text';
import { createThemedStyles } from './theme/ThemeProvider';
import { COMPACT_FONT_SCALE_LIMIT, radius, sizes, spacing } from './theme/tokens';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

/** `options` is a list of `{value, label}`; each is a tab. `label` names the whole control. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="caption"
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              weight={isSelected ? 600 : 500}
              color={isSelected ? 'text' : 'textSecondary'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget - 2 * TRACK_PADDING,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.control - TRACK_PADDING,
  },
  selected: {
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 1px 2px rgba(16, 26, 21, 0.12)',
  },
}));
