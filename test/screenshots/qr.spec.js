import path from 'node:path';

import { expect, test } from './support/fixtures';

const LOGO_PATH = path.join(__dirname, '../../assets/splash-icon.png');
const MENU_LINK = {
  shortUrl: 'https://atajo.example/menu',
  title: 'Autumn menu · Café Andino',
  isOwnLink: true,
};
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
  await app.getByRole('radio', { name: t('qr.colors.blue') }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await app.getByText(t('qr.addLogo')).click();
  await (await fileChooser).setFiles(LOGO_PATH);
  await expect(app.getByText(t('qr.removeLogo'))).toBeVisible();
  await capture('qr-logo');
});

test('QR code without photo access', async ({ app, t, capture }) => {
  await app.open({ route: ['Qr', MENU_LINK], fakeOptions: { canSavePhotos: false } });
  await app.getByRole('button', { name: t('common.save') }).click();
  await expect(app.getByText(t('qr.photosDenied'))).toBeVisible();
  await capture('qr-photos-denied');
});

test('QR code while saving', async ({ app, page, t, capture }) => {
  await app.open({ route: ['Qr', MENU_LINK] });
  await page.evaluate(() => {
    window.atajoServices.photos.savePng = () => new Promise(() => {});
  });
  await app.getByRole('button', { name: t('common.save') }).click();
  await app.getByText(t('qr.hint')).scrollIntoViewIfNeeded();
  await capture('qr-saving');
});
