import { fillFields, pressButton, submitForm } from '../e2e/support/forms';
import { waitForCode } from '../e2e/support/mailbox';
import { test } from './support/fixtures';
import { holdRequests, rewriteReplies } from './support/replies';

function signIn(app, t, { email, password }) {
  const fields = { [t('account.fields.email')]: email, [t('account.fields.password')]: password };
  return submitForm(app, fields, t('account.continue'));
}

test('Sign-in', async ({ app, page, member, t, capture }) => {
  await app.open();
  await capture('sign-in', { fullPage: true });

  await pressButton(app, t('account.continue'));
  await app.getByText(t('errors.email_invalid')).waitFor();
  await capture('sign-in-invalid', { fullPage: true });

  const releaseLogin = await holdRequests(page, '**/api/auth/login');
  await signIn(app, t, { ...member, password: 'wrong password' });
  await capture('sign-in-submitting');

  releaseLogin();
  await app.getByText(t('errors.wrong_password')).waitFor();
  await capture('sign-in-wrong-password');

  await member.api.post('/api/me/deletion');
  await signIn(app, t, member);
  await app.getByText('support@atajo.example').waitFor();
  await capture('sign-in-deletion-pending');

  await app.setOffline(true);
  await pressButton(app, 'Continue with Google');
  await app.getByText(t('errors.offline')).waitFor();
  await capture('sign-in-offline', { fullPage: true });
});

test('Sign-in after a revoked session', async ({ app, member, t, capture }) => {
  await member.api.post('/api/auth/logout');
  await app.open({ member });
  await app.getByText(t('errors.unauthorized')).waitFor();
  await capture('sign-in-session-ended');
});

test('Username', async ({ app, member, t, capture }) => {
  await app.open();
  await signIn(app, t, { ...member, email: `reservations.${member.email}` });
  await app.getByText(t('account.username.title')).waitFor();
  await capture('username');

  await submitForm(app, { [t('account.username.label')]: 'cafe_andino' }, t('account.continue'));
  await app.getByText(t('errors.username_taken')).waitFor();
  await capture('username-taken');
});

test('Reset password', async ({ app, member, t, capture }) => {
  await app.open({ route: ['ResetPassword', { email: member.email }] });
  await capture('reset-password');

  await pressButton(app, t('account.code.send'));
  await fillFields(app, { [t('account.code.label')]: '4829' });
  await capture('reset-password-code');

  await pressButton(app, t('account.reset.submit'));
  await app.getByText(t('account.code.incomplete')).waitFor();
  await capture('reset-password-invalid', { fullPage: true });
});

test('Account and its forms', async ({ app, demoMember, t, capture }) => {
  await app.open({ member: demoMember, route: 'Account' });
  await capture('account', { fullPage: true });

  for (const [route, name] of [
    ['ChangeUsername', 'change-username'],
    ['ChangePassword', 'change-password'],
    ['ChangeEmail', 'change-email'],
  ]) {
    await app.navigate(route);
    await capture(name, { fullPage: true });
    await pressButton(app, t('common.back'));
  }
});

test('Account without an address', async ({ app, page, member, t, capture }) => {
  const user = { ...member.user, email: null, hasPassword: false };
  await rewriteReplies(page, '**/api/me', ({ locale }) => ({ ...user, locale }));
  await app.open({ member: { ...member, user }, route: 'Account' });
  await capture('account-no-email');

  await app.navigate('Support');
  await app.getByText(t('account.support.noEmail')).waitFor();
  await capture('support-no-email');
});

test('Confirm e-mail', async ({ app, member, request, t, capture }) => {
  await app.open({ member, route: 'Account' });
  await capture('account-unconfirmed', { fullPage: true });

  await pressButton(app, t('account.confirm'));
  await capture('confirm-email');

  const code = await waitForCode(request, member.email, /Confirm/);
  await fillFields(app, { [t('account.code.label')]: code === '482913' ? '482914' : '482913' });
  await app.getByText(t('errors.code_wrong')).waitFor();
  await capture('confirm-email-wrong-code');

  await fillFields(app, { [t('account.code.label')]: code });
  await app.getByText(t('account.confirmEmail.saved')).waitFor();
  await capture('confirm-email-saved');
});

test('Support', async ({ app, member, t, capture }) => {
  await app.open({ member, route: 'Support' });
  await capture('support');

  await app.setOffline(true);
  const fields = { [t('account.support.label')]: 'How large should I print my QR code?' };
  await submitForm(app, fields, t('account.support.send'));
  await app.getByText(t('errors.offline')).waitFor();
  await capture('support-offline');

  await pressButton(app, t('common.back'));
  await app.getByText(t('common.discard.title')).waitFor();
  await capture('support-discard');

  await pressButton(app, t('common.discard.cancel'));
  await app.setOffline(false);
  await pressButton(app, t('account.support.send'));
  await app.getByText(t('account.support.sent')).waitFor();
  await capture('support-sent');
});

test('Privacy and Delete account', async ({ app, member, t, capture }) => {
  await app.open({ member, route: 'Privacy', fakeOptions: { isAdPrivacyOptionsRequired: true } });
  await app.getByText(t('account.privacy.adOptions')).waitFor();
  await capture('privacy', { fullPage: true });

  await app.navigate('DeleteAccount');
  await capture('delete-account', { fullPage: true });

  await pressButton(app, t('account.deletion.title'));
  await app.getByText(t('account.deletion.confirmTitle')).waitFor();
  await capture('delete-account-sheet');

  await app.setOffline(true);
  await pressButton(app.getByRole('dialog'), t('account.deletion.confirm'));
  await app.getByText(t('errors.offline')).waitFor();
  await capture('delete-account-offline');

  await app.setOffline(false);
  await pressButton(app.getByRole('dialog'), t('account.deletion.confirm'));
  await app.getByText(t('account.deletion.requested')).waitFor();
  await capture('delete-account-requested');
});
