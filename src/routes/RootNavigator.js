import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

import { useTheme } from '../components/theme/ThemeProvider';
import { useServices } from '../services/providers/ServicesProvider';
import { useUserSync } from '../services/queries/me';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { StackNavigator } from './StackNavigator';

export function RootNavigator() {
  const { appControl } = useServices();
  const { colors, isDark, isRtl } = useTheme();
  useUserSync();

  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      direction={isRtl ? 'rtl' : 'ltr'}
      linking={linking}
      onReady={() => appControl.hideSplash()}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <BottomSheetModalProvider>
        <StackNavigator />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
