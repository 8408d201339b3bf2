import path from 'node:path';

import { expect, test } from './support/fixtures';

const LOGO_PATH = path.join(__dirname, '../../assets/splash-icon.png');
const MENU_LINK = { shortUrl: 'https://atajo.example/menu', title: 'Autumn menu · Café Andino' };
const LONG_LINK = {
  shortUrl: 'https://enlaces.cafeandino.example/Menu_de_otono-2027-con-precios',
  title: 'Pour-over workshop: tickets, dates and everything to bring along',
};

test('QR code', async ({ app, capture }) => {
  await app.open({ route: ['Qr', MENU_LINK] });
  await capture('qr');
});

test('QR code with a logo and a long URL', async ({ app, page, t, capture }) => {
  await app.open({ route: ['Qr', LONG_LINK] });
  await app.getByRole('radio', { name: t('phone.qr.colors.blue') }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await app.getByText(t('phone.qr.addLogo')).click();
  await (await fileChooser).setFiles(LOGO_PATH);
  await expect(app.getByText(t('phone.qr.removeLogo'))).toBeVisible();
  await capture('qr-logo');
});

test('QR code without photo access', async ({ app, t, capture }) => {
  await app.open({ route: ['Qr', MENU_LINK], fakeOptions: { canSavePhotos: false } });
  await app.getByRole('button', { name: t('common.save') }).click();
  await expect(app.getByText(t('phone.qr.photosDenied'))).toBeVisible();
  await capture('qr-photos-denied');
});

test('Scan', async ({ app, page, demoMember, t, capture }) => {
  await app.open({ member: demoMember, route: 'Scan' });
  await expect(app.getByText(t('phone.scan.instruction'))).toBeVisible();
  await capture('scan');

  await app.getByRole('button', { name: t('phone.scan.torchOn') }).click();
  await page.evaluate(() => setInterval(() => window.atajoServices.camera.scanText('Hello'), 200));
  await expect(app.getByText(t('phone.scan.notWebAddress'))).toBeVisible();
  await capture('scan-not-web-address');
});

test('Scan during the first request', async ({ app, page, demoMember, t, capture }) => {
  await app.open({ member: demoMember, fakeOptions: { cameraPermission: 'undetermined' } });
  await page.evaluate(() => {
    window.atajoServices.camera.requestPermission = () => new Promise(() => {});
  });
  await app.navigate('Scan');
  await expect(app.getByText(t('phone.scan.requestTitle'))).toBeVisible();
  await capture('scan-requesting');
});

for (const [state, fakeOptions] of Object.entries({
  denied: { cameraPermission: 'denied' },
  unavailable: { hasCamera: false },
})) {
  test(`Scan with the camera ${state}`, async ({ app, demoMember, t, capture }) => {
    await app.open({ member: demoMember, route: 'Scan', fakeOptions });
    await expect(app.getByText(t(`phone.scan.${state}Title`))).toBeVisible();
    await capture(`scan-${state}`);
  });
}

test('Restart prompt', async ({ app, page, demoMember, t, capture }) => {
  await app.open({ member: demoMember });
  await page.evaluate(() => {
    // React logs the error, which is the subject here and not a fault.
    console.error = () => {};
    window.atajoServices.camera.ScannerView = () => {
      throw new Error('Simulated render error');
    };
  });
  await app.navigate('Scan');
  await expect(app.getByText(t('phone.crash.title'))).toBeVisible();
  await capture('crash');
});
