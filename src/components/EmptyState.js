import { View } from 'react-native';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme/ThemeProvider';
import { radius, spacing } from './theme/tokens';

/** Fills the space of missing content. `action` is a `Button`'s props. */
export function EmptyState({ icon, illustration, title, message, action }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={styles.iconTile}>
          <Icon icon={icon} color="primary" size={28} />
        </View>
      )}
      <Text role="heading" variant="subtitle" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  iconTile: {
    padding: 18,
    marginBottom: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.primaryContainer,
  },
  message: { maxWidth: 320 },
  action: { minWidth: 160, marginTop: spacing.sm, paddingHorizontal: spacing.xl },
}));
