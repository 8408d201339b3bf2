import { readStoredJson, writeStoredJson } from './storedJson';

const TOKEN_KEY = 'sessionToken';
const USER_KEY = 'sessionUser';

/**
 * Returns `{token, user}`, or null for a guest. The iOS keychain outlives the app, so a token
 * without a user is from an earlier installation and is ignored.
 */
export async function loadSession({ secureStorage, storage }) {
  const [token, user] = await Promise.all([
    readStoredJson(secureStorage, TOKEN_KEY),
    readStoredJson(storage, USER_KEY),
  ]);
  return token && user ? { token, user } : null;
}

export async function saveSession({ secureStorage, storage }, { token, user }) {
  await writeStoredJson(secureStorage, TOKEN_KEY, token);
  await writeStoredJson(storage, USER_KEY, user);
}

export async function removeSession({ secureStorage, storage }) {
  await Promise.all([secureStorage.removeItem(TOKEN_KEY), storage.removeItem(USER_KEY)]);
}
