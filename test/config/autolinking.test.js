import { execFileSync } from 'node:child_process';

function listLinkedPackages(platform, variant) {
  const output = execFileSync(
    'npx',
    ['expo-modules-autolinking', 'react-native-config', '--json', '--platform', platform],
    { encoding: 'utf8', env: { ...process.env, APP_VARIANT: variant } },
  );
  return Object.keys(JSON.parse(output).dependencies);
}

describe.each(['ios', 'android'])('%s', (platform) => {
  test.each([
    ['development', []],
    ['release', ['@react-native-firebase/app', '@react-native-firebase/crashlytics']],
  ])('the %s variant links the Firebase packages %j', (variant, expectedPackages) => {
    const packages = listLinkedPackages(platform, variant);

    expect(packages.filter((name) => name.includes('firebase')).sort()).toEqual(expectedPackages);
  });
});
