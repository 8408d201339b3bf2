import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { redactError } from '../../utils/redactError';

export function createCrashReporter() {
  // This call installs Crashlytics' handler of uncaught errors, which sends messages unchanged.
  const crashlytics = getCrashlytics();
  const crashReporter = { recordError: (error) => recordError(crashlytics, redactError(error)) };

  // As configured in firebase.json, that handler terminates the app for a non-fatal error too.
  const reportFatalError = global.ErrorUtils.getGlobalHandler();
  global.ErrorUtils.setGlobalHandler((error, isFatal) =>
    isFatal ? reportFatalError(redactError(error), isFatal) : crashReporter.recordError(error),
  );

  // Crashlytics tracks rejections of the `promise` package only, and Hermes has its own Promise.
  // In development, React Native uses this tracker for its warnings.
  if (!__DEV__) {
    global.HermesInternal?.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, error) => crashReporter.recordError(error),
    });
  }
  return crashReporter;
}
