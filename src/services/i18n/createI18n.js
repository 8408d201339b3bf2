import './pluralRules';

import { createInstance } from 'i18next';

import { FALLBACK_LANGUAGE } from './languages';
import { resources } from './resources';

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources,
    // The resources are bundled, so the first render can already translate.
    initAsync: false,
    // There is one namespace, and React escapes text itself.
    nsSeparator: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
