import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';

import { createPersistOptions } from '../persistence/savedQueries';
import { useServices } from './ServicesProvider';

/** Restores the saved queries of `userId` and saves their changes. Returns true once restored. */
export function useSavedQueries(queryClient, userId) {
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
