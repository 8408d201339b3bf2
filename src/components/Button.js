import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useTheme } from './theme/ThemeProvider';
import { radius, sizes, spacing } from './theme/tokens';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', text: 'onPrimary' },
  secondary: { background: 'surface', border: 'border', text: 'text' },
  muted: { background: 'surfaceMuted', text: 'text' },
  danger: { background: 'danger', text: 'onDanger' },
  text: { text: 'primary' },
  dangerText: { text: 'danger' },
};

/** `variant` is a key of VARIANTS. A loading button ignores presses. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { background, border, text } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        isCompact && !background && styles.inline,
        { backgroundColor: colors[background] },
        border && { borderColor: colors[border], borderWidth: 1 },
        isDisabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {isLoading && <Spinner color={text} aria-hidden />}
      {!isLoading && icon && <Icon icon={icon} color={text} />}
      <Text
        variant={isCompact ? 'body' : 'heading'}
        weight={600}
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  inline: { paddingHorizontal: 0 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, minWidth: 0 },
});
