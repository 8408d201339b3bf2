const { createServer } = require('node:http');
const { text: readText } = require('node:stream/consumers');
const { setTimeout: sleep } = require('node:timers/promises');

const { createErrorReply, createReply } = require('./replies');
const { createRoutes } = require('./routes');

const HOUR_MS = 3_600_000;
const DEFAULT_SWITCHES = { delayMs: 0, isOffline: false, refusalStatus: null };
const REFUSALS = {
  401: () => createErrorReply(401, 'unauthorized'),
  409: () => createErrorReply(409, 'slug_taken', { field: 'slug' }),
  422: () => createErrorReply(422, 'url_invalid', { field: 'longUrl' }),
  429: () => createErrorReply(429, 'daily_limit_reached', { resetAt: Date.now() + HOUR_MS }),
  503: () => createErrorReply(503, 'service_unavailable'),
};
const RESPONSE_HEADERS = {
  'Access-Control-Allow-Headers': 'Authorization, Content-Type, Idempotency-Key',
  'Access-Control-Allow-Methods': '*',
  'Access-Control-Allow-Origin': '*',
  'Content-Type': 'application/json',
};

function dispatchRequest(routes, method, url, body) {
  for (const [route, handleRoute] of Object.entries(routes)) {
    const pattern = new RegExp(`^${route.replace(' ', ' /api').replace(/{\w+}/, '([^/]+)')}$`);
    const match = pattern.exec(`${method} ${url.pathname}`);
    if (match) return handleRoute({ id: Number(match[1]), query: url.searchParams, body });
  }
  return createErrorReply(503, 'not_configured');
}

/** An HTTP server that is not yet listening. `PUT /switches` replaces its DEFAULT_SWITCHES. */
function createFakeApi() {
  const routes = createRoutes();
  let switches = DEFAULT_SWITCHES;

  /** Resolves to null if the connection is to be dropped. */
  async function handleRequest(request) {
    const url = new URL(request.url, 'http://localhost');
    const body = JSON.parse((await readText(request)) || '{}');
    if (request.method === 'PUT' && url.pathname === '/switches') {
      switches = { ...DEFAULT_SWITCHES, ...body };
      return createReply(switches);
    }
    if (request.method === 'OPTIONS' || url.pathname === '/app/health/live') return createReply({});
    if (switches.isOffline) return null;
    await sleep(switches.delayMs);
    // A refusal applies to writes, so that the screens that make them still load.
    const refuseRequest = request.method === 'GET' ? null : REFUSALS[switches.refusalStatus];
    return refuseRequest?.() ?? dispatchRequest(routes, request.method, url, body);
  }

  return createServer(async (request, response) => {
    const result = await handleRequest(request).catch(() => createErrorReply(400, 'bad_request'));
    if (result) {
      response.writeHead(result.status, RESPONSE_HEADERS).end(JSON.stringify(result.body));
    } else {
      response.destroy();
    }
  });
}

module.exports = { createFakeApi };
