import { once } from 'node:events';

import Ajv2020 from 'ajv/dist/2020';
import axios from 'axios';

import { createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { createRoutes } from '../../dev/fakeApi/routes';
import openApi from '../../server/openapi.json';

const LINK = { longUrl: 'https://example.org/page', isPublic: true };
const BODIES = {
  'PATCH /me': { locale: 'es' },
  'PUT /me/username': { username: 'trail_notes' },
  'POST /links': LINK,
  'POST /links/lookup': { url: LINK.longUrl },
  'PATCH /links/{link_id}': { title: 'Menu' },
  'POST /domains': { hostname: 'go.example.com' },
  'POST /business-requests': { country: 'ES', message: 'Hello' },
  'POST /support': { message: 'Hello' },
};

const ajv = new Ajv2020({ strict: false, validateFormats: false });
let server;
let client;

beforeEach(async () => {
  server = createFakeApi().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const baseURL = `http://127.0.0.1:${server.address().port}`;
  client = axios.create({ baseURL, adapter: 'http', proxy: false, validateStatus: null });
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

/** Returns the violations of the response that OpenAPI declares under `statusKey`. */
function findSchemaErrors(route, statusKey, body) {
  const [method, path] = route.split(' ');
  const { content } = openApi.paths[`/api${path}`][method.toLowerCase()].responses[statusKey];
  const schema = content?.['application/json'].schema ?? { const: '' };
  ajv.validate({ ...schema, components: openApi.components }, body);
  return ajv.errors ?? [];
}

test.each(Object.keys(createRoutes()))('%s replies as openapi.json declares', async (route) => {
  const link = await client.post('/api/links', LINK);
  const domain = await client.post('/api/domains', BODIES['POST /domains']);
  const [method, path] = route.split(' ');
  const url = `/api${path}`
    .replace('{link_id}', link.data.id)
    .replace('{domain_id}', domain.data.id)
    .replace('{username}', 'cafe_andino');

  const response = await client.request({ method, url, data: BODIES[route] });

  expect(findSchemaErrors(route, response.status, response.data)).toEqual([]);
});

test.each([401, 409, 422, 429, 503])('refusal switch answers a write with %i', async (status) => {
  await client.put('/switches', { refusalStatus: status });

  const response = await client.post('/api/links', LINK);

  expect(response.status).toBe(status);
});

test('a refusal has the error body that openapi.json declares', async () => {
  await client.put('/switches', { refusalStatus: 429 });

  const response = await client.post('/api/links', LINK);

  expect(findSchemaErrors('POST /links', '4XX', response.data)).toEqual([]);
});

test('offline switch drops the connection', async () => {
  await client.put('/switches', { isOffline: true });

  await expect(client.get('/api/links')).rejects.toMatchObject({ code: 'ECONNRESET' });
});

test('delay switch exceeds a shorter client timeout', async () => {
  await client.put('/switches', { delayMs: 1000 });

  const request = client.get('/api/links', { timeout: 50 });

  await expect(request).rejects.toMatchObject({ code: 'ECONNABORTED' });
});
