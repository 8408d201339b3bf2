import { extractUrl, getUrlErrorCode, isWebAddress } from '../../src/utils/webAddresses';

describe('getUrlErrorCode', () => {
  test.each([
    ' example.org/page ',
    'Https://Example.com/Menu',
    'example.com:8080/menu',
    'https://bücher.example/käse',
    '例え。テスト',
    'http://192.0.2.1',
    'https://[2001:db8::1]:8080/',
    'example.org/@cafe',
    'https://example.com/'.padEnd(2048, 'a'),
  ])('accepts valid address %#', (text) => {
    expect(getUrlErrorCode(text)).toBeNull();
  });

  test.each([
    ['url_unsupported_scheme', 'ftp://x.y'],
    ['url_unsupported_scheme', 'mailto:shop@example.com'],
    ['url_has_credentials', 'https://user:pw@example.com'],
    ['url_invalid', 'hello world'],
    ['url_invalid', 'https://localhost'],
    ['url_invalid', 'example..com'],
    ['url_too_long', 'https://example.com/'.padEnd(2049, 'a')],
  ])('returns %s for invalid address %#', (expectedCode, text) => {
    expect(getUrlErrorCode(text)).toBe(expectedCode);
  });
});

describe('isWebAddress', () => {
  test.each(['https://example.com/a', ' HTTP://example.com\n', 'www.example.com/a?b=c'])(
    'accepts %j',
    (text) => {
      expect(isWebAddress(text)).toBe(true);
    },
  );

  test.each([
    '',
    'notes.txt',
    'example.org/page',
    'shop@example.com',
    'www.shop@example.com',
    'www.Hunter2',
    'www.p4ss.w0rd!',
    'https://example.com/a and more',
    'See https://example.com/a',
    'https://',
    'ftp://example.com',
  ])('refuses %j', (text) => {
    expect(isWebAddress(text)).toBe(false);
  });
});

describe('extractUrl', () => {
  test.each([
    ['Look at this: https://example.com/a.', 'https://example.com/a'],
    ['See https://example.com/wiki/Quito_(city)', 'https://example.com/wiki/Quito_(city)'],
    ['(see https://example.com/wiki/Quito_(city)).', 'https://example.com/wiki/Quito_(city)'],
    ['[Menu](https://example.com/menu)', 'https://example.com/menu'],
    ['"https://example.com/a?b=1", she said', 'https://example.com/a?b=1'],
    ['看这个：https://example.com/a。很好', 'https://example.com/a'],
    ['Visit www.example.com!', 'www.example.com'],
    ['Title\nhttps://a.example/1 https://b.example/2', 'https://a.example/1'],
    ['https://example.com/wiki/D.C.\nTitle', 'https://example.com/wiki/D.C.'],
  ])('finds the address in %j', (text, expectedUrl) => {
    expect(extractUrl(text)).toBe(expectedUrl);
  });

  test.each(['', 'See you at 5.30', 'Starts with https://...'])('finds none in %j', (text) => {
    expect(extractUrl(text)).toBeNull();
  });
});
