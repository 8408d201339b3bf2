const { withXcodeProject } = require('expo/config-plugins');

const DISPLAY_NAME_KEY = 'INFOPLIST_KEY_CFBundleDisplayName';

/** Replaces the display name that expo-sharing gives its iOS extension, "expo-sharing-extension". */
function setShareExtensionName(buildConfigurations, name) {
  for (const { buildSettings } of Object.values(buildConfigurations)) {
    if (buildSettings?.[DISPLAY_NAME_KEY]?.includes('expo-sharing-extension')) {
      buildSettings[DISPLAY_NAME_KEY] = JSON.stringify(name);
    }
  }
}

/** List it before expo-sharing: mods run in the reverse order of their plugins. */
module.exports = function withShareExtensionName(config) {
  return withXcodeProject(config, (xcodeConfig) => {
    setShareExtensionName(xcodeConfig.modResults.pbxXCBuildConfigurationSection(), config.name);
    return xcodeConfig;
  });
};
