import { screen } from '@testing-library/react-native';

import { refuse } from '../../support/apiStub';
import { buildUser } from '../../support/factories';
import { getCurrentRoute, renderApp } from '../../support/renderApp';
import { getRequestBodies, submitForm } from '../accountForms';

const FIELDS = { 'Current password': 'correct horse', 'New password': 'battery staple' };

function renderChangePassword(reply = buildUser(), member = buildUser()) {
  return renderApp({ route: 'ChangePassword', member, api: { 'PUT /me/password': reply } });
}

test('saving sends both passwords', async () => {
  const { api, user } = await renderChangePassword();

  await submitForm(user, FIELDS, 'Save');

  await screen.findByText('Password saved');
  expect(getRequestBodies(api, 'PUT /me/password')).toEqual([
    { currentPassword: 'correct horse', newPassword: 'battery staple' },
  ]);
});

test('a wrong current password shows an error', async () => {
  const refusal = refuse(422, 'wrong_password', { field: 'currentPassword' });
  const { user } = await renderChangePassword(refusal);

  await submitForm(user, FIELDS, 'Save');

  expect(await screen.findByText('That password is wrong')).toBeOnTheScreen();
});

test('a first password needs no current password', async () => {
  const { user } = await renderChangePassword(buildUser(), buildUser({ hasPassword: false }));

  await submitForm(user, { 'New password': 'battery staple' }, 'Save');

  expect(await screen.findByText('Password saved')).toBeOnTheScreen();
});

test('Forgot password opens the reset for the address of the member', async () => {
  const { user } = await renderChangePassword();

  await user.press(screen.getByRole('button', { name: 'Forgot password?' }));

  expect(getCurrentRoute()).toEqual({
    name: 'ResetPassword',
    params: { email: buildUser().email },
  });
});
