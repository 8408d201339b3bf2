import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

const SHARE_URL_PATTERN = /^[^:]+:\/\/expo-sharing\b/;
// An app that shares both a page's URL and its title produces two payloads; the URL goes first.
const TEXT_SHARE_TYPES = ['url', 'text'];

export const shareIntake = {
  /** Returns the pending shared text once, or null. The native side keeps it until this call. */
  takeSharedText() {
    const payloads = getSharedPayloads();
    if (payloads.length === 0) {
      return null;
    }
    clearSharedPayloads();
    return TEXT_SHARE_TYPES.flatMap((type) => payloads.filter((item) => item.shareType === type))
      .map((payload) => payload.value)
      .join('\n');
  },

  /** Calls `onShare` when a share arrives while the app is running. */
  subscribe(onShare) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (SHARE_URL_PATTERN.test(url)) {
        onShare();
      }
    });
    return () => subscription.remove();
  },
};
