import { createFakeAds } from './fakeAds';
import { createFakeAppControl } from './fakeAppControl';
import { createFakeAppState } from './fakeAppState';
import { createFakeBackgroundTask } from './fakeBackgroundTask';
import { createFakeBilling } from './fakeBilling';
import { createFakeBrowser } from './fakeBrowser';
import { createFakeCamera } from './fakeCamera';
import { createFakeClipboard } from './fakeClipboard';
import { createFakeCrashReporter } from './fakeCrashReporter';
import { createFakeDateTimePicker } from './fakeDateTimePicker';
import { createFakeDocuments } from './fakeDocuments';
import { createFakeHaptics } from './fakeHaptics';
import { createFakeImageCapture } from './fakeImageCapture';
import { createFakeLocalization } from './fakeLocalization';
import { createFakeNetwork } from './fakeNetwork';
import { createFakePhotos } from './fakePhotos';
import { createFakePlatformSignIn } from './fakePlatformSignIn';
import { createFakeRandom } from './fakeRandom';
import { createFakeShareIntake } from './fakeShareIntake';
import { createFakeSharing } from './fakeSharing';
import { createFakeStorage } from './fakeStorage';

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
