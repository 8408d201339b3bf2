import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { Vazirmatn_400Regular } from '@expo-google-fonts/vazirmatn/400Regular';
import { Vazirmatn_500Medium } from '@expo-google-fonts/vazirmatn/500Medium';
import { Vazirmatn_600SemiBold } from '@expo-google-fonts/vazirmatn/600SemiBold';
import { Vazirmatn_700Bold } from '@expo-google-fonts/vazirmatn/700Bold';

export const FONT_FILES = {
  BricolageGrotesque_700Bold,
  Geist_400Regular,
  Geist_500Medium,
  Geist_600SemiBold,
  Vazirmatn_400Regular,
  Vazirmatn_500Medium,
  Vazirmatn_600SemiBold,
  Vazirmatn_700Bold,
};

const FONT_FAMILIES = {
  latin: {
    400: 'Geist_400Regular',
    500: 'Geist_500Medium',
    600: 'Geist_600SemiBold',
    700: 'BricolageGrotesque_700Bold',
  },
  arabic: {
    400: 'Vazirmatn_400Regular',
    500: 'Vazirmatn_500Medium',
    600: 'Vazirmatn_600SemiBold',
    700: 'Vazirmatn_700Bold',
  },
};

const VARIANTS = {
  display: { fontSize: 40, lineHeight: 44, letterSpacing: -1, weight: 700 },
  title: { fontSize: 30, lineHeight: 36, letterSpacing: -0.6, weight: 700 },
  subtitle: { fontSize: 22, lineHeight: 28, letterSpacing: -0.3, weight: 700 },
  heading: { fontSize: 16, lineHeight: 22, letterSpacing: 0, weight: 600 },
  body: { fontSize: 15, lineHeight: 22, letterSpacing: 0, weight: 400 },
  caption: { fontSize: 13, lineHeight: 18, letterSpacing: 0, weight: 400 },
  label: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: 500 },
};

const NON_LATIN_LINE_HEIGHT_RATIO = 1.55;

/** Returns the text style of `variant` in `script`. Scripts without a bundled font use the system's. */
export function getTextStyle(script, variant, weight = VARIANTS[variant].weight) {
  const { fontSize, lineHeight, letterSpacing } = VARIANTS[variant];
  const fontFamily = FONT_FAMILIES[script]?.[weight];
  if (script === 'latin') {
    return { fontFamily, fontSize, lineHeight, letterSpacing };
  }
  return {
    ...(fontFamily ? { fontFamily } : { fontWeight: String(weight) }),
    fontSize,
    lineHeight: Math.round(fontSize * NON_LATIN_LINE_HEIGHT_RATIO),
  };
}
