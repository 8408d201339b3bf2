/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {Schemas['UserResponse']} User */

/**
 * @param {Schemas['UsernameUpdate']} request
 * @returns {Promise<User>}
 */
export async function setUsername(apiClient, request) {
  return (await apiClient.put('/me/username', request)).data;
}

/**
 * @param {Schemas['PasswordUpdate']} request
 * @returns {Promise<User>}
 */
export async function changePassword(apiClient, request) {
  return (await apiClient.put('/me/password', request)).data;
}

export async function requestEmailConfirmation(apiClient) {
  await apiClient.post('/me/email-confirmation');
}

/**
 * @param {Schemas['CodeConfirmation']} request
 * @returns {Promise<User>}
 */
export async function confirmEmail(apiClient, request) {
  return (await apiClient.post('/me/email-confirmation/confirm', request)).data;
}

/** @param {Schemas['EmailChangeRequest']} request */
export async function requestEmailChange(apiClient, request) {
  await apiClient.post('/me/email-change', request);
}

/**
 * @param {Schemas['CodeConfirmation']} request
 * @returns {Promise<User>}
 */
export async function changeEmail(apiClient, request) {
  return (await apiClient.post('/me/email-change/confirm', request)).data;
}

export async function requestDeletion(apiClient) {
  await apiClient.post('/me/deletion');
}

/**
 * @param {Schemas['TicketCreate']} request
 * @returns {Promise<Schemas['TicketResponse']>}
 */
export async function createSupportTicket(apiClient, request) {
  return (await apiClient.post('/support', request)).data;
}
