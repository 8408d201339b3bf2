import { test } from './support/fixtures';
import { refuseRequests } from './support/replies';

const VERIFY_PATTERN = '**/api/purchases/verify';

function setPurchaseOutcome(page, outcome) {
  return page.evaluate((value) => (window.atajoServices.billing.outcome = value), outcome);
}

test('Remove ads', async ({ app, page, member, t, capture }) => {
  await app.open({ member, route: 'Settings' });
  const buyButton = app.getByRole('button', { name: '$2.99' });

  await app.getByRole('button', { name: t('settings.removeAds.restore') }).click();
  await app.getByText(t('settings.purchase.nothingToRestore')).waitFor();
  await capture('remove-ads-nothing-to-restore');

  for (const outcome of ['cancelled', 'pending', 'failed']) {
    await setPurchaseOutcome(page, outcome);
    await buyButton.click();
    await app.getByText(t(`settings.purchase.${outcome}`)).waitFor();
    await capture(`remove-ads-${outcome}`);
  }

  await refuseRequests(page, VERIFY_PATTERN, 503, 'store_unavailable');
  await setPurchaseOutcome(page, 'purchased');
  await buyButton.click();
  await app.getByText(t('settings.purchase.unverified')).waitFor();
  await capture('remove-ads-unverified');

  await page.unroute(VERIFY_PATTERN);
  await app.getByRole('button', { name: t('common.retry') }).click();
  await app.getByText(t('settings.removeAds.ownedTitle')).waitFor();
  await capture('remove-ads-owned');
});
