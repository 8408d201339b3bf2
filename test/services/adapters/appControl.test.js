import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { createAppControl } from '../../../src/services/adapters/appControl';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

test('holds the splash screen from its creation', () => {
  createAppControl();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
});

test('hideSplash hides the splash screen', () => {
  createAppControl().hideSplash();

  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('restart reloads the bundle', async () => {
  await createAppControl().restart();

  expect(reloadAppAsync).toHaveBeenCalled();
});
