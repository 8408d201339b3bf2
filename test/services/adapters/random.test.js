import { random } from '../../../src/services/adapters/random';

jest.mock('expo-crypto', () => require('node:crypto'));

test('createUuid returns a version 4 UUID', () => {
  expect(random.createUuid()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f-]{21}$/);
});
