/** The app's languages by code. Each `name` is written in its own language. */
export const LANGUAGES = {
  en: { name: 'English', script: 'latin', isRtl: false },
  es: { name: 'Español', script: 'latin', isRtl: false },
  pt: { name: 'Português', script: 'latin', isRtl: false },
  fr: { name: 'Français', script: 'latin', isRtl: false },
  de: { name: 'Deutsch', script: 'latin', isRtl: false },
  it: { name: 'Italiano', script: 'latin', isRtl: false },
  zh: { name: '简体中文', script: 'han', isRtl: false },
  hi: { name: 'हिन्दी', script: 'devanagari', isRtl: false },
  ko: { name: '한국어', script: 'hangul', isRtl: false },
  fa: { name: 'فارسی', script: 'arabic', isRtl: true },
};

export const FALLBACK_LANGUAGE = 'en';

/** Returns the first of the app's languages in `languageTags`, such as `['pt-BR', 'en-US']`. */
export function findDeviceLanguage(languageTags) {
  const codes = languageTags.map((tag) => tag.split(/[-_]/)[0].toLowerCase());
  return codes.find((code) => code in LANGUAGES) ?? FALLBACK_LANGUAGE;
}
