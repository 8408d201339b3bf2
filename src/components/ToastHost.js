import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { sizes, spacing } from './theme/tokens';

// The height of a screen's footer with one button, which is taller than the tab bar.
const BOTTOM_BAR_HEIGHT = sizes.control + 2 * spacing.md;

/** Shows the toasts of `toasts.js` above the tab bar or a screen's footer, and above the keyboard. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  // With an `offset`, the library no longer adds the safe area inset.
  const offset = Math.max(keyboardHeight, insets.bottom) + BOTTOM_BAR_HEIGHT;
  return <Toaster position="bottom-center" offset={offset} visibleToasts={1} />;
}
