import * as Linking from 'expo-linking';

export const browser = {
  openUrl: (url) => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};
