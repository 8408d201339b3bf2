import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from './theme/palettes';
import { useTheme } from './theme/ThemeProvider';
import { radius, sizes, spacing } from './theme/tokens';

/** A status pill. `tone` is a key of TONES. */
export function Badge({ label, icon, tone = 'success', style }) {
  const { colors } = useTheme();
  const { background, text } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon icon={icon} color={text} size={sizes.smallIcon} />}
      <Text variant="caption" weight={600} color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
