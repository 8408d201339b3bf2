import { expect, test } from './support/fixtures';

async function chooseLanguageWithRestart(app, page, name) {
  await app.navigate('Language');
  const reload = page.waitForEvent('load');
  await app.getByRole('radio', { name }).last().click();
  await reload;
  await app.restart();
}

/** Compares the first tab with the last. */
async function getTabDirection(app) {
  const tabs = app.getByRole('tab');
  const [first, last] = [await tabs.first().boundingBox(), await tabs.last().boundingBox()];
  return first.x < last.x ? 'ltr' : 'rtl';
}

test('Persian is right to left after a restart', async ({ app, page, member }) => {
  await app.open({ member });

  await chooseLanguageWithRestart(app, page, 'فارسی');

  await expect(app.getByRole('tab', { name: 'پیوندهای من' })).toBeVisible();
  expect(await getTabDirection(app)).toBe('rtl');
});

test('switching back from Persian restores left to right', async ({ app, page, member }) => {
  await app.open({ member });
  await chooseLanguageWithRestart(app, page, 'فارسی');

  await chooseLanguageWithRestart(app, page, 'English');

  await expect(app.getByRole('tab', { name: 'My links' })).toBeVisible();
  expect(await getTabDirection(app)).toBe('ltr');
});

test('signing out revokes the token', async ({ app, member }) => {
  await app.open({ member, route: 'Settings' });

  await app.getByRole('button', { name: 'Sign out' }).click();
  await app.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(async () => (await member.api.get('/api/me')).status()).toBe(401);
});
