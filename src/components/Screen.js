import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from './ScreenHeader';
import { createThemedStyles } from './theme/ThemeProvider';
import { sizes, spacing } from './theme/tokens';

// Leaves room for a field's error and for the button after it.
const KEYBOARD_CLEARANCE = sizes.control * 2;

/**
 * The frame of every screen: safe areas, header, keyboard handling and margins.
 *
 * @param {object} props
 * @param {'tab'|'stack'|'modal'|'bare'} [props.variant] See ScreenHeader; 'bare' has no header.
 * @param {boolean} [props.isScrollable] False for a list, which then sets its own margins.
 * @param {import('react').ReactNode} [props.footer] Stays above the keyboard and the home bar.
 */
export function Screen({
  title,
  variant = 'stack',
  actions,
  onBack,
  isScrollable = true,
  scrollRef,
  refreshControl,
  footer,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The tab bar covers the bottom inset.
  const bottomInset = variant === 'tab' ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {variant !== 'bare' && (
        <ScreenHeader title={title} variant={variant} actions={actions} onBack={onBack} />
      )}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.content,
            variant === 'bare' && styles.bareContent,
            { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        children
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}>{footer}</View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  bareContent: { paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
  },
}));
