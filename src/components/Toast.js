import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Icon } from './Icon';
import { MessageRow } from './MessageRow';
import { Text } from './Text';
import { palettes } from './theme/palettes';
import { ThemeProvider, useTheme } from './theme/ThemeProvider';
import { radius, sizes, spacing } from './theme/tokens';

/** The content of a toast, which is dark in both color schemes. */
export function Toast({ message, icon, iconColor, action }) {
  const { isDark } = useTheme();
  const backgroundColor = isDark ? palettes.dark.surfaceRaised : palettes.light.text;
  return (
    <View style={[styles.toast, { backgroundColor }]}>
      <ThemeProvider palette="dark">
        <Icon icon={icon} color={iconColor} />
        <MessageRow
          action={action && <Button variant="text" isCompact {...action} />}
          style={styles.content}
        >
          <Text>{message}</Text>
        </MessageRow>
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    boxShadow: '0 6px 20px rgba(16, 26, 21, 0.25)',
  },
  content: { flex: 1 },
});
