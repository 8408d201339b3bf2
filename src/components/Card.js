import { View } from 'react-native';

import { createThemedStyles } from './theme/ThemeProvider';
import { radius, spacing } from './theme/tokens';

/** A bordered surface. Without padding, it also has no gap between its children. */
export function Card({ isPadded = true, style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
