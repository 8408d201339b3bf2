import { create, isCancel } from 'axios';

import { toApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 10_000;

/**
 * Returns an axios instance whose calls reject with an `ApiError`.
 *
 * @param {object} options
 * @param {string} options.apiBaseUrl The server's origin.
 * @param {string} [options.token] The session token of a member.
 * @param {() => void} [options.onSuccess]
 * @param {(error: import('./ApiError').ApiError, request: object) => void} [options.onFailure]
 */
export function createApiClient({ apiBaseUrl, token, onSuccess, onFailure }) {
  const apiClient = create({
    baseURL: `${apiBaseUrl}/api`,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  apiClient.interceptors.response.use(
    (response) => {
      onSuccess?.();
      return response;
    },
    (error) => {
      if (isCancel(error)) {
        throw error;
      }
      const apiError = toApiError(error);
      onFailure?.(apiError, error.config);
      throw apiError;
    },
  );
  return apiClient;
}
