import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { writeCacheFile } from './cacheFiles';

const IS_WRITE_ONLY = true;
// Adding an image needs none of Android's READ_MEDIA_* permissions.
const GRANULAR_PERMISSIONS = [];

/** @returns {Promise<'saved' | 'denied'>} */
export async function savePng({ name, base64 }) {
  const { granted } = await requestPermissionsAsync(IS_WRITE_ONLY, GRANULAR_PERMISSIONS);
  if (!granted) {
    return 'denied';
  }
  await Asset.create(writeCacheFile({ name, base64 }));
  return 'saved';
}
