import { getCalendars, getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

export const localization = {
  /** BCP 47 tags in the order of the user's preference. */
  getDeviceLocales: () => getLocales().map((locale) => locale.languageTag),

  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',

  /** The direction of the running layout, which `applyDirection` changes only after a restart. */
  isRtl: () => I18nManager.isRTL,

  applyDirection(isRtl) {
    // Without allowRTL(false), a Persian or Arabic device would mirror the English interface.
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
  },
};
