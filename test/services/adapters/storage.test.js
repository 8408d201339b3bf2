import * as SecureStore from 'expo-secure-store';

import { secureStorage } from '../../../src/services/adapters/secureStorage';
import { storage } from '../../../src/services/adapters/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

describe.each([
  ['storage', storage],
  ['secureStorage', secureStorage],
])('%s', (_name, adapter) => {
  test('returns a stored value', async () => {
    await adapter.setItem('key', 'value');

    expect(await adapter.getItem('key')).toBe('value');
  });

  test('returns null for a removed value', async () => {
    await adapter.setItem('key', 'value');

    await adapter.removeItem('key');

    expect(await adapter.getItem('key')).toBeNull();
  });
});

test('secureStorage keeps values readable while the device is locked', async () => {
  await secureStorage.setItem('token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('token', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
