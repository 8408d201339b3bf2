import NetInfo from '@react-native-community/netinfo';

import { network } from '../../../src/services/adapters/network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

test.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to %s', (isConnected, expected) => {
  const onChange = jest.fn();
  network.subscribe(onChange);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(onChange).toHaveBeenCalledWith(expected);
});
