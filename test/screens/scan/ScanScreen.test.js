import { act, screen, waitFor } from '@testing-library/react-native';

import { WARNING_DURATION_MS } from '../../../src/screens/scan/useScanHandler';
import { NO_REPLY } from '../../support/apiStub';
import { buildLink } from '../../support/factories';
import { installFakeTimers } from '../../support/fakeTimers';
import { getCurrentRoute, navigateTo, renderApp } from '../../support/renderApp';

const SCANNED_URL = 'https://example.com/poster';
const WIFI_CODE = 'WIFI:S:Cafe;T:WPA;P:secret;;';
const NEW_LINK = buildLink({ slug: 'k7Qm2x', longUrl: SCANNED_URL, isCustomSlug: false });

/** Opens Scan with the quick-scan button of Shorten. */
async function openScan({ api, fakeOptions } = {}) {
  const app = await renderApp({
    fakeOptions,
    api: {
      'POST /links/lookup': { isShortUrl: false, link: null },
      'POST /links': NEW_LINK,
      'GET /links/:id': NEW_LINK,
      ...api,
    },
  });
  const [scanButton] = await screen.findAllByRole('button', { name: 'Scan a QR code' });
  await app.user.press(scanButton);
  return app;
}

async function startScanner(options) {
  const app = await openScan(options);
  await screen.findByText('Point at a QR code');
  const scanFrames = (...texts) => act(async () => texts.forEach(app.services.camera.scanText));
  return { ...app, scanFrames };
}

afterEach(() => jest.useRealTimers());

describe('a code with a URL', () => {
  test('acceptance check 7: creates a short link without further input', async () => {
    const { api, scanFrames } = await startScanner();

    await scanFrames(SCANNED_URL);

    expect(await screen.findAllByText('k7Qm2x')).not.toHaveLength(0);
    expect(api.getRequests('POST /links')[0].body.longUrl).toBe(SCANNED_URL);
  });

  test('creates one link from many frames', async () => {
    const { api, scanFrames } = await startScanner();

    await scanFrames(SCANNED_URL, SCANNED_URL, 'https://example.com/neighbor');

    await screen.findAllByText('k7Qm2x');
    expect(api.getRequests('POST /links')).toMatchObject([{ body: { longUrl: SCANNED_URL } }]);
  });

  test('vibrates once', async () => {
    const { scanFrames, services } = await startScanner({ api: { 'POST /links': NO_REPLY } });

    await scanFrames(SCANNED_URL, SCANNED_URL);

    expect(services.haptics.notifications).toEqual(['success']);
  });

  test("opens Link detail for the member's own code", async () => {
    const { scanFrames } = await startScanner({
      api: {
        'POST /links/lookup': { isShortUrl: true, link: NEW_LINK },
        'GET /links/:id/stats': NO_REPLY,
      },
    });

    await scanFrames(`${NEW_LINK.shortUrl}?qr=1`);

    await waitFor(() =>
      expect(getCurrentRoute()).toEqual({ name: 'LinkDetail', params: { linkId: NEW_LINK.id } }),
    );
  });
});

describe('a code without a URL', () => {
  test.each([WIFI_CODE, 'hello world', 'mailto:shop@example.com', 'javascript:alert(1)'])(
    '%s shows "Not a web address" and is not sent',
    async (text) => {
      const { api, scanFrames } = await startScanner();

      await scanFrames(text);

      expect(screen.getByText('Not a web address')).toBeOnTheScreen();
      expect(api.getRequests('POST /links/lookup')).toEqual([]);
    },
  );

  test('vibrates once for many frames', async () => {
    const { scanFrames, services } = await startScanner();

    await scanFrames(WIFI_CODE, WIFI_CODE, WIFI_CODE);

    expect(services.haptics.notifications).toEqual(['warning']);
  });

  test('hides the warning WARNING_DURATION_MS after the last frame', async () => {
    const { scanFrames } = await startScanner();
    installFakeTimers();
    await scanFrames(WIFI_CODE);

    act(() => jest.advanceTimersByTime(WARNING_DURATION_MS));

    expect(screen.queryByText('Not a web address')).toBeNull();
  });

  test('does not stop the next code from being shortened', async () => {
    const { scanFrames } = await startScanner();

    await scanFrames(WIFI_CODE, SCANNED_URL);

    expect(await screen.findAllByText('k7Qm2x')).not.toHaveLength(0);
  });
});

describe('camera', () => {
  test('the torch button turns the torch on', async () => {
    const { services, user } = await startScanner();

    await user.press(screen.getByRole('button', { name: 'Turn the light on' }));

    expect(services.camera.isTorchOn()).toBe(true);
  });

  test('stops when another screen covers Scan', async () => {
    const { services } = await startScanner();

    await navigateTo(['Qr', { shortUrl: NEW_LINK.shortUrl }]);

    expect(services.camera.isRunning()).toBe(false);
  });

  test('a device without one offers to return to Shorten', async () => {
    const { user } = await openScan({ fakeOptions: { hasCamera: false } });

    await user.press(await screen.findByRole('button', { name: 'Type the link instead' }));

    expect(getCurrentRoute().name).toBe('Shorten');
  });
});

describe('permission', () => {
  test('is explained during the system prompt', async () => {
    const { services } = await renderApp({ fakeOptions: { cameraPermission: 'undetermined' } });
    services.camera.requestPermission = () => NO_REPLY;

    await navigateTo('Scan');

    expect(await screen.findByText('Allow camera access')).toBeOnTheScreen();
  });

  test('starts the camera when granted on the first request', async () => {
    const { services } = await startScanner({ fakeOptions: { cameraPermission: 'undetermined' } });

    expect(services.camera.isRunning()).toBe(true);
  });

  test.each([
    ['now', { cameraPermission: 'undetermined', cameraPermissionAnswer: 'undetermined' }],
    ['earlier', { cameraPermission: 'denied' }],
  ])('denied %s offers the system settings', async (_when, fakeOptions) => {
    const { services, user } = await openScan({ fakeOptions });

    await user.press(await screen.findByRole('button', { name: 'Settings' }));

    expect(services.browser.appSettingsOpenCount).toBe(1);
  });

  test('granted in the system settings starts the camera on return', async () => {
    const { services } = await openScan({ fakeOptions: { cameraPermission: 'denied' } });
    await screen.findByText('Camera access is off');

    services.camera.permission = 'granted';
    await act(async () => services.appState.setActive(true));

    expect(await screen.findByText('Point at a QR code')).toBeOnTheScreen();
  });
});
