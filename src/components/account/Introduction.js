import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { TONES } from '../theme/palettes';
import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';

/** Opens a screen with what it is for. `tone` is a key of TONES. */
export function Introduction({ icon, title, message, tone = 'success' }) {
  const { colors } = useTheme();
  const { background, text } = TONES[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.iconTile, { backgroundColor: colors[background] }]}>
        <Icon icon={icon} color={text} size={24} />
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="subtitle" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingBottom: spacing.sm },
  iconTile: { alignSelf: 'center', padding: spacing.md, borderRadius: radius.control },
  texts: { gap: spacing.xs },
});
