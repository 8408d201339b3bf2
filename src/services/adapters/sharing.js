import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { writeCacheFile } from './cacheFiles';

export const sharing = {
  async shareUrl(url) {
    // Android ignores `url`; iOS shares two items when it receives both fields.
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  },

  /** @param {{ name: string, mimeType: string, text?: string, base64?: string }} file */
  async shareFile(file) {
    await shareAsync(writeCacheFile(file), { mimeType: file.mimeType });
  },
};
