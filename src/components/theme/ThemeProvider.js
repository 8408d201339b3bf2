import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';

import { LANGUAGES } from '../../services/i18n/languages';
import { palettes } from './palettes';

const ThemeContext = createContext(null);

/** Provides the system's color scheme, or a fixed `palette`: 'light', 'dark' or 'hero'. */
export function ThemeProvider({ palette, children }) {
  const systemPalette = useColorScheme() === 'dark' ? 'dark' : 'light';
  const paletteName = palette ?? systemPalette;
  const { language } = useTranslation().i18n;

  const theme = useMemo(() => {
    const { script, isRtl } = LANGUAGES[language];
    return { colors: palettes[paletteName], isDark: paletteName !== 'light', script, isRtl };
  }, [paletteName, language]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** @returns {{colors: typeof palettes.light, isDark: boolean, script: string, isRtl: boolean}} */
export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook for the style sheet that `buildStyles(colors)` describes, built once a palette. */
export function createThemedStyles(buildStyles) {
  const styleSheets = new Map();
  return function useStyles() {
    const { colors } = useTheme();
    if (!styleSheets.has(colors)) {
      styleSheets.set(colors, StyleSheet.create(buildStyles(colors)));
    }
    return styleSheets.get(colors);
  };
}
