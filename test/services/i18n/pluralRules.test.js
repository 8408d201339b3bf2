const HERMES_INTL_NAMES = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
const nodeIntl = globalThis.Intl;
let createI18n;

beforeAll(() => {
  globalThis.Intl = Object.fromEntries(HERMES_INTL_NAMES.map((name) => [name, nodeIntl[name]]));
  ({ createI18n } = require('../../../src/services/i18n/createI18n'));
});

afterAll(() => {
  globalThis.Intl = nodeIntl;
});

test.each([
  ['en', 0, '0 clicks'],
  ['en', 1, '1 click'],
  ['fr', 0, '0 clic'],
  ['es', 1_000_000, '1.000.000 de clics'],
  ['zh', 1, '1 次点击'],
  ['fa', 2, '۲ کلیک'],
])('with only the Intl of Hermes, %s writes %d as "%s"', (language, count, expectedText) => {
  expect(createI18n(language).t('common.clickCount', { count })).toBe(expectedText);
});
