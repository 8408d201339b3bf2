import { once } from 'node:events';
import { createServer } from 'node:http';

import { createApiClient } from '../../../src/services/api/createApiClient';

let server;

async function createLoopbackClient(handleRequest, options) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const apiClient = createApiClient({
    apiBaseUrl: `http://127.0.0.1:${server.address().port}`,
    ...options,
  });
  apiClient.defaults.proxy = false;
  return apiClient;
}

function replyWith(status, body) {
  return (_, response) => response.writeHead(status).end(body);
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('sends the token to a path under /api', async () => {
  const apiClient = await createLoopbackClient(
    ({ url, headers }, response) => response.end(`${url} ${headers.authorization}`),
    { token: 'secret' },
  );

  expect((await apiClient.get('/me')).data).toBe('/api/me Bearer secret');
});

test.each(['json', 'text'])('rejects with the error of a %s call', async (responseType) => {
  const body = { code: 'slug_taken', message: 'Taken.', details: { field: 'slug' } };
  const apiClient = await createLoopbackClient(replyWith(409, JSON.stringify(body)));

  await expect(apiClient.get('/links', { responseType })).rejects.toMatchObject({
    ...body,
    status: 409,
  });
});

test.each([
  ['a closed connection', (request) => request.destroy(), 'offline'],
  ['a gateway error', replyWith(502, '<h1>Bad Gateway</h1>'), 'offline'],
  ['an error without a code', replyWith(500, 'Internal Server Error'), 'unexpected'],
])('maps %s to its code', async (_, handleRequest, expectedCode) => {
  const apiClient = await createLoopbackClient(handleRequest);

  await expect(apiClient.get('/links')).rejects.toMatchObject({ code: expectedCode });
});

test('maps a timeout to offline', async () => {
  const apiClient = await createLoopbackClient(() => {});

  await expect(apiClient.get('/links', { timeout: 1 })).rejects.toMatchObject({ isOffline: true });
});

test('times out after 10 seconds', async () => {
  const apiClient = await createLoopbackClient(replyWith(204));

  expect((await apiClient.get('/me')).config.timeout).toBe(10_000);
});

test('does not report a cancelled call as a failure', async () => {
  const onFailure = jest.fn();
  const apiClient = await createLoopbackClient(() => {}, { onFailure });
  const controller = new AbortController();
  const call = apiClient.get('/links', { signal: controller.signal });

  controller.abort();

  await expect(call).rejects.toThrow('canceled');
  expect(onFailure).not.toHaveBeenCalled();
});
