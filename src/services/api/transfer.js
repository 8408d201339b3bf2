/** @typedef {import('./schema').components['schemas']} Schemas */

// A file of 10 MB takes far longer on a mobile network than the client's default allows.
const TRANSFER_TIMEOUT_MS = 120_000;
const CSV_REQUEST = { responseType: 'text', timeout: TRANSFER_TIMEOUT_MS };

/** @returns {Promise<Schemas['ImportResponse']>} */
export async function importLinks(apiClient, formDataPart, { isDryRun }) {
  const form = new FormData();
  form.append('file', formDataPart);
  const config = { params: { dryRun: isDryRun }, timeout: TRANSFER_TIMEOUT_MS };
  return (await apiClient.postForm('/links/import', form, config)).data;
}

/** @returns {Promise<string>} CSV text without its byte order mark, which axios removes. */
export async function exportLinks(apiClient) {
  return (await apiClient.get('/links/export', CSV_REQUEST)).data;
}

/** @returns {Promise<string>} As `exportLinks`. */
export async function exportDailyClicks(apiClient, linkId) {
  return (await apiClient.get(`/links/${linkId}/stats/export`, CSV_REQUEST)).data;
}
