const fs = require('node:fs/promises');
const path = require('node:path');

const { withFinalizedMod } = require('expo/config-plugins');

const DISPLAY_NAME_PATTERN = /(<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;

/** Gives the iOS share extension the app's name; expo-sharing names it after its build target. */
module.exports = function withShareExtensionName(config) {
  return withFinalizedMod(config, [
    'ios',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const plistPath = path.join(platformProjectRoot, 'expo-sharing-extension', 'Info.plist');
      const plist = await fs.readFile(plistPath, 'utf8');
      await fs.writeFile(plistPath, plist.replace(DISPLAY_NAME_PATTERN, `$1${config.name}`));
      return modConfig;
    },
  ]);
};
