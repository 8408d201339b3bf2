import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createInstance } from 'i18next';

const LOCALES_DIRECTORY = path.join(__dirname, '../../../src/services/i18n/locales');

function readTranslation(language) {
  const directory = path.join(LOCALES_DIRECTORY, language);
  const areas = readdirSync(directory)
    .filter((name) => name.endsWith('.json'))
    .map((name) => [path.parse(name).name, JSON.parse(readFileSync(path.join(directory, name)))]);
  const errors = Object.assign({}, ...areas.map(([, area]) => area.errors));
  return { translation: { ...Object.fromEntries(areas), errors } };
}

export function createTranslator(language) {
  return createInstance().init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: readTranslation('en'), [language]: readTranslation(language) },
    interpolation: { escapeValue: false },
  });
}
