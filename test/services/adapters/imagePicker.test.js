import { launchImageLibraryAsync } from 'expo-image-picker';

import { pickImage } from '../../../src/services/adapters/imagePicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { PNG: 'png' },
  ImageManipulator: {
    manipulate(uri) {
      let [width, height] = uri.match(/\d+/g).map(Number);
      return {
        resize(size) {
          const scale = size.width ? size.width / width : size.height / height;
          [width, height] = [width * scale, height * scale];
        },
        renderAsync: async () => ({
          saveAsync: async ({ format, base64 }) => ({ base64: base64 && format, width, height }),
        }),
      };
    },
  },
}));

function choosePhoto(width, height) {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: `file:///${width}x${height}.heic`, width, height }],
  });
}

test.each([
  [4000, 2000, { width: 400, height: 200 }],
  [2000, 4000, { width: 200, height: 400 }],
  [100, 50, { width: 100, height: 50 }],
])('fits a photo of %i by %i pixels into maxSize', async (width, height, expected) => {
  choosePhoto(width, height);

  expect(await pickImage({ maxSize: 400 })).toMatchObject(expected);
});

test('converts the photo to a PNG data URI', async () => {
  choosePhoto(100, 100);

  expect((await pickImage({ maxSize: 400 })).dataUri).toBe('data:image/png;base64,png');
});

test('returns null when cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickImage({ maxSize: 400 })).toBeNull();
});
