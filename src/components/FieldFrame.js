import { View } from 'react-native';

import { FieldError } from './FieldError';
import { Text } from './Text';
import { createThemedStyles } from './theme/ThemeProvider';
import { radius, sizes, spacing } from './theme/tokens';
import { Touchable } from './Touchable';

export const FIELD_BORDER_WIDTH = 1.5;

/**
 * A field's box around a row of `children`, with `label` above it and `error` or `hint` below.
 * Other props go to the box, which is a button if it has `onPress`.
 */
export function FieldFrame({ label, hint, error, isFocused = false, style, ...boxProps }) {
  const styles = useStyles();
  const Box = boxProps.onPress ? Touchable : View;
  return (
    <View style={styles.container}>
      {Boolean(label) && (
        <Text variant="caption" weight={500} color="textSecondary">
          {label}
        </Text>
      )}
      <Box
        style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid, style]}
        {...boxProps}
      />
      <FieldError message={error} />
      {Boolean(hint) && !error && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.sm },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: FIELD_BORDER_WIDTH,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
