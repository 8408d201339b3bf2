import { screen } from '@testing-library/react-native';

import { refuse } from '../../support/apiStub';
import { buildUser } from '../../support/factories';
import { renderApp } from '../../support/renderApp';
import { submitForm } from '../accountForms';

function renderUsername(reply) {
  const member = buildUser({ username: null, email: 'ana@exmaple.com' });
  return renderApp({ member, api: { 'PUT /me/username': reply } });
}

test('the screen shows the address of the account', async () => {
  await renderUsername();

  expect(await screen.findByText(/^ana.?@exmaple\.com$/)).toBeOnTheScreen();
});

test('a saved username opens Shorten', async () => {
  const { user } = await renderUsername(({ body }) => buildUser(body));

  await submitForm(user, { Username: 'ana' }, 'Continue');

  expect(await screen.findByRole('heading', { name: 'Shorten' })).toBeOnTheScreen();
});

test('a taken username shows an error', async () => {
  const { user } = await renderUsername(refuse(409, 'username_taken', { field: 'username' }));

  await submitForm(user, { Username: 'ana' }, 'Continue');

  expect(await screen.findByText('That name is taken')).toBeOnTheScreen();
});

test('an invalid username states the rule', async () => {
  const { user } = await renderUsername();

  await submitForm(user, { Username: 'añá' }, 'Continue');

  expect(await screen.findByText('Use 3–20 characters: a–z, 0–9 and _')).toBeOnTheScreen();
});

test('Start over returns to Sign-in', async () => {
  const { user } = await renderUsername();

  await user.press(screen.getByRole('button', { name: 'Wrong address? Start over' }));

  expect(await screen.findByText('Forgot password?')).toBeOnTheScreen();
});
