import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The settings that app.config.js validated and embedded in this build. */
export function getBuildSettings() {
  const { version, extra } = Constants.expoConfig;
  if (!extra?.release) {
    throw new Error(
      'The production entry needs a release build. In a development build, run `npm run dev`.',
    );
  }
  const { bannerUnitIds, ...settings } = extra.release;
  return { ...settings, appVersion: version, bannerUnitId: bannerUnitIds[Platform.OS] };
}
