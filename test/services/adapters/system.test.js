import NetInfo from '@react-native-community/netinfo';
import { reloadAppAsync } from 'expo';
import { notificationAsync } from 'expo-haptics';
import * as Linking from 'expo-linking';
import { getCalendars } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { I18nManager } from 'react-native';

import { createAppControl } from '../../../src/services/adapters/appControl';
import { browser } from '../../../src/services/adapters/browser';
import { haptics } from '../../../src/services/adapters/haptics';
import { localization } from '../../../src/services/adapters/localization';
import { network } from '../../../src/services/adapters/network';
import { random } from '../../../src/services/adapters/random';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));
jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
  notificationAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), openURL: jest.fn() }));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(),
  getLocales: () => [{ languageTag: 'pt-BR' }, { languageTag: 'zh-Hans-CN' }],
}));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

describe('network', () => {
  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected %s to %s', (isConnected, expected) => {
    const onChange = jest.fn();
    network.subscribe(onChange);

    NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

    expect(onChange).toHaveBeenCalledWith(expected);
  });
});

describe('localization', () => {
  test('lists the device locales in order', () => {
    expect(localization.getDeviceLocales()).toEqual(['pt-BR', 'zh-Hans-CN']);
  });

  test.each([
    ['America/Guayaquil', 'America/Guayaquil'],
    [null, 'UTC'],
  ])('maps the time zone %s to %s', (timeZone, expected) => {
    getCalendars.mockReturnValue([{ timeZone }]);

    expect(localization.getTimeZone()).toBe(expected);
  });

  test.each([true, false])('applyDirection(%s) overrides the device direction', (isRtl) => {
    jest.spyOn(I18nManager, 'allowRTL');
    jest.spyOn(I18nManager, 'forceRTL');

    localization.applyDirection(isRtl);

    expect(I18nManager.allowRTL).toHaveBeenLastCalledWith(isRtl);
    expect(I18nManager.forceRTL).toHaveBeenLastCalledWith(isRtl);
  });
});

describe('haptics', () => {
  test.each([
    ['notifySuccess', 'success'],
    ['notifyWarning', 'warning'],
  ])('%s plays the %s pattern', (methodName, expectedType) => {
    notificationAsync.mockResolvedValue();

    haptics[methodName]();

    expect(notificationAsync).toHaveBeenLastCalledWith(expectedType);
  });
});

describe('appControl', () => {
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
});

describe('browser', () => {
  test('openUrl passes the URL to the system', async () => {
    await browser.openUrl('https://example.com/a');

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/a');
  });

  test('openAppSettings opens the system settings', async () => {
    await browser.openAppSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

test('random.createUuid returns a version 4 UUID', () => {
  expect(random.createUuid()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f-]{21}$/);
});
