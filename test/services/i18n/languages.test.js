import { findDeviceLanguage } from '../../../src/services/i18n/languages';

test.each([
  [['pt-BR'], 'pt'],
  [['zh-Hans-CN'], 'zh'],
  [['ca-ES', 'es-ES'], 'es'],
  [['ja-JP'], 'en'],
  [[], 'en'],
])('findDeviceLanguage(%j) returns %s', (languageTags, expectedLanguage) => {
  expect(findDeviceLanguage(languageTags)).toBe(expectedLanguage);
});
