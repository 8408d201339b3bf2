import { Toaster } from 'sonner-native';

import { sizes, spacing } from './theme/tokens';

/** Shows the toasts of `toasts.js` above the tab bar. */
export function ToastHost() {
  return <Toaster position="bottom-center" offset={sizes.tabBar + spacing.md} visibleToasts={1} />;
}
