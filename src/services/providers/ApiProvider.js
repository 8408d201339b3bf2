import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';

import { createConnectivityMonitor, useIsOnline } from '../api/connectivity';
import { createApiClient } from '../api/createApiClient';
import { getMe } from '../api/me';
import { revokePendingToken } from '../persistence/tokenRevocation';
import { createQueryClient } from '../queries/createQueryClient';
import { useServices } from './ServicesProvider';
import { useSession } from './SessionProvider';
import { useSavedQueries } from './useSavedQueries';

const ApiClientContext = createContext(null);

function createClients({ config, network, crashReporter }, { token, expireSession }) {
  const connectivity = createConnectivityMonitor(network);
  const apiClient = createApiClient({
    apiBaseUrl: config.apiBaseUrl,
    token,
    onSuccess: () => connectivity.setServerReachable(true),
    onFailure: (error) => {
      connectivity.setServerReachable(!error.isOffline);
      if (error.status === 401 && token) {
        expireSession();
      } else if (error.status >= 500 || error.code === 'unexpected') {
        crashReporter.recordError(error);
      }
    },
  });
  return { apiClient, connectivity, queryClient: createQueryClient() };
}

/** Attempts a pending revocation at launch, at sign-in, at sign-out and on reconnecting. */
function useTokenRevocation() {
  const services = useServices();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) {
      revokePendingToken(services).catch(services.crashReporter.recordError);
    }
  }, [isOnline, services]);
}

function SessionApiProvider({ children }) {
  const services = useServices();
  const session = useSession();
  const [{ apiClient, connectivity, queryClient }] = useState(() =>
    createClients(services, session),
  );
  const isRestored = useSavedQueries(queryClient, session.user?.id);
  useTokenRevocation();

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
