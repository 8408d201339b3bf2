import { revokeSession } from '../api/auth';
import { createApiClient } from '../api/createApiClient';
import { readStoredJson, writeStoredJson } from './storedJson';

// One entry is enough: the next sign-in needs the server, and is followed by a revocation attempt.
const PENDING_TOKEN_KEY = 'tokenToRevoke';

/** Stores `token` for `revokePendingToken`. Tokens never expire, and a sign-out can be offline. */
export function scheduleTokenRevocation(secureStorage, token) {
  return writeStoredJson(secureStorage, PENDING_TOKEN_KEY, token);
}

/** Revokes the stored token, if any. It stays stored until the server has revoked it. */
export async function revokePendingToken({ config, secureStorage }) {
  const token = await readStoredJson(secureStorage, PENDING_TOKEN_KEY);
  if (!token) {
    return;
  }
  const apiClient = createApiClient({ apiBaseUrl: config.apiBaseUrl, token });
  const isRevoked = await revokeSession(apiClient).then(
    () => true,
    (error) => error.status === 401,
  );
  if (isRevoked) {
    await secureStorage.removeItem(PENDING_TOKEN_KEY);
  }
}
