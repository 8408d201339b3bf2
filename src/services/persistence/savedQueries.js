import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

import { MAX_REFETCH_PAGE_COUNT, takeFirstPages } from '../queries/paging';

const STORAGE_KEY = 'savedQueries';
/** Increase this when the shape of a saved query changes; older caches are then discarded. */
const CACHE_VERSION = 1;
// Android cannot read back an AsyncStorage value over 2 MB, and a character can take three bytes.
const MAX_SERIALIZED_LENGTH = 600_000;

// A restored list with more pages would not be refetched automatically.
export const SAVED_PAGE_COUNT = MAX_REFETCH_PAGE_COUNT;

/** Spread into a query's options to keep its data on the device. */
export const SAVED_QUERY = { meta: { isSaved: true }, gcTime: Infinity };

function limitQuery(query, pageCount) {
  const { data } = query.state;
  // Saved as a success even if its last refresh failed, so that it is shown after a restart.
  const state = {
    ...query.state,
    data: data.pages ? takeFirstPages(data, pageCount) : data,
    status: 'success',
    error: null,
    fetchFailureReason: null,
  };
  // The `promise` of a refresh in progress cannot be serialized.
  return { ...query, state, promise: undefined };
}

function serializeWithinLimit(client, pageCount = SAVED_PAGE_COUNT) {
  const queries = client.clientState.queries.map((query) => limitQuery(query, pageCount));
  const serialized = JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
  const isTooLong = serialized.length > MAX_SERIALIZED_LENGTH && pageCount > 1;
  return isTooLong ? serializeWithinLimit(client, pageCount - 1) : serialized;
}

/** The options of React Query's persistence functions for the account `userId`. */
export function createPersistOptions(storage, userId) {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: STORAGE_KEY,
      serialize: (client) => serializeWithinLimit(client),
    }),
    // A cache of another account or version is discarded.
    buster: `${CACHE_VERSION}:${userId}`,
    // Old links are more useful offline than none.
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        Boolean(query.meta?.isSaved) && query.state.data !== undefined,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };
}

export function removeSavedQueries(storage) {
  return storage.removeItem(STORAGE_KEY);
}
