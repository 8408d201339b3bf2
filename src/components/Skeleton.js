import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from './theme/ThemeProvider';
import { radius, spacing } from './theme/tokens';

/** Pulses the `SkeletonBlock`s inside it, and is announced as loading. */
export function Skeleton({ style, children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: spacing.md }, style, pulse]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width = '100%', height = 12, borderRadius = radius.small, style }) {
  const { colors } = useTheme();
  return (
    <View style={[{ width, height, borderRadius, backgroundColor: colors.surfaceMuted }, style]} />
  );
}
