import { Icon } from './Icon';
import { createThemedStyles } from './theme/ThemeProvider';
import { radius, sizes } from './theme/tokens';
import { Touchable } from './Touchable';

const ICON_COLORS = { filled: 'text', plain: 'textSecondary', active: 'onPrimary' };

/** A round button. `label` is its accessible name, and `variant` a key of ICON_COLORS. */
export function IconButton({ icon, label, variant = 'filled', isDirectional, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      <Icon icon={icon} color={ICON_COLORS[variant]} isDirectional={isDirectional} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  filled: { backgroundColor: colors.surfaceMuted },
  active: { backgroundColor: colors.primary },
}));
