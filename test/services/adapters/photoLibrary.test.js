import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { savePng } from '../../../src/services/adapters/photoLibrary';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('../../../src/services/adapters/cacheFiles', () => ({
  writeCacheFile: ({ name }) => `file:///cache/${name}`,
}));

const PNG_FILE = { name: 'menu.png', mimeType: 'image/png', base64: btoa('pixels') };

beforeEach(() => jest.clearAllMocks());

test('adds the file to the photo library', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await savePng(PNG_FILE)).toBe('saved');
  expect(Asset.create).toHaveBeenCalledWith('file:///cache/menu.png');
});

test('requests write access only', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });

  await savePng(PNG_FILE);

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

test('saves nothing when permission is denied', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await savePng(PNG_FILE)).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});
