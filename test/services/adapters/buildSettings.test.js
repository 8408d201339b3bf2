import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { getBuildSettings } from '../../../src/services/adapters/buildSettings';

jest.mock('expo-constants', () => ({ expoConfig: null }));

test("getBuildSettings selects the platform's banner unit", () => {
  const release = { bannerUnitIds: { ios: 'ios-unit', android: 'android-unit' } };
  Constants.expoConfig = { version: '1.2.3', extra: { release } };

  expect(getBuildSettings()).toEqual({ appVersion: '1.2.3', bannerUnitId: `${Platform.OS}-unit` });
});

test('getBuildSettings refuses a development build', () => {
  Constants.expoConfig = { version: '1.2.3', extra: {} };

  expect(getBuildSettings).toThrow('needs a release build');
});
