import { expect, test } from './support/fixtures';

async function scanCode({ app, page }, text) {
  await app.getByRole('button', { name: 'Scan a QR code' }).first().click();
  await expect(app.getByText('Point at a QR code')).toBeVisible();
  await page.evaluate((frameText) => {
    for (let frameIndex = 0; frameIndex < 10; frameIndex += 1) {
      window.atajoServices.camera.scanText(frameText);
    }
  }, text);
}

test('acceptance check 7: a scanned URL becomes one private link', async ({
  app,
  page,
  member,
}) => {
  await app.open({ member });

  await scanCode({ app, page }, 'https://example.com/poster');

  await expect(app.getByRole('button', { name: 'Copy', exact: true })).toBeVisible();
  const { items } = await (await member.api.get('/api/links')).json();
  expect(items).toMatchObject([
    { longUrl: 'https://example.com/poster', isPublic: false, isCustomSlug: false },
  ]);
});

test("scanning the member's own code opens its Link detail", async ({ app, page, member }) => {
  const link = await member.createLink();
  await app.open({ member });

  await scanCode({ app, page }, `${link.shortUrl}?qr=1`);

  await expect
    .poll(() => page.evaluate(() => window.atajoNavigation.getCurrentRoute()))
    .toMatchObject({ name: 'LinkDetail', params: { linkId: link.id } });
});
