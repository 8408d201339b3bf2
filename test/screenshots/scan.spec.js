import { expect, test } from './support/fixtures';

test('Scan', async ({ app, page, demoMember, t, capture }) => {
  await app.open({ member: demoMember, route: 'Scan' });
  await expect(app.getByText(t('scan.instruction'))).toBeVisible();
  await capture('scan');

  await app.getByRole('button', { name: t('scan.torchOn') }).click();
  await page.evaluate(() => setInterval(() => window.atajoServices.camera.scanText('Hello'), 200));
  await expect(app.getByText(t('scan.notWebAddress'))).toBeVisible();
  await capture('scan-not-web-address');
});

test('Scan during the first request', async ({ app, page, demoMember, t, capture }) => {
  await app.open({ member: demoMember, fakeOptions: { cameraPermission: 'undetermined' } });
  await page.evaluate(() => {
    window.atajoServices.camera.requestPermission = () => new Promise(() => {});
  });
  await app.navigate('Scan');
  await expect(app.getByText(t('scan.requestTitle'))).toBeVisible();
  await capture('scan-requesting');
});

for (const [state, fakeOptions] of Object.entries({
  denied: { cameraPermission: 'denied' },
  unavailable: { hasCamera: false },
})) {
  test(`Scan with the camera ${state}`, async ({ app, demoMember, t, capture }) => {
    await app.open({ member: demoMember, route: 'Scan', fakeOptions });
    await expect(app.getByText(t(`scan.${state}Title`))).toBeVisible();
    await capture(`scan-${state}`);
  });
}
