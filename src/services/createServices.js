import { createAds } from './adapters/ads';
import { appleSignIn } from './adapters/appleSignIn';
import { createBilling } from './adapters/billing';
import { getBuildSettings } from './adapters/buildSettings';
import { createCrashReporter } from './adapters/crashReporter';
import { createDeviceAdapters } from './adapters/createDeviceAdapters';
import { createGoogleSignIn } from './adapters/googleSignIn';
import { createPlatformSignIn } from './adapters/platformSignIn';

/** The production services, which screens read through `useServices()`. */
export function createServices() {
  const settings = getBuildSettings();
  return {
    config: { apiBaseUrl: settings.apiBaseUrl, appVersion: settings.appVersion },
    // Created first, so that it reports a failure of the others.
    crashReporter: createCrashReporter(),
    ...createDeviceAdapters(),
    ads: createAds({ bannerUnitId: settings.bannerUnitId }),
    billing: createBilling({ productId: settings.removeAdsProductId }),
    platformSignIn: createPlatformSignIn({
      apple: appleSignIn,
      google: createGoogleSignIn(settings.google),
    }),
  };
}
