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

test('an uncaught error reaches Crashlytics redacted', () => {
  createCrashReporter();

  globalHandler(ERROR, true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error(REDACTED_MESSAGE), true);
});

test('an unhandled rejection in a release is recorded redacted', () => {
  global.__DEV__ = false;
  global.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  createCrashReporter();

  global.HermesInternal.enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, ERROR);

  expect(recordError.mock.lastCall[1].message).toBe(REDACTED_MESSAGE);
});
