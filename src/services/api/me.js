/** @typedef {import('./schema').components['schemas']['UserResponse']} User */

/** @returns {Promise<User>} */
export async function getMe(apiClient, signal) {
  return (await apiClient.get('/me', { signal })).data;
}

/** @returns {Promise<User>} */
export async function updateLocale(apiClient, locale) {
  return (await apiClient.patch('/me', { locale })).data;
}
