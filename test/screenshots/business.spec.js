import { expect, test } from './support/fixtures';

const REQUEST = {
  country: 'EC',
  message: 'We are opening a second café and need an invoice for the yearly plan.',
  invoiceNumber: null,
  createdAt: Date.now(),
};
const REQUESTS = [
  { ...REQUEST, id: 3, status: 'new', message: 'Can we add a second domain?' },
  { ...REQUEST, id: 2, status: 'contacted' },
  { ...REQUEST, id: 1, status: 'invoiced', invoiceNumber: '001-001-000000042' },
];

test('business form', async ({ app, member, t, capture }) => {
  await app.open({ member, route: 'Business' });
  await expect(app.getByLabel(t('business.form.message'))).toBeVisible();
  await capture('business-form');

  await app.getByRole('button', { name: `${t('business.form.country')},` }).click();
  await expect(app.getByRole('radio').first()).toBeVisible();
  await capture('business-countries');

  await app.getByLabel(t('business.countries.search')).fill('Atlantis');
  await capture('business-countries-no-results');

  await app.getByLabel(t('business.countries.search')).fill('Ecuador');
  await app.getByRole('radio').first().click();
  await app.getByLabel(t('business.form.message')).fill(REQUEST.message);
  await app.getByLabel(t('business.form.taxId')).fill('17100340');
  await app.getByLabel(t('business.form.legalName')).fill('Café Andino');
  await app.getByRole('button', { name: t('business.form.send') }).click();
  await app.getByText(t('business.form.addressRequired')).scrollIntoViewIfNeeded();
  await capture('business-form-ecuador');
});

test('business requests', async ({ app, page, demoMember, t, capture }) => {
  await page.route('**/api/business-requests*', (route) =>
    route.fulfill({ json: { items: REQUESTS, nextCursor: null } }),
  );
  await app.open({ member: demoMember, route: 'Business' });
  await expect(app.getByText(t('business.requests'), { exact: true })).toBeVisible();
  await capture('business-requests');

  await app.setOffline(true);
  await app.getByText('001-001-000000042').scrollIntoViewIfNeeded();
  await capture('business-offline');
});

test('remove ads', async ({ app, page, member, t, capture }) => {
  await app.open({ member, route: 'Settings' });
  const buyButton = app.getByRole('button', { name: '$2.99' });

  await app.getByRole('button', { name: t('business.removeAds.restore') }).click();
  await capture('remove-ads-nothing-to-restore');

  for (const outcome of ['cancelled', 'pending', 'failed']) {
    await page.evaluate((value) => (window.atajoServices.billing.outcome = value), outcome);
    await buyButton.click();
    await expect(app.getByText(t(`business.purchase.${outcome}`))).toBeVisible();
    await capture(`remove-ads-${outcome}`);
  }

  await page.route('**/api/purchases/verify', (route) =>
    route.fulfill({ status: 503, json: { code: 'store_unavailable', message: '', details: {} } }),
  );
  await page.evaluate(() => (window.atajoServices.billing.outcome = 'purchased'));
  await buyButton.click();
  await expect(app.getByText(t('business.purchase.unverified'))).toBeVisible();
  await capture('remove-ads-unverified');

  await page.unroute('**/api/purchases/verify');
  await app.getByRole('button', { name: t('common.retry') }).click();
  await expect(app.getByText(t('business.removeAds.ownedTitle'))).toBeVisible();
  await capture('remove-ads-owned');
});
