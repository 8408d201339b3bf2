import { screen, waitFor } from '@testing-library/react-native';

import { createFakeStorage } from '../dev/fakes/fakeStorage';
import { refuse } from './support/apiStub';
import { buildUser } from './support/factories';
import { getCurrentRoute, renderApp, restartApp } from './support/renderApp';

test.each([
  ['a guest', null, 'SignIn'],
  ['a member without a username', buildUser({ username: null }), 'Username'],
  ['a member', buildUser(), 'Shorten'],
])('opens the first screen of %s', async (_, member, expectedName) => {
  await renderApp({ member });

  expect(getCurrentRoute().name).toBe(expectedName);
});

test('hides the splash screen once the first screen is ready', async () => {
  const { services } = await renderApp();

  await waitFor(() => expect(services.appControl.isSplashVisible).toBe(false));
});

test('opens a tab when it is pressed', async () => {
  const { user } = await renderApp();

  await user.press(screen.getByRole('tab', { name: 'Settings' }));

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});

test('signs out on a 401', async () => {
  await renderApp({ api: { 'GET /me': refuse(401, 'unauthorized') } });

  await waitFor(() => expect(getCurrentRoute().name).toBe('SignIn'));
});

test('shows the account as the server has it after launch', async () => {
  await renderApp({ route: 'Settings', api: { 'GET /me': buildUser({ username: 'renamed' }) } });

  expect(await screen.findByText('@renamed')).toBeOnTheScreen();
});

test('reports a call that the server failed', async () => {
  const { services } = await renderApp({ api: { 'GET /me': refuse(500, 'internal_error') } });

  await waitFor(() => expect(services.crashReporter.errors).toMatchObject([{ status: 500 }]));
});

test('starts with the default settings if the stored ones are malformed', async () => {
  await renderApp({ route: 'Settings', fakeOptions: { storageItems: { settings: '{"auto' } } });

  expect(screen.getByRole('switch', { name: 'Copy new links' })).toBeChecked();
});

test('ignores the token of an earlier installation', async () => {
  const { services } = await renderApp();

  await restartApp({ services: { ...services, storage: createFakeStorage() } });

  expect(getCurrentRoute().name).toBe('SignIn');
});

test('stays signed in after a launch at which the keychain was unreadable', async () => {
  const { services } = await renderApp();
  const getItem = () => Promise.reject(new Error('The device is locked.'));
  await restartApp({
    services: { ...services, secureStorage: { ...services.secureStorage, getItem } },
  });

  await restartApp({ services });

  expect(getCurrentRoute().name).toBe('Shorten');
});
