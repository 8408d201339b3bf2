import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

export function createAppControl() {
  SplashScreen.preventAutoHideAsync();
  return {
    restart: () => reloadAppAsync(),
    hideSplash: () => SplashScreen.hide(),
  };
}
