import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { Icon } from './Icon';
import { MessageRow } from './MessageRow';
import { Text } from './Text';
import { palettes } from './theme/palettes';
import { ThemeProvider, useTheme } from './theme/ThemeProvider';
import { radius, spacing } from './theme/tokens';

/** The content of a toast, which is dark in both color schemes. */
export function Toast({ message, icon, iconColor, action }) {
  const { isDark } = useTheme();
  const backgroundColor = isDark ? palettes.dark.surfaceRaised : palettes.light.text;
  return (
    <ThemeProvider palette="dark">
      <MessageRow
        icon={<Icon icon={icon} color={iconColor} />}
        action={action && <Button variant="text" isCompact {...action} />}
        style={[styles.toast, { backgroundColor }]}
      >
        <Text>{message}</Text>
      </MessageRow>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  toast: {
    paddingVertical: spacing.lg,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    boxShadow: '0 6px 20px rgba(16, 26, 21, 0.25)',
  },
});
