import { View } from 'react-native';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { palettes } from './theme/palettes';
import { createThemedStyles, ThemeProvider, useTheme } from './theme/ThemeProvider';
import { radius, sizes, spacing } from './theme/tokens';

/** The content of a toast, which is dark in both color schemes. */
export function Toast({ message, icon, iconColor, action }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const backgroundColor = isDark ? palettes.dark.surfaceRaised : palettes.light.text;
  return (
    <View style={[styles.toast, { backgroundColor }]}>
      <ThemeProvider palette="dark">
        <Icon icon={icon} color={iconColor} />
        <Text style={styles.message}>{message}</Text>
        {action && <Button variant="text" isCompact {...action} />}
      </ThemeProvider>
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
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
  message: { flex: 1, paddingVertical: spacing.md },
}));
