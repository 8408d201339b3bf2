import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEFAULT_API_PORT = 8000;

/** The dev server runs on the machine that serves the bundle. */
function getApiBaseUrl() {
  const hostname =
    Platform.OS === 'web'
      ? window.location.hostname
      : new URL(`http://${Constants.expoConfig.hostUri}`).hostname;
  const port = process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT;
  return process.env.EXPO_PUBLIC_API_BASE_URL ?? `http://${hostname}:${port}`;
}

export function createDevServices() {
  // Loaded on demand, because several native libraries throw when a browser imports them.
  const createHostServices =
    Platform.OS === 'web'
      ? require('./createBrowserServices').createBrowserServices
      : require('./createPhoneServices').createPhoneServices;
  return createHostServices({ apiBaseUrl: getApiBaseUrl() });
}
