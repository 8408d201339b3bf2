/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {Schemas['LinkResponse']} Link */

/** @returns {Promise<{items: Link[], nextCursor: string | null}>} */
export async function listLinks(apiClient, params, signal) {
  return (await apiClient.get('/links', { params, signal })).data;
}

/** @returns {Promise<Link>} */
export async function getLink(apiClient, linkId, signal) {
  return (await apiClient.get(`/links/${linkId}`, { signal })).data;
}

/**
 * Repeating a call with the same `idempotencyKey` returns the first link.
 *
 * @param {Schemas['LinkCreate'] & {idempotencyKey?: string}} request
 * @returns {Promise<Link>}
 */
export async function createLink(apiClient, { idempotencyKey, ...fields }) {
  const headers = { 'Idempotency-Key': idempotencyKey };
  return (await apiClient.post('/links', fields, { headers })).data;
}

/**
 * @param {Schemas['LinkUpdate']} changes
 * @returns {Promise<Link>}
 */
export async function updateLink(apiClient, linkId, changes) {
  return (await apiClient.patch(`/links/${linkId}`, changes)).data;
}

export async function deleteLink(apiClient, linkId) {
  await apiClient.delete(`/links/${linkId}`);
}

/** @returns {Promise<Schemas['LinkLookupResponse']>} */
export async function lookUpUrl(apiClient, url) {
  return (await apiClient.post('/links/lookup', { url })).data;
}

/** @returns {Promise<Schemas['TagResponse'][]>} */
export async function listTags(apiClient, signal) {
  return (await apiClient.get('/tags', { signal })).data.items;
}
