import fs from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import permissionTexts from '../../config/permissionTexts.json';
import { generateNativeProjects } from './generateNativeProjects';
import { RELEASE_ENVIRONMENT } from './releaseEnvironment';

const LANGUAGES = ['en', 'es', 'pt', 'fr', 'de', 'it', 'zh-Hans', 'hi', 'ko', 'fa'];
const PREBUILD_TIMEOUT_MS = 120_000;
const { Manifest } = AndroidConfig;

describe.each([
  { name: 'Atajo Dev', hasVendors: false, environment: { APP_VARIANT: 'development' } },
  { name: 'Atajo', hasVendors: true, environment: { APP_VARIANT: '', ...RELEASE_ENVIRONMENT } },
])('the native projects of $name', ({ name, hasVendors, environment }) => {
  const appDirectory = `ios/${name.replace(' ', '')}`;
  let directory;
  let manifest;
  let infoPlist;
  let extensionPlist;

  const readFile = (filePath) => fs.readFileSync(path.join(directory, filePath), 'utf8');

  beforeAll(async () => {
    directory = generateNativeProjects(environment);
    manifest = await Manifest.readAndroidManifestAsync(
      path.join(directory, 'android/app/src/main/AndroidManifest.xml'),
    );
    infoPlist = plist.parse(readFile(`${appDirectory}/Info.plist`));
    extensionPlist = plist.parse(readFile('ios/expo-sharing-extension/Info.plist'));
  }, PREBUILD_TIMEOUT_MS);

  afterAll(() => fs.rmSync(directory, { recursive: true }));

  test('Android requests no microphone, location or media-reading permission', () => {
    const permissions = manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].split('.').pop())
      .filter((permission) => permission !== 'BILLING');

    expect(permissions.sort()).toEqual(['CAMERA', 'INTERNET', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
  });

  test('Android is a share target for text', () => {
    expect(Manifest.getMainActivityOrThrow(manifest)['intent-filter']).toContainEqual(
      expect.objectContaining({
        action: [{ $: { 'android:name': 'android.intent.action.SEND' } }],
        data: [{ $: { 'android:mimeType': 'text/plain' } }],
      }),
    );
  });

  test('Android has an AdMob app ID', () => {
    const key = 'com.google.android.gms.ads.APPLICATION_ID';

    expect(Manifest.getMainApplicationMetaDataValue(manifest, key)).toMatch(/^ca-app-pub-/);
  });

  test('iOS has an AdMob app ID', () => {
    expect(infoPlist.GADApplicationIdentifier).toMatch(/^ca-app-pub-/);
  });

  test('iOS has our camera and photo texts, and no microphone or location text', () => {
    // The development launcher adds the local network text, and strips it from release builds.
    const texts = Object.entries(infoPlist).filter(
      ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
    );

    expect(Object.fromEntries(texts)).toEqual(permissionTexts.en);
  });

  test.each(LANGUAGES)('iOS has every permission text in %s', (language) => {
    const strings = readFile(`${appDirectory}/Supporting/${language}.lproj/InfoPlist.strings`);

    expect(strings.match(/^\w+(?= = ".+";$)/gm)).toEqual(Object.keys(permissionTexts.en));
  });

  test('iOS is a share target for text and web addresses', () => {
    expect(extensionPlist.NSExtension.NSExtensionAttributes.NSExtensionActivationRule).toEqual({
      NSExtensionActivationSupportsText: true,
      NSExtensionActivationSupportsWebURLWithMaxCount: 1,
    });
  });

  test('the iOS share extension has the name of the app', () => {
    expect(extensionPlist.CFBundleDisplayName).toBe(name);
  });

  test('the iOS share extension writes to the app group that the app reads', () => {
    expect(extensionPlist.AppGroupId).toBe(infoPlist.ExpoShareIntoAppGroupId);
  });

  test("iOS declares a reason for reading the app group's user defaults", () => {
    expect(readFile(`${appDirectory}/PrivacyInfo.xcprivacy`)).toContain('1C8F.1');
  });

  test('iOS permits the background task', () => {
    expect(infoPlist.UIBackgroundModes).toContain('processing');
  });

  test('iOS does not reset the layout direction at launch', () => {
    expect(infoPlist).not.toHaveProperty('ExpoLocalization_supportsRTL');
  });

  test(`iOS handles Google sign-in's URL scheme: ${hasVendors}`, () => {
    const schemes = infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);

    expect(schemes.includes('com.googleusercontent.apps.1-ios')).toBe(hasVendors);
  });

  test(`iOS starts Firebase: ${hasVendors}`, () => {
    const appDelegate = readFile(`${appDirectory}/AppDelegate.swift`);

    expect(appDelegate.includes('FirebaseApp.configure()')).toBe(hasVendors);
  });
});
