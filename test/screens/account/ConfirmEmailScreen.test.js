import { screen } from '@testing-library/react-native';

import { OFFLINE, refuse } from '../../support/apiStub';
import { buildUser } from '../../support/factories';
import { getCurrentRoute, renderApp } from '../../support/renderApp';
import { fillFields } from '../accountForms';

const REQUEST_ROUTE = 'POST /me/email-confirmation';
const CONFIRM_ROUTE = 'POST /me/email-confirmation/confirm';

async function startConfirmation({ createdAt = Date.now(), api } = {}) {
  const member = buildUser({ isEmailVerified: false, createdAt });
  const app = await renderApp({ route: 'Account', member, api });
  await app.user.press(screen.getByRole('button', { name: 'Confirm' }));
  return app;
}

test.each([
  ['a new account keeps the code from sign-up', Date.now(), 0],
  ['an older account requests a code', 0, 1],
])('%s', async (_, createdAt, expectedCount) => {
  const { api } = await startConfirmation({ createdAt, api: { [REQUEST_ROUTE]: null } });

  await screen.findByLabelText('6-digit code');
  expect(api.getRequests(REQUEST_ROUTE)).toHaveLength(expectedCount);
});

test('a failed request for a code shows an error', async () => {
  await startConfirmation({ createdAt: 0, api: { [REQUEST_ROUTE]: OFFLINE } });

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});

test('the sixth digit confirms the address', async () => {
  await startConfirmation({ api: { [CONFIRM_ROUTE]: buildUser() } });

  await fillFields({ '6-digit code': '123456' });

  await screen.findByText('E-mail confirmed');
  expect(screen.queryByText('Your e-mail isn’t confirmed yet.')).not.toBeOnTheScreen();
});

test('an incomplete code shows no error while it is typed', async () => {
  const { user } = await startConfirmation();

  await user.type(screen.getByLabelText('6-digit code'), '12345');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('a wrong code shows an error', async () => {
  const refusal = refuse(422, 'code_wrong', { field: 'code' });
  await startConfirmation({ api: { [CONFIRM_ROUTE]: refusal } });

  await fillFields({ '6-digit code': '123456' });

  expect(await screen.findByText('That code is wrong')).toBeOnTheScreen();
});

test('Use another e-mail opens the change of address', async () => {
  const { user } = await startConfirmation();

  await user.press(screen.getByRole('button', { name: 'Use another e-mail' }));

  expect(getCurrentRoute().name).toBe('ChangeEmail');
});
