import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { createContext, useContext, useEffect, useState } from 'react';

import { createConnectivityMonitor } from '../api/connectivity';
import { createApiClient } from '../api/createApiClient';
import { getMe } from '../api/me';
import { createPersistOptions } from '../persistence/savedQueries';
import { createQueryClient } from '../queries/createQueryClient';
import { useServices } from './ServicesProvider';
import { useSession } from './SessionProvider';

const ApiClientContext = createContext(null);

function createClients({ config, network, crashReporter }, { token, clearSession }) {
  const connectivity = createConnectivityMonitor(network);
  const apiClient = createApiClient({
    apiBaseUrl: config.apiBaseUrl,
    token,
    onSuccess: () => connectivity.setServerReachable(true),
    onFailure: (error) => {
      connectivity.setServerReachable(!error.isOffline);
      if (error.status === 401 && token) {
        clearSession();
      } else if (error.status >= 500 || error.code === 'unexpected') {
        crashReporter.recordError(error);
      }
    },
  });
  return { apiClient, connectivity, queryClient: createQueryClient() };
}

/** Restores the saved queries of `userId` and saves their changes. Returns true once restored. */
function useSavedQueries(queryClient, userId) {
  const { storage, crashReporter } = useServices();
  const [isRestored, setIsRestored] = useState(!userId);

  useEffect(() => {
    if (!userId) {
      return undefined;
    }
    let isActive = true;
    let unsubscribe;
    const guardedStorage = {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      // Writes are throttled, and one that is due after sign-out must not restore the cache.
      setItem: (key, value) => isActive && storage.setItem(key, value),
    };
    const options = { queryClient, ...createPersistOptions(guardedStorage, userId) };
    persistQueryClientRestore(options)
      .catch(crashReporter.recordError)
      .then(() => {
        unsubscribe = isActive ? persistQueryClientSubscribe(options) : undefined;
        setIsRestored(true);
      });
    return () => {
      isActive = false;
      unsubscribe?.();
    };
  }, [queryClient, userId, storage, crashReporter]);

  return isRestored;
}

function SessionApiProvider({ children }) {
  const services = useServices();
  const session = useSession();
  const [{ apiClient, connectivity, queryClient }] = useState(() =>
    createClients(services, session),
  );
  const isRestored = useSavedQueries(queryClient, session.user?.id);

  // Any reply, a guest's 401 included, reaches the monitor through the client's callbacks.
  useEffect(
    () => connectivity.start(() => getMe(apiClient).catch(() => {})),
    [apiClient, connectivity],
  );
  useEffect(
    () => services.appState.subscribe((isActive) => focusManager.setFocused(isActive)),
    [services],
  );

  return (
    <ApiClientContext value={apiClient}>
      <QueryClientProvider client={queryClient}>{isRestored && children}</QueryClientProvider>
    </ApiClientContext>
  );
}

/** Gives each session its own API client and query cache, and remounts its children for it. */
export function ApiProvider({ children }) {
  const { token } = useSession();
  return <SessionApiProvider key={token}>{children}</SessionApiProvider>;
}

export function useApiClient() {
  return useContext(ApiClientContext);
}
