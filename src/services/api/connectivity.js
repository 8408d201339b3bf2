import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export const PROBE_INTERVAL_MS = 5000;

/**
 * Keeps React Query's `onlineManager` online only while the device has a network and the server
 * answers. Report the outcome of each call to `setServerReachable`.
 */
export function createConnectivityMonitor(network) {
  let isStarted = false;
  let hasNetwork = true;
  let isServerReachable = true;

  function setServerReachable(isReachable) {
    isServerReachable = isReachable;
    // A call can outlive its session, when the next session's monitor has taken over.
    if (isStarted) {
      onlineManager.setOnline(hasNetwork && isServerReachable);
    }
  }

  /** Calls `probeServer` at intervals while the server is unreachable. Returns a stop function. */
  function start(probeServer) {
    isStarted = true;
    setServerReachable(true);
    const unsubscribe = network.subscribe((isConnected) => {
      if (isConnected !== hasNetwork) {
        hasNetwork = isConnected;
        setServerReachable(true);
      }
    });
    const timer = setInterval(() => {
      if (hasNetwork && !isServerReachable) {
        probeServer();
      }
    }, PROBE_INTERVAL_MS);

    return function stop() {
      isStarted = false;
      unsubscribe();
      clearInterval(timer);
    };
  }

  return { setServerReachable, start };
}

function subscribeToOnlineState(listener) {
  return onlineManager.subscribe(listener);
}

export function useIsOnline() {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}
