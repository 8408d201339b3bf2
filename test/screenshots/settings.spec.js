import { expect, test } from './support/fixtures';

test('Settings', async ({ app, demoMember, t, capture }) => {
  await app.open({ member: demoMember, route: 'Settings' });
  await expect(app.getByRole('button', { name: t('settings.domains') })).toContainText(/\p{Nd}/u);
  await capture('settings');

  await app.getByRole('button', { name: t('settings.signOut') }).click();
  await expect(app.getByText(t('settings.signOutMessage'))).toBeVisible();
  await capture('settings-sign-out');
});

test('Settings with an unconfirmed address', async ({ app, member, t, capture }) => {
  await app.open({ member, route: 'Settings' });
  await expect(app.getByText(t('account.confirmEmail.prompt'))).toBeVisible();
  await capture('settings-unconfirmed');
});

test('Language', async ({ app, demoMember, capture }) => {
  await app.open({ member: demoMember, route: 'Language' });
  await expect(app.getByRole('radio', { name: 'Español' })).toBeVisible();
  await capture('language');
});

for (const language of ['hi', 'ko', 'zh']) {
  test(`Settings in ${language}`, async ({ app, member, capture }, testInfo) => {
    testInfo.skip(testInfo.project.name !== 'light', 'The variant sets another language or theme.');
    await app.open({ member, route: 'Settings', settings: { language } });
    await expect(app.getByText(member.email)).toBeVisible();
    await capture(`settings-${language}`);
  });
}
