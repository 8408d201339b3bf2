/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {Schemas['PostResponse']} Post */

/** @returns {Promise<{items: Post[], nextCursor: string | null}>} */
export async function listPosts(apiClient, cursor, signal) {
  return (await apiClient.get('/explore', { params: { cursor }, signal })).data;
}

/** @returns {Promise<Schemas['ProfileResponse']>} */
export async function getProfile(apiClient, username, cursor, signal) {
  return (await apiClient.get(`/users/${username}`, { params: { cursor }, signal })).data;
}

/** @returns {Promise<Post>} */
export async function getPost(apiClient, postId, signal) {
  return (await apiClient.get(`/posts/${postId}`, { signal })).data;
}
