import { getCalendars } from 'expo-localization';
import { I18nManager } from 'react-native';

import { localization } from '../../../src/services/adapters/localization';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(),
  getLocales: () => [{ languageTag: 'pt-BR' }, { languageTag: 'zh-Hans-CN' }],
}));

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
