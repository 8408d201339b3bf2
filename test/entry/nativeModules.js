import { NativeModules } from 'react-native';

const FIREBASE_APP = { appConfig: { name: '[DEFAULT]' }, options: { appId: '1:1:ios:1' } };
const AD_MODULE_NAMES = [
  'RNAppModule',
  ...[
    '',
    'AppOpen',
    'Consent',
    'IconAd',
    'Interstitial',
    'Native',
    'PictureInPicture',
    'Pool',
    'Rewarded',
    'RewardedInterstitial',
    'SwipeableInterstitialAd',
  ].map((format) => `RNGoogleMobileAds${format}Module`),
];

/** A native module whose unlisted methods resolve to undefined. */
function createTurboModule(members = {}) {
  return new Proxy(
    { getConstants: () => ({}), ...members },
    { get: (target, name) => (name in target || name === 'then' ? target[name] : async () => {}) },
  );
}

function createAsyncStorageModule() {
  const items = new Map();
  return createTurboModule({
    multiGet: (keys, callback) =>
      callback(
        null,
        keys.map((key) => [key, items.get(key) ?? null]),
      ),
    multiSet(pairs, callback) {
      pairs.forEach(([key, value]) => items.set(key, value));
      callback(null);
    },
  });
}

function installTurboModules() {
  const modules = {
    ...Object.fromEntries(AD_MODULE_NAMES.map((name) => [name, createTurboModule()])),
    NativeRNFBTurboApp: createTurboModule({
      getConstants: () => ({ NATIVE_FIREBASE_APPS: [FIREBASE_APP], FIREBASE_RAW_JSON: '{}' }),
    }),
    NativeRNFBTurboCrashlytics: createTurboModule({ recordErrorPromise: jest.fn(async () => {}) }),
    NativeRNFBTurboUtils: createTurboModule(),
    RNCAsyncStorage: createAsyncStorageModule(),
    RNCDatePicker: createTurboModule(),
    RNCMaterialDatePicker: createTurboModule(),
    RNCMaterialTimePicker: createTurboModule(),
    RNCNetInfo: createTurboModule({ getCurrentState: async () => ({ isConnected: true }) }),
    RNCTimePicker: createTurboModule(),
    RNGoogleSignin: createTurboModule({ playServicesAvailable: async () => true }),
    RNViewShot: createTurboModule(),
  };
  // jest-expo defines some of these as getters, which an assignment cannot replace.
  Object.defineProperties(NativeModules, Object.getOwnPropertyDescriptors(modules));
}

function installExpoModules() {
  const secrets = new Map();
  Object.assign(globalThis.expo.modules, {
    ExpoBackgroundTask: { getStatusAsync: async () => 2, registerTaskAsync: async () => {} },
    ExpoIap: {
      initConnection: async () => true,
      getAvailableItems: async () => [],
      getPendingTransactionsIOS: async () => [],
    },
    ExpoMediaLibraryNext: { Album: class {}, Asset: class {}, Query: class {} },
    ExpoSecureStore: {
      getValueWithKeyAsync: async (key) => secrets.get(key) ?? null,
      setValueWithKeyAsync: async (value, key) => secrets.set(key, value),
    },
    ExpoSharing: { getSharedPayloads: () => [] },
    ExpoTaskManager: {
      EVENT_NAME: 'executeTask',
      isTaskRegisteredAsync: async () => false,
      removeListeners: () => {},
    },
  });
}

/** Adds the native modules that jest-expo lacks. The libraries' JavaScript runs unchanged. */
export function installNativeModules() {
  installTurboModules();
  installExpoModules();
}
