import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { createPersistOptions, SAVED_QUERY } from '../../../src/services/persistence/savedQueries';
import { createQueryClient } from '../../../src/services/queries/createQueryClient';
import { flattenPages } from '../../../src/services/queries/paging';
import { buildLinks, buildPage } from '../../support/factories';

const QUERY_KEY = ['links'];
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

function buildPages(pageCount, linkFields) {
  const pageParams = Array.from({ length: pageCount }, (_, index) => index);
  const buildItems = (index) =>
    buildLinks(100, index * 100 + 1).map((link) => ({ ...link, ...linkFields }));
  return { pageParams, pages: pageParams.map((index) => buildPage(buildItems(index), 'next')) };
}

async function createLoadedClient(data, queryOptions = SAVED_QUERY) {
  const queryClient = createQueryClient();
  await queryClient.fetchQuery({ ...queryOptions, queryKey: QUERY_KEY, queryFn: () => data });
  return queryClient;
}

async function saveQueries(queryClient) {
  const storage = createFakeStorage();
  await persistQueryClientSave({ queryClient, ...createPersistOptions(storage, 'owner') });
  return storage;
}

async function restoreLinks(storage, userId = 'owner') {
  const queryClient = createQueryClient();
  await persistQueryClientRestore({ queryClient, ...createPersistOptions(storage, userId) });
  const data = queryClient.getQueryData(QUERY_KEY);
  return data && flattenPages(data);
}

afterEach(() => jest.restoreAllMocks());

test('saves the first 500 of 10,000 loaded links', async () => {
  const storage = await saveQueries(await createLoadedClient(buildPages(100)));

  expect(await restoreLinks(storage)).toEqual(buildLinks(500));
});

test('saves fewer pages of links with very long destinations', async () => {
  const data = buildPages(5, { longUrl: `https://example.com/${'a'.repeat(2000)}` });

  const storage = await saveQueries(await createLoadedClient(data));

  expect(await restoreLinks(storage)).toHaveLength(200);
});

test('restores links that are a year old', async () => {
  const storage = await saveQueries(await createLoadedClient(buildPages(1)));
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + YEAR_MS);

  expect(await restoreLinks(storage)).toHaveLength(100);
});

test('saves links whose last refresh failed', async () => {
  const queryClient = await createLoadedClient(buildPages(1));
  const queryFn = () => Promise.reject(new Error('Offline'));
  await queryClient.prefetchQuery({ ...SAVED_QUERY, queryKey: QUERY_KEY, queryFn });

  const storage = await saveQueries(queryClient);

  expect(await restoreLinks(storage)).toHaveLength(100);
});

test('does not save an unmarked query', async () => {
  const storage = await saveQueries(await createLoadedClient(buildPages(1), {}));

  expect(await restoreLinks(storage)).toBeUndefined();
});

test('discards the links of another account', async () => {
  const storage = await saveQueries(await createLoadedClient(buildPages(1)));

  expect(await restoreLinks(storage, 'other-user')).toBeUndefined();
});

test('discards the links of another cache version', async () => {
  const storage = await saveQueries(await createLoadedClient(buildPages(1)));
  const saved = JSON.parse(await storage.getItem('savedQueries'));
  await storage.setItem('savedQueries', JSON.stringify({ ...saved, buster: '0:owner' }));

  expect(await restoreLinks(storage)).toBeUndefined();
});
