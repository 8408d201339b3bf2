import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { sharing } from '../../../src/services/adapters/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../../../src/services/adapters/cacheFiles', () => ({
  writeCacheFile: ({ name }) => `file:///cache/${name}`,
}));

const PNG_FILE = { name: 'menu.png', mimeType: 'image/png', base64: btoa('pixels') };

test('shareUrl uses the field that the platform reads', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareUrl('https://atajo.example/menu');

  const field = Platform.select({ ios: 'url', android: 'message' });
  expect(Share.share).toHaveBeenCalledWith({ [field]: 'https://atajo.example/menu' });
});

test('shareFile opens the share sheet with the file and its type', async () => {
  await sharing.shareFile(PNG_FILE);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/menu.png', { mimeType: 'image/png' });
});
