import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import permissionTexts from '../../config/permissionTexts.json';
import { RELEASE_ENVIRONMENT } from './releaseEnvironment';

const EMPTY_PLIST = '<?xml version="1.0"?><plist version="1.0"><dict></dict></plist>';
const LANGUAGES = ['en', 'es', 'pt', 'fr', 'de', 'it', 'zh-Hans', 'hi', 'ko', 'fa'];

/** Runs the config plugins as a prebuild does, without any platform SDK. */
function introspectConfig(environment) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'atajo-config-'));
  const plistPath = path.join(directory, 'GoogleService-Info.plist');
  fs.writeFileSync(plistPath, EMPTY_PLIST);
  try {
    const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
      env: {
        ...process.env,
        EXPO_NO_DOTENV: '1',
        GOOGLE_SERVICES_PLIST: plistPath,
        ...environment,
      },
    });
    const config = JSON.parse(output);
    const { android, ios } = config._internal.modResults;
    return { config, manifest: android.manifest.manifest, ...ios };
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}

function getMetaData(manifest, name) {
  const item = manifest.application[0]['meta-data'].find(({ $ }) => $['android:name'] === name);
  return item.$['android:value'];
}

describe.each([
  ['development', { APP_VARIANT: 'development' }],
  ['release', { APP_VARIANT: 'release', ...RELEASE_ENVIRONMENT }],
])('%s build', (_variant, environment) => {
  let build;

  beforeAll(() => {
    build = introspectConfig(environment);
  });

  test('Android requests no microphone, location or media-reading permission', () => {
    const names = build.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].split('.').pop())
      .filter((name) => name !== 'BILLING');

    expect(names.sort()).toEqual(['CAMERA', 'INTERNET', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
  });

  test('Android is a share target for text', () => {
    expect(build.manifest.application[0].activity[0]['intent-filter']).toContainEqual(
      expect.objectContaining({
        action: [{ $: { 'android:name': 'android.intent.action.SEND' } }],
        data: [{ $: { 'android:mimeType': 'text/plain' } }],
      }),
    );
  });

  test('iOS has our camera and photo texts, and no microphone or location text', () => {
    // The development launcher adds the local network text, and strips it from release builds.
    const texts = Object.entries(build.infoPlist).filter(
      ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
    );

    expect(Object.fromEntries(texts)).toEqual(permissionTexts.en);
  });

  test.each(LANGUAGES)('iOS has every permission text in %s', (language) => {
    expect(Object.keys(build.config.locales[language].ios)).toEqual(
      Object.keys(permissionTexts.en),
    );
  });

  test('iOS has a share extension in the app group that the app reads', () => {
    const groupKey = 'com.apple.security.application-groups';
    const [extension] = build.config.extra.eas.build.experimental.ios.appExtensions;

    expect([extension.entitlements[groupKey], build.entitlements[groupKey]]).toEqual([
      [build.infoPlist.ExpoShareIntoAppGroupId],
      [build.infoPlist.ExpoShareIntoAppGroupId],
    ]);
  });

  test('iOS permits the background task', () => {
    expect(build.infoPlist.UIBackgroundModes).toContain('processing');
  });

  test('iOS does not reset the layout direction at launch', () => {
    expect(build.infoPlist).not.toHaveProperty('ExpoLocalization_supportsRTL');
  });

  test('both platforms have an AdMob app ID', () => {
    expect([
      build.infoPlist.GADApplicationIdentifier,
      getMetaData(build.manifest, 'com.google.android.gms.ads.APPLICATION_ID'),
    ]).toEqual([expect.stringMatching(/^ca-app-pub-/), expect.stringMatching(/^ca-app-pub-/)]);
  });

  test("iOS handles Google sign-in's URL scheme only with a client ID", () => {
    const schemes = build.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);

    expect(schemes.includes('com.googleusercontent.apps.1-ios')).toBe(
      'GOOGLE_IOS_CLIENT_ID' in environment,
    );
  });
});
