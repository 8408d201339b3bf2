import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createApiClient } from '../api/createApiClient';
import { createQueryClient } from '../queries/createQueryClient';
import { buildLinkListQuery } from '../queries/linkListQuery';
import { createPersistOptions, SAVED_PAGE_COUNT } from './savedQueries';
import { loadSession } from './storedSession';

/** Updates the saved list without any screen. Rejects with an `ApiError` if a call fails. */
export async function refreshSavedLinks(services) {
  const session = await loadSession(services);
  if (!session) {
    return;
  }
  const { apiBaseUrl } = services.config;
  const apiClient = createApiClient({ apiBaseUrl, token: session.token });
  const queryClient = createQueryClient();
  const options = { queryClient, ...createPersistOptions(services.storage, session.user.id) };

  await persistQueryClientRestore(options);
  await queryClient.fetchInfiniteQuery({
    ...buildLinkListQuery(apiClient),
    pages: SAVED_PAGE_COUNT,
  });
  // The member can sign out while the call is in progress.
  if ((await loadSession(services))?.token === session.token) {
    await persistQueryClientSave(options);
  }
}
