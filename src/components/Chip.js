import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme/ThemeProvider';
import { radius, sizes, spacing } from './theme/tokens';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 36;
const HIT_SLOP = (sizes.touchTarget - CHIP_HEIGHT) / 2;

/** A small button for a filter or a tag. With a boolean `isSelected`, it is a checkbox. */
export function Chip({ label, icon, trailingIcon, isSelected, ...props }) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      hitSlop={HIT_SLOP}
      style={[styles.chip, isSelected && styles.selected]}
      {...props}
    >
      {icon && <Icon icon={icon} color={color} size={sizes.smallIcon} />}
      <Text variant="caption" weight={500} color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={sizes.smallIcon} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
