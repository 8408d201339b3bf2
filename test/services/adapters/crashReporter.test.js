import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { createCrashReporter } from '../../../src/services/adapters/crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const ERROR = new Error('Cannot open https://example.com/reset?key=1');
const REDACTED_MESSAGE = 'Cannot open <url>';

const crashlyticsHandler = jest.fn();
let globalHandler;

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(global.ErrorUtils, 'getGlobalHandler').mockImplementation(() => globalHandler);
  jest.spyOn(global.ErrorUtils, 'setGlobalHandler').mockImplementation((handler) => {
    globalHandler = handler;
  });
  getCrashlytics.mockImplementation(() => global.ErrorUtils.setGlobalHandler(crashlyticsHandler));
});

afterEach(() => {
  global.__DEV__ = true;
  delete global.HermesInternal;
});

test('recordError sends a redacted error', () => {
  createCrashReporter().recordError(ERROR);

  expect(recordError.mock.lastCall[1].message).toBe(REDACTED_MESSAGE);
});

test('a fatal error reaches Crashlytics redacted', () => {
  createCrashReporter();

  globalHandler(ERROR, true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error(REDACTED_MESSAGE), true);
});

test('a non-fatal error is recorded', () => {
  createCrashReporter();

  globalHandler(ERROR, false);

  expect(recordError.mock.lastCall[1].message).toBe(REDACTED_MESSAGE);
});

test('a non-fatal error does not reach the handler that terminates the app', () => {
  createCrashReporter();

  globalHandler(ERROR, false);

  expect(crashlyticsHandler).not.toHaveBeenCalled();
});

test('an unhandled rejection in a release is recorded redacted', () => {
  global.__DEV__ = false;
  global.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  createCrashReporter();

  global.HermesInternal.enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, ERROR);

  expect(recordError.mock.lastCall[1].message).toBe(REDACTED_MESSAGE);
});
