import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

import { shareIntake } from '../../../src/services/adapters/shareIntake';

jest.mock('expo-linking', () => ({ addEventListener: jest.fn() }));
jest.mock('expo-sharing', () => ({ clearSharedPayloads: jest.fn(), getSharedPayloads: jest.fn() }));

const URL_PAYLOAD = { shareType: 'url', value: 'https://example.com/a' };
const TEXT_PAYLOAD = { shareType: 'text', value: 'Look at this' };

function setPayloads(payloads) {
  getSharedPayloads.mockReturnValue(payloads);
  clearSharedPayloads.mockImplementation(() => getSharedPayloads.mockReturnValue([]));
}

test.each([
  ['no share', [], null],
  ['a URL', [URL_PAYLOAD], 'https://example.com/a'],
  ['text', [TEXT_PAYLOAD], 'Look at this'],
  ['a title and a URL', [TEXT_PAYLOAD, URL_PAYLOAD], 'https://example.com/a\nLook at this'],
  ['a file', [{ shareType: 'file', value: 'file:///notes.pdf' }], ''],
])('takeSharedText reads %s', (_description, payloads, expected) => {
  setPayloads(payloads);

  expect(shareIntake.takeSharedText()).toBe(expected);
});

test('takeSharedText returns a share only once', () => {
  setPayloads([URL_PAYLOAD]);

  shareIntake.takeSharedText();

  expect(shareIntake.takeSharedText()).toBeNull();
});

test.each([
  ['atajo://expo-sharing', 1],
  ['atajo-dev://expo-sharing', 1],
  ['atajo://links/1', 0],
])('subscribe handles the link %s with %i calls', (url, expectedCallCount) => {
  const onShare = jest.fn();
  shareIntake.subscribe(onShare);

  Linking.addEventListener.mock.lastCall[1]({ url });

  expect(onShare).toHaveBeenCalledTimes(expectedCallCount);
});

test('unsubscribing removes the listener', () => {
  const remove = jest.fn();
  Linking.addEventListener.mockReturnValue({ remove });

  shareIntake.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalled();
});
