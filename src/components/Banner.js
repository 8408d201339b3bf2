import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from './theme/palettes';
import { useTheme } from './theme/ThemeProvider';
import { radius, sizes, spacing } from './theme/tokens';
import { Touchable } from './Touchable';

/** A notice within a screen. `tone` is a key of TONES; `action` is `{label, onPress}`. */
export function Banner({ message, icon = CircleAlert, tone = 'warning', action }) {
  const { colors } = useTheme();
  const { background, text } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={text} size={18} />
      <Text role="alert" variant="caption" weight={500} color={text} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="caption" weight={600} color={text} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
