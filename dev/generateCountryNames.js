// Writes src/utils/countryNames.json from the CLDR data in Node, because Hermes has no
// Intl.DisplayNames. Run `node dev/generateCountryNames.js` after adding a language.
const fs = require('node:fs');
const path = require('node:path');

const LANGUAGES = ['en', 'es', 'pt', 'fr', 'de', 'it', 'zh', 'hi', 'ko', 'fa'];
// Groups, test regions and territories that ISO 3166-1 counts as part of a country.
const EXCLUDED_CODES = 'AC CP CQ DG EA EU EZ IC QO TA UN XA XB ZZ'.split(' ');
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const OUTPUT_PATH = path.join(__dirname, '../src/utils/countryNames.json');

function isCurrentCode(code) {
  return new Intl.Locale(`und-${code}`).region === code && !EXCLUDED_CODES.includes(code);
}

function listSortedNames(language) {
  const displayNames = new Intl.DisplayNames(language, { type: 'region', fallback: 'none' });
  return LETTERS.flatMap((first) => LETTERS.map((second) => first + second))
    .filter((code) => isCurrentCode(code) && displayNames.of(code))
    .map((code) => [code, displayNames.of(code)])
    .sort(([, left], [, right]) => left.localeCompare(right, language));
}

const tables = LANGUAGES.map((language) => [
  language,
  Object.fromEntries(listSortedNames(language)),
]);
fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(Object.fromEntries(tables), null, 2)}\n`);
