import { waitForMail } from '../e2e/support/mailbox';
import { test } from './support/fixtures';

function fillField(app, label, text) {
  return app.getByLabel(label, { exact: true }).fill(text);
}

function pressButton(app, name) {
  return app.getByRole('button', { name, exact: true }).click();
}

test('sign-in and password reset', async ({ app, member, t, capture }) => {
  await app.open();
  await capture('sign-in');

  await fillField(app, t('account.fields.email'), member.email);
  await fillField(app, t('account.fields.password'), 'wrong password');
  await pressButton(app, t('account.continue'));
  await app.getByText(t('errors.wrong_password')).waitFor();
  await capture('sign-in-wrong-password');

  await pressButton(app, t('account.signIn.forgotPassword'));
  await capture('reset-password');

  await pressButton(app, t('account.code.send'));
  await pressButton(app, t('account.reset.submit'));
  await app.getByText(t('account.code.incomplete')).waitFor();
  await capture('reset-password-code');
});

test('sign-in to a deleted account, and the username step', async ({ app, member, t, capture }) => {
  await member.api.post('/api/me/deletion');
  await app.open();
  await fillField(app, t('account.fields.email'), member.email);
  await fillField(app, t('account.fields.password'), member.password);
  await pressButton(app, t('account.continue'));
  await app.getByText('support@atajo.example').waitFor();
  await capture('sign-in-deletion-pending');

  await fillField(app, t('account.fields.email'), `reservations.${member.email}`);
  await pressButton(app, t('account.continue'));
  await app.getByText(t('account.username.title')).waitFor();
  await capture('username');
});

test('account', async ({ app, member, t, capture }) => {
  await app.open({ member, route: 'Account' });
  await capture('account');

  for (const [route, name] of [
    ['ChangeUsername', 'change-username'],
    ['ChangePassword', 'change-password'],
    ['ChangeEmail', 'change-email'],
    ['ConfirmEmail', 'confirm-email-code'],
  ]) {
    await app.navigate(route);
    await capture(name);
    await pressButton(app, t('common.back'));
  }
});

test('confirming the address of an older account', async ({ app, page, member, capture }) => {
  await page.clock.setSystemTime(Date.now() + 60 * 60 * 1000);
  await app.open({ member, route: 'ConfirmEmail' });
  await capture('confirm-email');
});

test('support', async ({ app, member, t, capture }) => {
  await app.open({ member, route: 'Support' });
  await fillField(app, t('account.support.label'), 'How large should I print my QR code?');
  await app.setOffline(true);
  await pressButton(app, t('account.support.send'));
  await app.getByText(t('errors.offline')).waitFor();
  await capture('support-offline');

  await app.setOffline(false);
  await pressButton(app, t('account.support.send'));
  await app.getByText(t('account.support.sent')).waitFor();
  await capture('support-sent');
});

test('privacy and deletion', async ({ app, member, t, capture }) => {
  await app.open({ member, route: 'Privacy', fakeOptions: { isAdPrivacyOptionsRequired: true } });
  await capture('privacy');

  await app.navigate('DeleteAccount');
  await capture('delete-account');

  await pressButton(app, t('account.deletion.title'));
  await app.getByText(t('account.deletion.confirmTitle')).waitFor();
  await capture('delete-account-sheet');
});

test('web pages', async ({ page, server, capture }) => {
  for (const name of ['privacy', 'terms', 'delete-account']) {
    await page.goto(`${server.url}/app/${name}`);
    await capture(`page-${name}`, { fullPage: true });
  }

  await page.getByRole('textbox').fill('ana@example.com');
  await page.getByRole('button').click();
  await page.locator('#code').waitFor();
  await capture('page-delete-account-code', { fullPage: true });
});

test('mail with a code', async ({ page, member, request, locale, capture }) => {
  const email = `new.${member.email}`;
  await member.api.patch('/api/me', { data: { locale: locale.split('-')[0] } });
  const data = { email, currentPassword: member.password };
  await member.api.post('/api/me/email-change', { data });

  await page.setContent((await waitForMail(request, email, /./)).html);
  await capture('mail-code');
});
