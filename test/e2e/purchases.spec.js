import { expect, test } from './support/fixtures';

async function shortenLink(app) {
  await app.getByLabel('Long link', { exact: true }).fill('example.org/menu');
  await app.getByRole('button', { name: 'Shorten', exact: true }).click();
}

async function isAdFree(member) {
  return (await (await member.api.get('/api/me')).json()).adFree;
}

test('check 12: buying Remove ads hides the banner', async ({ app, member }) => {
  await app.open({ member });
  await shortenLink(app);
  await expect(app.getByText('Advertisement')).toBeVisible();

  await app.getByRole('button', { name: 'Remove ads' }).click();
  await app.getByRole('button', { name: 'Remove ads for $2.99' }).click();

  await expect(app.getByText('Ads removed')).toBeVisible();
  await app.navigate('Shorten');
  await expect(app.getByRole('button', { name: 'Share' })).toBeVisible();
  await expect(app.getByText('Advertisement')).toBeHidden();
});

test('check 12: Restore brings the purchase back after a reinstall', async ({
  app,
  member,
  createMember,
}) => {
  // Bought on another account, since signing in to the buyer's own needs no Restore.
  const buyer = await createMember();
  const purchaseToken = `fake-${buyer.user.id}`;
  const data = { platform: 'ios', productId: 'remove_ads', purchaseToken };
  await expect(await buyer.api.post('/api/purchases/verify', { data })).toBeOK();
  await app.open({ member, route: 'Settings', fakeOptions: { ownedPurchaseToken: purchaseToken } });

  await app.getByRole('button', { name: 'Restore purchase' }).click();

  await expect(app.getByText('Ads removed')).toBeVisible();
  expect([await isAdFree(member), await isAdFree(buyer)]).toEqual([true, false]);
});

test('a purchase that was interrupted completes at launch', async ({ app, member }) => {
  await app.open({ member, fakeOptions: { unfinishedPurchaseToken: `fake-${member.user.id}` } });

  await expect.poll(() => isAdFree(member)).toBe(true);
});
