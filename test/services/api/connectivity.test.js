import { onlineManager } from '@tanstack/react-query';

import { createFakeNetwork } from '../../../dev/fakes/fakeNetwork';
import {
  createConnectivityMonitor,
  PROBE_INTERVAL_MS,
} from '../../../src/services/api/connectivity';

function startMonitor() {
  const network = createFakeNetwork();
  const monitor = createConnectivityMonitor(network);
  const probeServer = jest.fn(() => monitor.setServerReachable(true));
  return { network, monitor, probeServer, stop: monitor.start(probeServer) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('is offline without a network', () => {
  startMonitor().network.setOnline(false);

  expect(onlineManager.isOnline()).toBe(false);
});

test('is offline after a call that did not reach the server', () => {
  startMonitor().monitor.setServerReachable(false);

  expect(onlineManager.isOnline()).toBe(false);
});

test('is online again when a probe reaches the server', () => {
  startMonitor().monitor.setServerReachable(false);

  jest.advanceTimersByTime(PROBE_INTERVAL_MS);

  expect(onlineManager.isOnline()).toBe(true);
});

test('is online as soon as the network returns', () => {
  const { network, monitor } = startMonitor();
  network.setOnline(false);
  monitor.setServerReachable(false);

  network.setOnline(true);

  expect(onlineManager.isOnline()).toBe(true);
});

test('does not probe a reachable server', () => {
  const { probeServer } = startMonitor();

  jest.advanceTimersByTime(PROBE_INTERVAL_MS);

  expect(probeServer).not.toHaveBeenCalled();
});

test('ignores a late failure after it has stopped', () => {
  const { monitor, stop } = startMonitor();
  stop();

  monitor.setServerReachable(false);

  expect(onlineManager.isOnline()).toBe(true);
});
