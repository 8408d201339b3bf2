import { isLikelyPrivateUrl } from '../../src/utils/privateUrls';

test.each([
  'https://example.com/login',
  'https://example.com/users/sign_in',
  'https://login.example.com/abc',
  'https://example.com/reset-password/8f3a',
  'https://example.com/resetPassword',
  'https://example.com/#/verify/8f3a',
  'https://example.com/oauth2/callback',
  'https://example.com/a?token=8f3a',
  'https://example.com/a?mode=x&oobCode=8f3a',
  'https://example.com/a#access_token=8f3a',
  'https://bucket.example/a.pdf?X-Amz-Signature=8f3a',
  'https://meet.example/j/1?pwd=8f3a',
  'https://example.com/s/eyJhbGciOi.eyJzdWIi.c2ln',
  'https://user:pw@example.com',
  'http://192.168.1.1/admin',
  'http://10.0.0.5:8080',
  'http://172.20.1.1',
  'http://127.0.0.1:3000',
  'http://[fd00::1]/',
  'http://printer.local/status',
  'https://wiki.corp.internal',
])('%s looks private', (url) => {
  expect(isLikelyPrivateUrl(url)).toBe(true);
});

test.each([
  'https://example.com/a',
  'www.example.com/authors/espresso-presets',
  'https://example.com/menu?utm_source=login&lang=en',
  'https://video.example/watch?v=dQw4w9WgXcQ',
  'https://10.example.com',
  'http://172.32.1.1',
])('%s looks public', (url) => {
  expect(isLikelyPrivateUrl(url)).toBe(false);
});
