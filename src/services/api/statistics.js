/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {{range: Schemas['StatisticsRange'], timeZone: string}} StatisticsParams */

/** Falls back to UTC days if the server's time zone database lacks the device's zone. */
async function requestStatistics(apiClient, path, params, signal) {
  try {
    return (await apiClient.get(path, { params, signal })).data;
  } catch (error) {
    if (error.code !== 'time_zone_unknown') {
      throw error;
    }
    return (await apiClient.get(path, { params: { ...params, timeZone: 'UTC' }, signal })).data;
  }
}

/**
 * @param {StatisticsParams} params
 * @returns {Promise<Schemas['StatisticsResponse']>}
 */
export function getLinkStatistics(apiClient, linkId, params, signal) {
  return requestStatistics(apiClient, `/links/${linkId}/stats`, params, signal);
}

/**
 * @param {StatisticsParams} params
 * @returns {Promise<Schemas['OverviewResponse']>}
 */
export function getOverview(apiClient, params, signal) {
  return requestStatistics(apiClient, '/overview', params, signal);
}
