import { getQueryParameter, setQueryParameter } from '../../src/utils/queryParameters';

test.each([
  ['a.example/?utm_source=spring+sale%21', 'spring sale!'],
  ['a.example/?x_utm_source=1&utm_source=2&utm_source=3', '2'],
  ['a.example/?utm_source=100%', '100%'],
  ['a.example/?utm_source', ''],
  ['a.example/#?utm_source=1', ''],
])('getQueryParameter reads %s as %j', (url, expectedValue) => {
  expect(getQueryParameter(url, 'utm_source')).toBe(expectedValue);
});

test.each([
  ['a.example', 'poster', 'a.example?utm_source=poster'],
  ['a.example/?k=x%2fy&flag#12', 'a&b ñ', 'a.example/?k=x%2fy&flag&utm_source=a%26b+%C3%B1#12'],
  ['a.example/?utm_source=1&k=%20&utm_source=2', 'new', 'a.example/?utm_source=new&k=%20'],
  ['a.example/?k=1&utm_source=old', '', 'a.example/?k=1'],
  ['a.example/?utm_source=old#top', '', 'a.example/#top'],
])('setQueryParameter changes only its parameter in %s', (url, value, expectedUrl) => {
  expect(setQueryParameter(url, 'utm_source', value)).toBe(expectedUrl);
});
