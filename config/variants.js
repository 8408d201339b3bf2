const { parseReleaseSettings } = require('./releaseSettings');

// Google's published sample IDs: the linked AdMob SDK crashes at launch without an app ID.
const SAMPLE_AD_APP_IDS = {
  androidAppId: 'ca-app-pub-3940256099942544~3347511713',
  iosAppId: 'ca-app-pub-3940256099942544~1458002511',
};

function isDevelopmentVariant(environment) {
  return environment.APP_VARIANT === 'development';
}

function createAdsPlugin(appIds) {
  // Delaying measurement stops the SDK from sending data before consent, or for ad-free members.
  return ['react-native-google-mobile-ads', { ...appIds, delayAppMeasurementInit: true }];
}

/** Runs the dev entry, whose vendor services are fakes, so it needs no vendor account. */
function createDevelopmentVariant(environment) {
  return {
    name: 'Atajo Dev',
    scheme: 'atajo-dev',
    identifier: `${environment.APP_IDENTIFIER || 'com.example.atajo'}.dev`,
    plugins: [createAdsPlugin(SAMPLE_AD_APP_IDS)],
    extra: { eas: { projectId: environment.EAS_PROJECT_ID } },
  };
}

function createReleaseVariant(environment) {
  const settings = parseReleaseSettings(environment);
  const iosUrlScheme = settings.GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.');
  return {
    name: 'Atajo',
    scheme: 'atajo',
    identifier: settings.APP_IDENTIFIER,
    ios: { googleServicesFile: settings.GOOGLE_SERVICES_PLIST, usesAppleSignIn: true },
    android: { googleServicesFile: settings.GOOGLE_SERVICES_JSON },
    plugins: [
      // Firebase's Swift packages refuse static frameworks, so it comes from CocoaPods.
      ['@react-native-firebase/app', { ios: { disableSPM: true } }],
      '@react-native-firebase/crashlytics',
      [
        'expo-build-properties',
        { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
      ],
      ['@react-native-google-signin/google-signin', { iosUrlScheme }],
      'expo-apple-authentication',
      'expo-iap',
      createAdsPlugin({
        androidAppId: settings.ADMOB_ANDROID_APP_ID,
        iosAppId: settings.ADMOB_IOS_APP_ID,
      }),
    ],
    extra: {
      eas: { projectId: settings.EAS_PROJECT_ID },
      release: {
        apiBaseUrl: new URL(settings.API_BASE_URL).origin,
        bannerUnitIds: {
          android: settings.ADMOB_ANDROID_BANNER_ID,
          ios: settings.ADMOB_IOS_BANNER_ID,
        },
        google: {
          iosClientId: settings.GOOGLE_IOS_CLIENT_ID,
          webClientId: settings.GOOGLE_WEB_CLIENT_ID,
        },
        removeAdsProductId: settings.REMOVE_ADS_PRODUCT_ID,
      },
    },
  };
}

/** A release unless `APP_VARIANT` is `development`, so a forgotten variable ships no test build. */
function createVariant(environment) {
  return isDevelopmentVariant(environment)
    ? createDevelopmentVariant(environment)
    : createReleaseVariant(environment);
}

module.exports = { createVariant, isDevelopmentVariant };
