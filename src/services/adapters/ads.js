import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import mobileAds, {
  AdsConsent,
  AdsConsentPrivacyOptionsRequirementStatus,
  BannerAd,
  BannerAdSize,
} from 'react-native-google-mobile-ads';

const REQUEST_OPTIONS = { requestNonPersonalizedAdsOnly: true };
const MAX_BANNER_HEIGHT = 60;

async function startAds() {
  // When the update fails, the consent of the previous launch still applies.
  const { canRequestAds } = await AdsConsent.gatherConsent().catch(() =>
    AdsConsent.getConsentInfo(),
  );
  if (canRequestAds) {
    await mobileAds().initialize();
  }
  return canRequestAds;
}

/** AdMob banners, non-personalized, behind Google's consent form. */
export function createAds({ bannerUnitId }) {
  let initialization = null;

  /** Takes no space, and omits `style` and `children`, until an ad has loaded. */
  function Banner({ style, children }) {
    const [width, setWidth] = useState(0);
    const [isLoaded, setIsLoaded] = useState(false);
    return (
      <View
        style={isLoaded ? [styles.loaded, style] : styles.loading}
        onLayout={({ nativeEvent }) => setWidth((current) => current || nativeEvent.layout.width)}
      >
        {width > 0 && (
          <BannerAd
            unitId={bannerUnitId}
            size={BannerAdSize.INLINE_ADAPTIVE_BANNER}
            width={Math.floor(width)}
            maxHeight={MAX_BANNER_HEIGHT}
            requestOptions={REQUEST_OPTIONS}
            onAdLoaded={() => setIsLoaded(true)}
          />
        )}
        {isLoaded && children}
      </View>
    );
  }

  return {
    /** Gathers consent and starts the SDK, once. Resolves to whether `Banner` may be rendered. */
    initialize() {
      initialization ??= startAds().catch((error) => {
        initialization = null;
        throw error;
      });
      return initialization;
    },

    Banner,

    async isPrivacyOptionsRequired() {
      const { privacyOptionsRequirementStatus } = await AdsConsent.getConsentInfo();
      return privacyOptionsRequirementStatus === AdsConsentPrivacyOptionsRequirementStatus.REQUIRED;
    },

    async showPrivacyOptions() {
      await AdsConsent.showPrivacyOptionsForm();
    },
  };
}

const styles = StyleSheet.create({
  // Out of the flow, so that a parent's `gap` does not apply either.
  loading: { position: 'absolute', width: '100%' },
  loaded: { alignItems: 'center' },
});
