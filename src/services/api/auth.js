/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {Schemas['AuthResponse']} Session */

/**
 * Logs in, or creates the account if no account has the address.
 *
 * @param {Schemas['SignupRequest']} request
 * @returns {Promise<Session>}
 */
export async function logInOrSignUp(apiClient, { email, password, locale }) {
  try {
    return (await apiClient.post('/auth/login', { email, password })).data;
  } catch (error) {
    if (error.code !== 'account_not_found') {
      throw error;
    }
    return (await apiClient.post('/auth/signup', { email, password, locale })).data;
  }
}

/**
 * @param {Schemas['PlatformSignInRequest']} request
 * @returns {Promise<Session>}
 */
export async function signInWithPlatform(apiClient, request) {
  return (await apiClient.post('/auth/platform', request)).data;
}

/** @param {Schemas['PasswordResetRequest']} request */
export async function requestPasswordReset(apiClient, request) {
  await apiClient.post('/auth/password-reset', request);
}

/**
 * @param {Schemas['PasswordResetConfirmation']} request
 * @returns {Promise<Session>}
 */
export async function resetPassword(apiClient, request) {
  return (await apiClient.post('/auth/password-reset/confirm', request)).data;
}

export async function revokeSession(apiClient) {
  await apiClient.post('/auth/logout');
}
