import { AxiosError } from 'axios';

const REFUSAL = Symbol('refusal');

/** The reply of a server that cannot be reached. */
export const OFFLINE = Symbol('offline');
/** A reply that never arrives. */
export const NO_REPLY = new Promise(() => {});

export function refuse(status, code, details = {}) {
  return { [REFUSAL]: { status, data: { code, message: code, details } } };
}

/** Returns the path parameters if `route`, such as 'GET /links/:id', matches; otherwise null. */
function matchRoute(route, { method, path }) {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${method} ${path}`);
  return match && { ...match.groups };
}

function parseRequest({ method, url, params = {}, data, headers }) {
  return {
    method: method.toUpperCase(),
    path: url,
    query: Object.fromEntries(
      Object.entries(params).filter(([, value]) => (value ?? null) !== null),
    ),
    body: typeof data === 'string' ? JSON.parse(data) : data,
    headers: headers.toJSON(),
  };
}

/**
 * An axios adapter that answers from `initialRoutes`. A reply is a body, `refuse(...)`, OFFLINE,
 * a promise, or a function of the request that returns one of these. The latest route wins.
 */
export function createApiStub(initialRoutes) {
  const routes = Object.entries(initialRoutes);
  const requests = [];
  let isOffline = false;

  function getReply(request) {
    const [route, reply] = routes.findLast(([candidate]) => matchRoute(candidate, request)) ?? [];
    if (!route) {
      console.error(`No stub for ${request.method} ${request.path}`);
      return refuse(404, 'not_found');
    }
    const params = matchRoute(route, request);
    return typeof reply === 'function' ? reply({ ...request, params }) : reply;
  }

  async function adapter(config) {
    const request = parseRequest(config);
    requests.push(request);
    const reply = isOffline ? OFFLINE : await getReply(request);
    if (reply === OFFLINE) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (reply?.[REFUSAL]) {
      const response = { ...reply[REFUSAL], headers: {}, config };
      throw new AxiosError('Request refused', AxiosError.ERR_BAD_REQUEST, config, null, response);
    }
    return { status: 200, data: reply, headers: {}, config };
  }

  return {
    adapter,
    stub: (route, reply) => routes.push([route, reply]),
    getRequests: (route) => requests.filter((request) => matchRoute(route, request)),
    setOffline: (value) => {
      isOffline = value;
    },
  };
}
