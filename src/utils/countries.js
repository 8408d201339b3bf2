import COUNTRY_NAMES from './countryNames.json';
import { normalizeSearchText } from './text';

function getNames(language) {
  return COUNTRY_NAMES[language] ?? COUNTRY_NAMES.en;
}

/** Returns the first country in language tags such as `es-EC`, or undefined. */
export function findLocaleCountry(languageTags) {
  return languageTags.flatMap((tag) => tag.split('-')).find((subtag) => subtag in COUNTRY_NAMES.en);
}

/** Returns the name for an ISO 3166-1 alpha-2 `code`, or the code itself if it is unknown. */
export function getCountryName(code, language) {
  return getNames(language)[code] ?? code;
}

/**
 * Returns `{code, name}` in the alphabetical order of `language`. `search` ignores case and
 * accents, and also matches the English name.
 */
export function listCountries(language, search = '') {
  const searchText = normalizeSearchText(search.trim());
  const isMatch = (name) => normalizeSearchText(name).includes(searchText);
  return Object.entries(getNames(language))
    .filter(([code, name]) => isMatch(name) || isMatch(COUNTRY_NAMES.en[code]))
    .map(([code, name]) => ({ code, name }));
}
