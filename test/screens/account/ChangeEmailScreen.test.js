import { screen } from '@testing-library/react-native';

import { refuse } from '../../support/apiStub';
import { buildUser } from '../../support/factories';
import { navigateTo, renderApp } from '../../support/renderApp';
import { fillFields, submitForm } from '../accountForms';

const NEW_EMAIL = 'new@example.com';

async function requestChange(api) {
  const app = await renderApp({ route: 'Account', api: { 'POST /me/email-change': null, ...api } });
  await navigateTo('ChangeEmail');
  const fields = { 'New e-mail': NEW_EMAIL, 'Current password': 'correct horse' };
  await submitForm(app.user, fields, 'Send code');
  return app;
}

test('the code step names the new address', async () => {
  await requestChange();

  expect(await screen.findByText(/We sent a code to new@example\.com/)).toBeOnTheScreen();
});

test('the code changes the address on Account', async () => {
  const reply = buildUser({ email: NEW_EMAIL });
  await requestChange({ 'POST /me/email-change/confirm': reply });

  await fillFields({ '6-digit code': '123456' });

  expect(await screen.findByText(/^new.?@example\.com$/)).toBeOnTheScreen();
});

test('a taken address shows an error', async () => {
  await requestChange({ 'POST /me/email-change': refuse(409, 'email_taken', { field: 'email' }) });

  expect(await screen.findByText('An account already uses this e-mail')).toBeOnTheScreen();
});

test('an address taken since the request shows an error on the code step', async () => {
  const refusal = refuse(409, 'email_taken', { field: 'email' });
  await requestChange({ 'POST /me/email-change/confirm': refusal });

  await fillFields({ '6-digit code': '123456' });

  expect(await screen.findByText('An account already uses this e-mail')).toBeOnTheScreen();
});
