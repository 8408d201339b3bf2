import { screen } from '@testing-library/react-native';

import { NO_REPLY } from '../../support/apiStub';
import { buildUser } from '../../support/factories';
import { getCurrentRoute, renderApp } from '../../support/renderApp';
import { submitForm } from '../accountForms';

function renderAccount(memberFields, api) {
  return renderApp({ route: 'Account', member: buildUser(memberFields), api });
}

test.each([
  [/^E-mail/, 'ChangeEmail'],
  [/^Password/, 'ChangePassword'],
  ['View public profile', 'Profile'],
  ['Delete account', 'DeleteAccount'],
  ['Change e-mail', 'ChangeEmail'],
])('the button %s opens %s', async (name, expectedRoute) => {
  const profileApi = { 'GET /users/:name': NO_REPLY, 'GET /users/:name/posts': NO_REPLY };
  const { user } = await renderAccount({ isEmailVerified: false }, profileApi);

  await user.press(screen.getByRole('button', { name }));

  expect(getCurrentRoute().name).toBe(expectedRoute);
});

test('a confirmed address has no prompt', async () => {
  await renderAccount();

  expect(screen.queryByRole('button', { name: 'Confirm' })).not.toBeOnTheScreen();
});

test('an account without an address offers no password', async () => {
  await renderAccount({ email: null, isEmailVerified: false, hasPassword: false });

  expect(screen.queryByRole('button', { name: /^Password/ })).not.toBeOnTheScreen();
});

test('a changed username appears on Account', async () => {
  const { user } = await renderAccount({}, { 'PUT /me/username': ({ body }) => buildUser(body) });
  await user.press(screen.getByRole('button', { name: /^Username/ }));

  await submitForm(user, { Username: 'andino' }, 'Save');

  expect(await screen.findByText('@andino')).toBeOnTheScreen();
});
