import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fa } from './locales/fa';
import { fr } from './locales/fr';
import { hi } from './locales/hi';
import { it } from './locales/it';
import { ko } from './locales/ko';
import { pt } from './locales/pt';
import { zh } from './locales/zh';

/** Each area's `errors` object joins the one `errors` key. */
function mergeAreas(areas) {
  const errors = Object.assign({}, ...Object.values(areas).map((area) => area.errors));
  return { translation: { ...areas, errors } };
}

export const resources = {
  en: mergeAreas(en),
  es: mergeAreas(es),
  pt: mergeAreas(pt),
  fr: mergeAreas(fr),
  de: mergeAreas(de),
  it: mergeAreas(it),
  zh: mergeAreas(zh),
  hi: mergeAreas(hi),
  ko: mergeAreas(ko),
  fa: mergeAreas(fa),
};
