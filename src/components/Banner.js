import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { CaptionLink } from './CaptionLink';
import { Icon } from './Icon';
import { MessageRow } from './MessageRow';
import { Text } from './Text';
import { TONES } from './theme/palettes';
import { useTheme } from './theme/ThemeProvider';
import { radius, spacing } from './theme/tokens';

/** A notice within a screen. `tone` is a key of TONES; `action` is `{label, onPress}`. */
export function Banner({ message, icon = CircleAlert, tone = 'warning', action }) {
  const { colors } = useTheme();
  const { background, text } = TONES[tone];
  const actionLink = action && (
    <CaptionLink label={action.label} color={text} weight={600} onPress={() => action.onPress()} />
  );
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={text} size={18} />
      <MessageRow action={actionLink} style={styles.content}>
        <Text role="alert" variant="caption" weight={500} color={text}>
          {message}
        </Text>
      </MessageRow>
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
  content: { flex: 1 },
});
