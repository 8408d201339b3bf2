import { findLocaleCountry, getCountryName, listCountries } from '../../src/utils/countries';

describe('getCountryName', () => {
  test.each([
    ['de', 'Spanien'],
    ['es', 'España'],
    ['zh', '西班牙'],
    ['fa', 'اسپانیا'],
  ])('names a country in %s', (language, expectedName) => {
    expect(getCountryName('ES', language)).toBe(expectedName);
  });

  test('falls back to an unknown code', () => {
    expect(getCountryName('QQ', 'en')).toBe('QQ');
  });
});

test.each([
  [['es-EC'], 'EC'],
  [['zh-Hans-CN'], 'CN'],
  [['es-419', 'en-US'], 'US'],
  [['de'], undefined],
])('findLocaleCountry(%j) returns %s', (languageTags, expectedCode) => {
  expect(findLocaleCountry(languageTags)).toBe(expectedCode);
});

describe('listCountries', () => {
  test('sorts accented names by the rules of the language', () => {
    const [first, second] = listCountries('de');

    expect([first.name, second.name]).toEqual(['Afghanistan', 'Ägypten']);
  });

  test.each([
    ['without accents', ' PERU ', 'PE'],
    ['in English', 'germany', 'DE'],
  ])('finds a country typed %s', (_, search, expectedCode) => {
    expect(listCountries('es', search).map(({ code }) => code)).toEqual([expectedCode]);
  });
});
