import { redactError } from '../../src/utils/redactError';

test.each([
  ['Cannot open https://example.com/a?user=ana@example.com now', 'Cannot open <url> now'],
  ['Cannot open file:///cache/menu.png', 'Cannot open <url>'],
  ['Invalid address example.org/page', 'Invalid address <url>'],
  ['Invalid address www.example.org', 'Invalid address <url>'],
  ['No account for ana+shop@example.com', 'No account for <email>'],
  ['Header Bearer abc', 'Header <token>'],
  ['Expired eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2ln', 'Expired <token>'],
  ['Unknown purchase opaque-token.AO-J1Oy3kq9x7Lm2Pq8Zr4', 'Unknown purchase <token>'],
  ["Cannot read property 'slug' of undefined", "Cannot read property 'slug' of undefined"],
  ['navigation.goBack is not a function', 'navigation.goBack is not a function'],
])('redactError maps the message %j to %j', (message, expected) => {
  expect(redactError(new Error(message)).message).toBe(expected);
});

test('redactError keeps the name and the stack frames', () => {
  const error = new TypeError('Bad https://example.com/a');
  error.stack = `TypeError: ${error.message}\n    at openLink (address at main.jsbundle:1:2345)`;

  expect(redactError(error).stack).toBe(
    'TypeError: Bad <url>\n    at openLink (address at main.jsbundle:1:2345)',
  );
});

test('redactError drops the request and the cause', () => {
  const error = new Error('Request failed', { cause: new Error('https://example.com/a') });
  error.config = { headers: { Authorization: 'Bearer abc' } };

  const redactedError = redactError(error);

  expect([redactedError.config, redactedError.cause]).toEqual([undefined, undefined]);
});

test.each([
  ['ana@example.com', '<email>'],
  [{ message: 'Denied for ana@example.com' }, 'Denied for <email>'],
  [undefined, 'undefined'],
])('redactError converts the thrown value %j', (thrown, expected) => {
  expect(redactError(thrown).message).toBe(expected);
});
