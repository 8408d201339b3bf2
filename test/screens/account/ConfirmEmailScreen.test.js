import { screen } from '@testing-library/react-native';

import { refuse } from '../../support/apiStub';
import { buildUser } from '../../support/factories';
import { getCurrentRoute, navigateTo, renderApp } from '../../support/renderApp';
import { submitForm } from '../accountForms';

async function renderConfirmEmail(createdAt, api) {
  const member = buildUser({ isEmailVerified: false, createdAt });
  const app = await renderApp({ route: 'Account', member, api });
  await navigateTo('ConfirmEmail');
  return app;
}

test('the code from sign-up removes the prompt', async () => {
  const api = { 'POST /me/email-confirmation/confirm': buildUser() };
  const { user } = await renderConfirmEmail(Date.now(), api);

  await submitForm(user, { '6-digit code': '123456' }, 'Confirm');

  await screen.findByText('E-mail confirmed');
  expect(screen.queryByText('Your e-mail isn’t confirmed yet.')).not.toBeOnTheScreen();
});

test('an older account asks for a code first', async () => {
  const { api, user } = await renderConfirmEmail(0, { 'POST /me/email-confirmation': null });

  await submitForm(user, {}, 'Send code');

  await screen.findByLabelText('6-digit code');
  expect(api.getRequests('POST /me/email-confirmation')).toHaveLength(1);
});

test('a wrong code says so', async () => {
  const { user } = await renderConfirmEmail(Date.now(), {
    'POST /me/email-confirmation/confirm': refuse(422, 'code_wrong', { field: 'code' }),
  });

  await submitForm(user, { '6-digit code': '123456' }, 'Confirm');

  expect(await screen.findByText('That code is wrong')).toBeOnTheScreen();
});

test('Use another e-mail opens the change of address', async () => {
  const { user } = await renderConfirmEmail(Date.now());

  await user.press(screen.getByRole('button', { name: 'Use another e-mail' }));

  expect(getCurrentRoute().name).toBe('ChangeEmail');
});
