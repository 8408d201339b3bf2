import { View } from 'react-native';

import { createThemedStyles, ThemeProvider } from './theme/ThemeProvider';
import { radius, spacing } from './theme/tokens';

/** The dark green panel. Its children take the hero palette, in which `primary` is the accent. */
export function HeroPanel({ isLarge = false, style, children, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.panel, isLarge && styles.large, style]} {...props}>
      <ThemeProvider palette="hero">{children}</ThemeProvider>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    backgroundColor: colors.hero,
    borderRadius: radius.card,
    padding: spacing.lg,
    gap: spacing.md,
  },
  large: { borderRadius: radius.panel, padding: spacing.xl },
}));
