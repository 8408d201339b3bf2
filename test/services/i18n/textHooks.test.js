import { renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../../../src/services/i18n/createI18n';
import { useErrorMessage } from '../../../src/services/i18n/useErrorMessage';
import { useFormatters } from '../../../src/services/i18n/useFormatters';

function callHook(useHook, language = 'en') {
  const i18n = createI18n(language);
  const wrapper = ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
  return renderHook(useHook, { wrapper }).result.current;
}

const getTime = (localTime) => new Date(localTime).getTime();

beforeEach(() => jest.useFakeTimers({ now: getTime('2027-01-10T00:30') }));
afterEach(() => jest.useRealTimers());

test.each([
  ['en', '2027-01-10T00:00', 'Today'],
  ['en', '2027-01-09T23:59', 'Yesterday'],
  ['en', '2027-01-06T12:00', 'Jan 6'],
  ['en', '2026-12-18T12:00', 'Dec 18, 2026'],
  ['de', '2027-01-06T12:00', '6. Jan.'],
  ['fa', '2026-12-18T12:00', '۲۷ آذر'],
])('formatRecentDate in %s writes %s as "%s"', (language, localTime, expectedText) => {
  const { formatRecentDate } = callHook(useFormatters, language);

  expect(formatRecentDate(getTime(localTime))).toBe(expectedText);
});

describe('useErrorMessage', () => {
  test('translates by code', () => {
    expect(callHook(useErrorMessage, 'es')({ code: 'offline' })).toBe('Necesita conexión');
  });

  test.each([{ code: 'added_in_a_later_version' }, new TypeError('Not a function')])(
    'gives the general message for %p',
    (error) => {
      expect(callHook(useErrorMessage)(error)).toBe('Something went wrong. Try again.');
    },
  );

  test.each([
    ['2027-01-10T19:00', /after 7:00\sPM\.$/],
    ['2027-01-11T19:00', /after Jan 11, 7:00\sPM\.$/],
  ])('names the reset time %s', (localTime, expectedPattern) => {
    const error = { code: 'rate_limited', details: { resetAt: getTime(localTime) } };

    expect(callHook(useErrorMessage)(error)).toMatch(expectedPattern);
  });
});
