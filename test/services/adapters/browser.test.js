import * as Linking from 'expo-linking';

import { browser } from '../../../src/services/adapters/browser';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), openURL: jest.fn() }));

test('openUrl passes the URL to the system', async () => {
  await browser.openUrl('https://example.com/a');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/a');
});

test('openAppSettings opens the system settings', async () => {
  await browser.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
