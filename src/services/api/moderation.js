/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * Reports the post if there is a `postId`, and otherwise the user.
 *
 * @param {Schemas['ReportCreate']} report
 */
export async function sendReport(apiClient, { postId, username }, report) {
  const subjectPath = postId ? `/posts/${postId}` : `/users/${username}`;
  await apiClient.post(`${subjectPath}/reports`, report);
}

/** @returns {Promise<{items: Schemas['BlockResponse'][], nextCursor: string | null}>} */
export async function listBlocks(apiClient, cursor, signal) {
  return (await apiClient.get('/me/blocks', { params: { cursor }, signal })).data;
}

export async function blockUser(apiClient, username) {
  await apiClient.put(`/me/blocks/${username}`);
}

export async function unblockUser(apiClient, username) {
  await apiClient.delete(`/me/blocks/${username}`);
}
