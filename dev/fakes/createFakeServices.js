import { createFakeAds } from './fakeAds';
import { createFakeBilling } from './fakeBilling';
import { createFakeCamera } from './fakeCamera';
import { createFakeDateTimePicker } from './fakeDateTimePicker';
import { createFakeDocuments, createFakeImageCapture, createFakePhotos } from './fakeMedia';
import { createFakePlatformSignIn } from './fakePlatformSignIn';
import {
  createFakeBrowser,
  createFakeClipboard,
  createFakeShareIntake,
  createFakeSharing,
} from './fakeSharing';
import { createFakeStorage } from './fakeStorage';
import {
  createFakeAppControl,
  createFakeAppState,
  createFakeBackgroundTask,
  createFakeCrashReporter,
  createFakeHaptics,
  createFakeLocalization,
  createFakeNetwork,
  createFakeRandom,
} from './fakeSystem';

/** In-memory versions of all services. Each fake reads its initial state from `options`. */
export function createFakeServices(options = {}) {
  return {
    config: { apiBaseUrl: options.apiBaseUrl ?? 'http://127.0.0.1:8000', appVersion: '1.0.0' },
    ads: createFakeAds(options),
    appControl: createFakeAppControl(),
    appState: createFakeAppState(),
    backgroundTask: createFakeBackgroundTask(),
    billing: createFakeBilling(options),
    browser: createFakeBrowser(),
    camera: createFakeCamera(options),
    clipboard: createFakeClipboard(options),
    crashReporter: createFakeCrashReporter(),
    dateTimePicker: createFakeDateTimePicker(),
    documents: createFakeDocuments(),
    haptics: createFakeHaptics(),
    imageCapture: createFakeImageCapture(),
    localization: createFakeLocalization(options),
    network: createFakeNetwork(options),
    photos: createFakePhotos(options),
    platformSignIn: createFakePlatformSignIn(options),
    random: createFakeRandom(),
    secureStorage: createFakeStorage(options.secureStorageItems),
    shareIntake: createFakeShareIntake(options),
    sharing: createFakeSharing(),
    storage: createFakeStorage(options.storageItems),
  };
}
