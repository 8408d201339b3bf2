import { render, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { sizes } from '../../src/components/theme/tokens';
import { ToastHost } from '../../src/components/ToastHost';

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

function renderToastOffset(keyboardState) {
  useKeyboardState.mockImplementation((select) => select(keyboardState));
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <ToastHost />
    </SafeAreaInsetsContext>,
  );
  return screen.UNSAFE_getByType(Toaster).props.offset;
}

test('toasts are above the tab bar of a phone with a home bar', () => {
  const offset = renderToastOffset({ isVisible: false, height: 0 });

  expect(offset).toBeGreaterThan(INSETS.bottom + sizes.tabBar);
});

test('toasts are above the keyboard and the submit button', () => {
  const offset = renderToastOffset({ isVisible: true, height: 300 });

  expect(offset).toBeGreaterThan(300 + sizes.control);
});
