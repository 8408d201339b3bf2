import { screen, waitFor } from '@testing-library/react-native';

import { NO_REPLY } from '../../support/apiStub';
import { decodeQrPng } from '../../support/decodeQrPng';
import { renderApp } from '../../support/renderApp';
import { captureRenderedQr } from './captureRenderedQr';

const SHORT_URL = 'https://atajo.example/menu';
const LOGO = { dataUri: 'data:image/png;base64,AAAA' };

async function renderQrScreen(options) {
  const route = ['Qr', { shortUrl: SHORT_URL, title: 'Autumn menu' }];
  const app = await renderApp({ route, ...options });
  const pressButton = async (name) => app.user.press(await screen.findByRole('button', { name }));

  async function shareFile(buttonName) {
    await pressButton(buttonName);
    await waitFor(() => expect(app.services.sharing.sharedFiles).toHaveLength(1));
    return app.services.sharing.sharedFiles[0];
  }
  return { ...app, pressButton, shareFile };
}

test('shows the code with its short URL and title', async () => {
  await renderQrScreen();

  expect(screen.getByRole('img', { name: `QR code for ${SHORT_URL}` })).toBeOnTheScreen();
  expect(screen.getByText('Autumn menu')).toBeOnTheScreen();
});

test("omits the hint about the destination for another member's link", async () => {
  await renderQrScreen();

  expect(screen.queryByText(/Change the destination/)).toBeNull();
});

test('acceptance check 6: Share passes a PNG of the code to the share sheet', async () => {
  const { shareFile } = await renderQrScreen({
    services: { imageCapture: { capturePng: captureRenderedQr } },
  });

  const file = await shareFile('Share');

  expect(file).toMatchObject({ name: 'qr-menu.png', mimeType: 'image/png' });
  expect(decodeQrPng(file.base64).text).toBe(`${SHORT_URL}?qr=1`);
});

test('a guest can share a code offline', async () => {
  const { shareFile } = await renderQrScreen({ member: null, fakeOptions: { isOnline: false } });

  expect((await shareFile('Share')).mimeType).toBe('image/png');
});

test('the exported code has the selected color', async () => {
  const { shareFile, user } = await renderQrScreen();

  await user.press(screen.getByRole('radio', { name: 'Blue' }));

  expect((await shareFile(/Share as SVG/)).text).toContain('stroke="#1D459B"');
});

describe('Save', () => {
  test('adds the PNG to the photo library and confirms it', async () => {
    const { pressButton, services } = await renderQrScreen();

    await pressButton('Save');

    expect(await screen.findByText('Saved to your photos')).toBeOnTheScreen();
    expect(services.photos.savedFiles).toMatchObject([{ name: 'qr-menu.png' }]);
  });

  test('is busy while saving', async () => {
    const capturePng = () => NO_REPLY;
    const { pressButton } = await renderQrScreen({ services: { imageCapture: { capturePng } } });

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
  });

  test('ignores a second tap while saving', async () => {
    const capturePng = jest.fn(() => NO_REPLY);
    const { pressButton } = await renderQrScreen({ services: { imageCapture: { capturePng } } });

    await pressButton('Save');
    await pressButton('Save');

    expect(capturePng).toHaveBeenCalledTimes(1);
  });

  test('offers the system settings when photo access is denied', async () => {
    const { pressButton, services } = await renderQrScreen({
      member: null,
      fakeOptions: { canSavePhotos: false },
    });

    await pressButton('Save');
    await pressButton('Settings');

    expect(services.browser.appSettingsOpenCount).toBe(1);
  });

  test('shows an error when the capture fails', async () => {
    const capturePng = () => Promise.reject(new Error('Failed to snapshot view'));
    const { pressButton } = await renderQrScreen({ services: { imageCapture: { capturePng } } });

    await pressButton('Save');

    expect(await screen.findByText(/couldn’t create the image/)).toBeOnTheScreen();
  });
});

describe('logo', () => {
  test('a selected photo is exported', async () => {
    const { pressButton, services, shareFile } = await renderQrScreen();
    services.photos.nextImage = LOGO;

    await pressButton('Add a logo');

    expect((await shareFile(/Share as SVG/)).text).toContain(LOGO.dataUri);
  });

  test('a removed logo is not exported', async () => {
    const { pressButton, services, shareFile } = await renderQrScreen();
    services.photos.nextImage = LOGO;
    await pressButton('Add a logo');

    await pressButton('Remove the logo');

    expect((await shareFile(/Share as SVG/)).text).not.toContain('<image');
  });

  test('cancelling the picker adds no logo', async () => {
    const { pressButton } = await renderQrScreen();

    await pressButton('Add a logo');

    expect(screen.queryByRole('button', { name: 'Remove the logo' })).toBeNull();
  });

  test('an unreadable photo shows an error', async () => {
    const { pressButton, services } = await renderQrScreen();
    services.photos.pickImage = () => Promise.reject(new Error('Cannot decode the image'));

    await pressButton('Add a logo');

    expect(await screen.findByText(/couldn’t open that photo/)).toBeOnTheScreen();
  });
});
