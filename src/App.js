import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from './components/CrashBoundary';
import { ThemeProvider } from './components/theme/ThemeProvider';
import { FONT_FILES } from './components/theme/typography';
import { ToastHost } from './components/ToastHost';
import { RootNavigator } from './routes/RootNavigator';
import { loadSession } from './services/persistence/storedSession';
import { loadSettings } from './services/persistence/storedSettings';
import { ApiProvider } from './services/providers/ApiProvider';
import { LanguageProvider } from './services/providers/LanguageProvider';
import { PurchasesProvider } from './services/providers/PurchasesProvider';
import { ServicesProvider } from './services/providers/ServicesProvider';
import { SessionProvider } from './services/providers/SessionProvider';
import { SettingsProvider } from './services/providers/SettingsProvider';

/** Returns `{session, settings}`, or null until both are read. */
function useStoredState(services) {
  const [storedState, setStoredState] = useState(null);
  useEffect(() => {
    Promise.all([loadSession(services), loadSettings(services.storage)]).then(
      ([session, settings]) => setStoredState({ session, settings }),
    );
  }, [services]);
  return storedState;
}

export function App({ services }) {
  const storedState = useStoredState(services);
  // If the fonts fail to load, text uses the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);

  if (!storedState || !(areFontsLoaded || fontError)) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <SettingsProvider initialSettings={storedState.settings}>
              <LanguageProvider>
                <ThemeProvider>
                  <CrashBoundary>
                    <SessionProvider initialSession={storedState.session}>
                      <ApiProvider>
                        <PurchasesProvider>
                          <RootNavigator />
                        </PurchasesProvider>
                      </ApiProvider>
                    </SessionProvider>
                  </CrashBoundary>
                  <ToastHost />
                </ThemeProvider>
              </LanguageProvider>
            </SettingsProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
