import withShareExtensionName from '../../config/withShareExtensionName';

test('the iOS share extension takes the name of the app', async () => {
  const buildSettings = { INFOPLIST_KEY_CFBundleDisplayName: '"expo-sharing-extension"' };
  const project = {
    pbxXCBuildConfigurationSection: () => ({ A1: { buildSettings }, A1_comment: 'Release' }),
  };
  const config = withShareExtensionName({ name: 'Atajo' });

  await config.mods.ios.xcodeproj({ ...config, modRequest: {}, modResults: project });

  expect(buildSettings.INFOPLIST_KEY_CFBundleDisplayName).toBe('"Atajo"');
});
