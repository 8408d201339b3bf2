import { files } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { savePng } from '../../../src/services/adapters/photoLibrary';
import { sharing } from '../../../src/services/adapters/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => {
  const { Buffer } = require('node:buffer');
  const contents = new Map();
  class File {
    constructor(directory, name) {
      this.uri = `${directory}/${name}`;
    }
    create(options) {
      if (contents.has(this.uri) && !options?.overwrite) {
        throw new Error('File already exists');
      }
    }
    write(content, options) {
      contents.set(this.uri, Buffer.from(content, options?.encoding ?? 'utf8').toString());
    }
  }
  return { File, Paths: { cache: 'file:///cache' }, files: contents };
});

const PNG_FILE = { name: 'menu.png', mimeType: 'image/png', base64: btoa('pixels') };

beforeEach(() => {
  jest.clearAllMocks();
  files.clear();
});

describe('sharing', () => {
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

  test('shareFile decodes base64 content', async () => {
    await sharing.shareFile(PNG_FILE);

    expect(files.get('file:///cache/menu.png')).toBe('pixels');
  });

  test('shareFile replaces an earlier file of the same name', async () => {
    await sharing.shareFile({ name: 'links.csv', mimeType: 'text/csv', text: 'old' });

    await sharing.shareFile({ name: 'links.csv', mimeType: 'text/csv', text: 'Café' });

    expect(files.get('file:///cache/links.csv')).toBe('Café');
  });
});

describe('savePng', () => {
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
});
