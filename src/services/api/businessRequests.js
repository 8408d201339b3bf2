/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_BusinessRequestResponse_']>} */
export async function listBusinessRequests(apiClient, cursor, signal) {
  return (await apiClient.get('/business-requests', { params: { cursor }, signal })).data;
}

/**
 * @param {Schemas['BusinessRequestCreate']} form
 * @returns {Promise<Schemas['BusinessRequestResponse']>}
 */
export async function createBusinessRequest(apiClient, form) {
  return (await apiClient.post('/business-requests', form)).data;
}
