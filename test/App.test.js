import { screen } from '@testing-library/react-native';

import { buildUser } from './support/factories';
import { getCurrentRoute, renderApp } from './support/renderApp';

test.each([
  ['a guest', null, 'SignIn'],
  ['a member without a username', buildUser({ username: null }), 'Username'],
  ['a member', buildUser(), 'Shorten'],
])('opens the first screen of %s', async (_, member, expectedName) => {
  await renderApp({ member });

  expect(getCurrentRoute().name).toBe(expectedName);
});

test('opens a tab when it is pressed', async () => {
  const { user } = await renderApp();

  await user.press(screen.getByRole('tab', { name: 'Settings' }));

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});
