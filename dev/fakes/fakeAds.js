import { StyleSheet, Text, useColorScheme, View } from 'react-native';

const COLORS = {
  light: { background: '#EBEFE8', text: '#56645C' },
  dark: { background: '#1E2923', text: '#9BABA1' },
};

export function createFakeAds({ isAdPrivacyOptionsRequired = false } = {}) {
  function Banner({ style, children }) {
    const colors = COLORS[useColorScheme()] ?? COLORS.light;
    if (!ads.hasAd) {
      return null;
    }
    return (
      <View style={[styles.container, style]}>
        <View style={[styles.banner, { backgroundColor: colors.background }]}>
          <Text style={[styles.label, { color: colors.text }]}>Advertisement</Text>
        </View>
        {children}
      </View>
    );
  }

  const ads = {
    isInitialized: false,
    canRequestAds: true,
    hasAd: true,
    privacyOptionsShowCount: 0,
    async initialize() {
      ads.isInitialized = true;
      return ads.canRequestAds;
    },
    Banner,
    isPrivacyOptionsRequired: async () => isAdPrivacyOptionsRequired,
    async showPrivacyOptions() {
      ads.privacyOptionsShowCount += 1;
    },
  };
  return ads;
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  banner: {
    alignSelf: 'stretch',
    alignItems: 'center',
    borderRadius: 14,
    height: 52,
    justifyContent: 'center',
  },
  label: { fontSize: 13 },
});
