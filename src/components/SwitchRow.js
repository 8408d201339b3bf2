import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow } from './ListRow';
import { createThemedStyles, useTheme } from './theme/ThemeProvider';
import { radius } from './theme/tokens';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

function SwitchIndicator({ isOn }) {
  const styles = useStyles();
  const { isRtl, isDark } = useTheme();
  const travel = isRtl ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbPosition = useAnimatedStyle(
    () => ({ transform: [{ translateX: withTiming(isOn ? travel : 0, { duration: 150 }) }] }),
    [isOn, travel],
  );
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[styles.thumb, isDark && !isOn && styles.darkThumbOff, thumbPosition]}
      />
    </View>
  );
}

/** A `ListRow` that is one switch, so that the whole row is its touch target. */
export function SwitchRow({ value, onValueChange, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      aria-label={props.label}
      accessibilityHint={props.description}
      onPress={() => onValueChange(!value)}
      trailing={<SwitchIndicator isOn={value} />}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.onPrimary,
    boxShadow: '0 1px 2px rgba(16, 26, 21, 0.2)',
  },
  darkThumbOff: { backgroundColor: colors.textSecondary },
}));
