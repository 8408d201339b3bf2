import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { resources } from '../../../src/services/i18n/resources';

const SOURCE_DIRECTORY = path.join(__dirname, '../../../src');
const LANGUAGES = ['en', 'es', 'pt', 'fr', 'de', 'it', 'zh', 'hi', 'ko', 'fa'];
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
// Interpolations such as {{name}}, and the <terms> tags of the Trans component.
const PLACEHOLDER_PATTERN = /{{[^}]+}}|<\w+>/g;

function flattenEntries(value, keyPath = []) {
  if (typeof value === 'string') {
    return [[keyPath.join('.'), value]];
  }
  return Object.entries(value).flatMap(([key, child]) => flattenEntries(child, [...keyPath, key]));
}

function getTexts(language) {
  return Object.fromEntries(flattenEntries(resources[language].translation));
}

function getPlaceholders(text) {
  return [...new Set(text.match(PLACEHOLDER_PATTERN))].sort();
}

/** Returns the English keys, with each plural key in the forms that `language` distinguishes. */
function getExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = Object.keys(getTexts('en')).flatMap((key) =>
    pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
  );
  return [...new Set(keys)].sort();
}

function readSources() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((name) => name.endsWith('.js'))
    .map((name) => readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8'))
    .join('\n');
}

describe.each(LANGUAGES)('%s', (language) => {
  const texts = getTexts(language);

  test('has every key and plural form, and no other', () => {
    const nonEmptyKeys = Object.keys(texts).filter((key) => texts[key]);

    expect(nonEmptyKeys.sort()).toEqual(getExpectedKeys(language));
  });

  test('has the placeholders of English', () => {
    const englishTexts = getTexts('en');
    const getEnglishText = (key) =>
      englishTexts[key] ?? englishTexts[key.replace(PLURAL_SUFFIX_PATTERN, '_other')] ?? '';

    const mismatchedKeys = Object.keys(texts).filter(
      (key) => getPlaceholders(texts[key]).join() !== getPlaceholders(getEnglishText(key)).join(),
    );

    expect(mismatchedKeys).toEqual([]);
  });
});

test('every literal key in the source exists', () => {
  const keys = Object.keys(getTexts('en')).map((key) => key.replace(PLURAL_SUFFIX_PATTERN, ''));
  const usedKeys = [...readSources().matchAll(/\bt\(\s*'([\w.]+)'/g)].map((match) => match[1]);

  expect(usedKeys.filter((key) => !keys.includes(key))).toEqual([]);
});
