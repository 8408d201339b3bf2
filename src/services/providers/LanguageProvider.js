import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../i18n/createI18n';
import { findDeviceLanguage, LANGUAGES } from '../i18n/languages';
import { applyLayoutDirection } from '../i18n/layoutDirection';
import { useServices } from './ServicesProvider';
import { useSettings } from './SettingsProvider';

/** Returns the app's language for the device's preferences, which Android changes at run time. */
export function useDeviceLanguage() {
  const { localization, appState } = useServices();
  const [languageTags, setLanguageTags] = useState(() => localization.getDeviceLocales());
  useEffect(
    () => appState.subscribe(() => setLanguageTags(localization.getDeviceLocales())),
    [appState, localization],
  );
  return findDeviceLanguage(languageTags);
}

export function LanguageProvider({ children }) {
  const services = useServices();
  const deviceLanguage = useDeviceLanguage();
  const language = useSettings().settings.language ?? deviceLanguage;
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    if (i18n.language !== language) {
      i18n.changeLanguage(language);
    }
    applyLayoutDirection(services, LANGUAGES[language].isRtl).catch(
      services.crashReporter.recordError,
    );
  }, [i18n, language, services]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
