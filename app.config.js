const permissionTexts = require('./config/permissionTexts.json');
const { createVariant } = require('./config/variants');
const { version } = require('./package.json');

const BRAND_COLOR = '#C9F26B';
const BACKGROUND_COLORS = { light: '#F5F7F3', dark: '#0A100D' };

// Libraries declare these, and the app needs none: it only adds photos and uses the system picker.
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

// expo-sharing reads shares from the app group's user defaults, and has no privacy manifest.
const PRIVACY_MANIFEST = {
  NSPrivacyAccessedAPITypes: [
    {
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
    },
  ],
};

function createDevicePlugins(identifier) {
  const cameraPermission = permissionTexts.en.NSCameraUsageDescription;
  const photosPermission = permissionTexts.en.NSPhotoLibraryUsageDescription;
  const savePhotosPermission = permissionTexts.en.NSPhotoLibraryAddUsageDescription;
  return [
    'expo-background-task',
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    // `cameraPermission: false` here would also remove the scanner's permission.
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    // No `supportsRTL`: on iOS it resets the direction to the device's at each launch.
    ['expo-localization', { supportedLocales: { ios: Object.keys(permissionTexts) } }],
    ['expo-media-library', { photosPermission, savePhotosPermission, granularPermissions: [] }],
    ['expo-secure-store', { faceIDPermission: false }],
    './config/withShareExtensionName',
    [
      'expo-sharing',
      {
        android: { enabled: true, singleShareMimeTypes: ['text/plain'] },
        ios: {
          enabled: true,
          appGroupId: `group.${identifier}`,
          activationRule: { supportsText: true, supportsWebUrlWithMaxCount: 1 },
        },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
  ];
}

module.exports = () => {
  const variant = createVariant(process.env);
  return {
    name: variant.name,
    slug: 'atajo',
    scheme: variant.scheme,
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: Object.fromEntries(
      Object.entries(permissionTexts).map(([locale, texts]) => [locale, { ios: texts }]),
    ),
    ios: {
      bundleIdentifier: variant.identifier,
      icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
      privacyManifests: PRIVACY_MANIFEST,
      ...variant.ios,
    },
    android: {
      package: variant.identifier,
      adaptiveIcon: {
        backgroundColor: BRAND_COLOR,
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
      },
      // A backup would copy the cached links to the cloud without the session that protects them.
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      ...variant.android,
    },
    plugins: [...createDevicePlugins(variant.identifier), ...variant.plugins],
    extra: variant.extra,
  };
};
