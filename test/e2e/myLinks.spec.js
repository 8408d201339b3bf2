import { expect, test } from './support/fixtures';

const BANNER = 'Offline — showing saved links';

function getCards(app) {
  return app.getByRole('button', { name: /, \d+ clicks?, / });
}

async function openWithSavedLink({ app, page, member }) {
  await member.createLink({ title: 'Autumn menu' });
  await app.open({ member, route: 'MyLinks' });
  await page.waitForFunction(() => localStorage.getItem('savedQueries')?.includes('Autumn menu'));
}

test('acceptance check 9: saved cards and the banner show in airplane mode', async ({
  app,
  page,
  member,
}) => {
  await openWithSavedLink({ app, page, member });
  await app.setOffline(true);

  await app.restart();
  await app.getByRole('tab', { name: 'My links' }).click();

  await expect(app.getByText(BANNER)).toBeVisible();
  await expect(getCards(app)).toContainText(['Autumn menu']);
});

test('the list refreshes when the server is reachable again', async ({ app, page, member }) => {
  await openWithSavedLink({ app, page, member });
  await page.route('**/api/**', (route) => route.abort());
  await app.restart();
  await app.navigate('MyLinks');
  await expect(app.getByText(BANNER)).toBeVisible();
  await member.createLink({ title: 'Made elsewhere' });

  await page.unroute('**/api/**');

  await expect(app.getByText('Made elsewhere')).toBeVisible();
});

test('a search shows only the matching links', async ({ app, member }) => {
  await member.createLink({ title: 'Autumn menu' });
  await member.createLink({ title: '50% off' });
  await app.open({ member, route: 'MyLinks' });
  await expect(getCards(app)).toHaveCount(2);

  await app.getByRole('searchbox').fill('%');

  await expect(getCards(app)).toHaveText([/50% off/]);
});

test('a tag shows only its links', async ({ app, member }) => {
  await member.createLink({ title: 'Autumn menu', tags: ['print'] });
  await member.createLink({ title: 'Gift cards' });
  await app.open({ member, route: 'MyLinks' });

  await app.getByRole('button', { name: 'Sort and filter' }).click();
  await app.getByRole('checkbox', { name: 'print' }).click();
  await app.getByRole('button', { name: 'Done' }).click();

  await expect(getCards(app)).toHaveText([/Autumn menu/]);
});
