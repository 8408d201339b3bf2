// A proxy answers with these, and without the API's error body, while the server is down.
const GATEWAY_STATUSES = [502, 503, 504];

/** A failed call. `code` is the server's, or 'offline' or 'unexpected' if it sent none. */
export class ApiError extends Error {
  constructor({ code, message, details = {}, status = null }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
    this.status = status;
  }

  /** True without a network, with an unreachable server, and after a timeout. */
  get isOffline() {
    return this.code === 'offline';
  }
}

function parseBody(data) {
  try {
    // A call with `responseType: 'text'` receives its error body unparsed.
    return typeof data === 'string' ? JSON.parse(data) : data;
  } catch {
    return null;
  }
}

/** @param {import('axios').AxiosError} axiosError */
export function toApiError({ response, message }) {
  if (!response) {
    return new ApiError({ code: 'offline', message });
  }
  const { status } = response;
  const body = parseBody(response.data);
  if (typeof body?.code === 'string') {
    return new ApiError({ ...body, status });
  }
  const code = GATEWAY_STATUSES.includes(status) ? 'offline' : 'unexpected';
  return new ApiError({ code, message, status });
}
