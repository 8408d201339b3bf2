/** @typedef {import('./schema').components['schemas']['DomainResponse']} Domain */

/** @returns {Promise<Domain[]>} */
export async function listDomains(apiClient, signal) {
  return (await apiClient.get('/domains', { signal })).data.items;
}

/** @returns {Promise<Domain>} */
export async function addDomain(apiClient, hostname) {
  return (await apiClient.post('/domains', { hostname })).data;
}

/**
 * A failed check also resolves, with its cause in `checkFailure`.
 *
 * @returns {Promise<Domain>}
 */
export async function verifyDomain(apiClient, domainId) {
  return (await apiClient.post(`/domains/${domainId}/verify`)).data;
}

export async function removeDomain(apiClient, domainId) {
  await apiClient.delete(`/domains/${domainId}`);
}
