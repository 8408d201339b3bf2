import { expect, test } from './support/fixtures';

test('Settings', async ({ app, demoMember, t, capture }) => {
  await app.open({ member: demoMember, route: 'Settings' });
  await expect(app.getByRole('button', { name: t('settings.domains') })).toContainText(/\p{Nd}/u);
  await capture('settings', { fullPage: true });

  await app.getByRole('button', { name: t('settings.signOut') }).click();
  await expect(app.getByText(t('settings.signOutMessage'))).toBeVisible();
  await capture('settings-sign-out');
});

test('Settings with an unconfirmed address', async ({ app, member, t, capture }) => {
  await app.open({ member, route: 'Settings' });
  await expect(app.getByText(t('account.confirmEmail.prompt'))).toBeVisible();
  await capture('settings-unconfirmed');

  await app.setOffline(true);
  await expect(app.getByText(t('errors.offline'))).toBeVisible();
  await capture('settings-offline');
});

test('Settings without a price', async ({ app, page, demoMember, t, capture }) => {
  await app.open({ member: demoMember });
  await page.evaluate(() => {
    window.atajoServices.billing.product = new Promise((resolve) => {
      window.resolveProduct = resolve;
    });
  });
  await app.navigate('Settings');
  await expect(app.getByRole('progressbar')).toBeVisible();
  await capture('settings-price-loading');

  await page.evaluate(() => window.resolveProduct(null));
  await expect(app.getByText(t('settings.purchase.noPrice'))).toBeVisible();
  await capture('settings-no-price');
});

test('Restart prompt', async ({ app, page, demoMember, t, capture }) => {
  await app.open({ member: demoMember });
  await page.evaluate(() => {
    // React logs each error that a boundary catches.
    console.error = () => {};
    window.atajoServices.camera.ScannerView = () => {
      throw new Error('Simulated render error');
    };
  });
  await app.navigate('Scan');
  await expect(app.getByText(t('common.crash.title'))).toBeVisible();
  await capture('crash');
});

test('Language', async ({ app, demoMember, capture }) => {
  await app.open({ member: demoMember, route: 'Language' });
  await expect(app.getByRole('radio', { name: 'Español' })).toBeVisible();
  await capture('language', { fullPage: true });
});

for (const language of ['hi', 'ko', 'zh']) {
  test(`Settings in ${language}`, async ({ app, member, capture }, testInfo) => {
    testInfo.skip(testInfo.project.name !== 'light', 'The variant sets another language or theme.');
    await app.open({ member, route: 'Settings', settings: { language } });
    await expect(app.getByText('$2.99')).toBeVisible();
    await capture(`settings-${language}`);
  });
}
