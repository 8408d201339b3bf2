import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet } from 'react-native';

import { CaptionLink } from './CaptionLink';
import { Icon } from './Icon';
import { MessageRow } from './MessageRow';
import { Text } from './Text';
import { TONES } from './theme/palettes';
import { useTheme } from './theme/ThemeProvider';
import { radius, spacing } from './theme/tokens';
import { useAnnouncement } from './useAnnouncement';

/** A notice within a screen. `tone` is a key of TONES; `action` is `{label, onPress}`. */
export function Banner({ message, icon = CircleAlert, tone = 'warning', action }) {
  const { colors } = useTheme();
  const { background, text } = TONES[tone];
  useAnnouncement(tone === 'danger' ? message : null);
  const actionLink = action && (
    <CaptionLink label={action.label} color={text} weight={600} onPress={() => action.onPress()} />
  );
  return (
    <MessageRow
      icon={<Icon icon={icon} color={text} size={18} />}
      action={actionLink}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Text role="alert" variant="caption" weight={500} color={text}>
        {message}
      </Text>
    </MessageRow>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radius.control },
});
