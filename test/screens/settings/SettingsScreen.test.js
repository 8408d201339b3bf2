import { screen, waitFor } from '@testing-library/react-native';

import { loadSession } from '../../../src/services/persistence/storedSession';
import { NO_REPLY, OFFLINE } from '../../support/apiStub';
import { buildPage, buildUser } from '../../support/factories';
import { getCurrentRoute, renderApp, restartApp } from '../../support/renderApp';

async function signOut(user) {
  await user.press(screen.getByText('Sign out'));
  await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await waitFor(() => expect(getCurrentRoute().name).toBe('SignIn'));
}

test.each([
  ['@cafe_andino', 'Account'],
  ['Language', 'Language'],
  ['Domains', 'Domains'],
  ['Import and export', 'ImportExport'],
  ['Blocked users', 'BlockedUsers'],
  ['Contact support', 'Support'],
  ['Privacy and data', 'Privacy'],
])('the row "%s" opens %s', async (label, expectedName) => {
  const { user } = await renderApp({ route: 'Settings', api: { 'GET /.*': NO_REPLY } });

  await user.press(screen.getByText(label));

  expect(getCurrentRoute().name).toBe(expectedName);
});

test.each(['Shorten from clipboard', 'Copy new links'])(
  'the switch "%s" stays off after a restart',
  async (name) => {
    const { services, user } = await renderApp({ route: 'Settings' });

    await user.press(screen.getByRole('switch', { name, checked: true }));

    await restartApp({ services, route: 'Settings' });
    expect(screen.getByRole('switch', { name })).not.toBeChecked();
  },
);

test('shows the number of domains', async () => {
  const domains = [1, 2].map((id) => ({ id, hostname: `go${id}.example`, status: 'pending' }));

  await renderApp({ route: 'Settings', api: { 'GET /domains': buildPage(domains) } });

  expect(await screen.findByText('2')).toBeOnTheScreen();
});

test.each([
  ['an unconfirmed address', { isEmailVerified: false }, 1],
  ['a confirmed address', { isEmailVerified: true }, 0],
  ['no address', { email: null, isEmailVerified: false }, 0],
])('prompts for confirmation as needed with %s', async (_, fields, expectedCount) => {
  await renderApp({ route: 'Settings', member: buildUser(fields) });

  expect(screen.queryAllByText('Your e-mail isn’t confirmed yet.')).toHaveLength(expectedCount);
});

test('the tab announces an unconfirmed address', async () => {
  await renderApp({ member: buildUser({ isEmailVerified: false }) });

  expect(screen.getByHintText('Your e-mail isn’t confirmed yet.')).toHaveTextContent('Settings');
});

describe('Sign out', () => {
  test('revokes the token', async () => {
    const { api, user } = await renderApp({ route: 'Settings' });

    await signOut(user);

    expect(api.getRequests('POST /auth/logout')).toMatchObject([
      { headers: { Authorization: 'Bearer session-token' } },
    ]);
  });

  test('removes the session from the phone, also offline', async () => {
    const { services, user } = await renderApp({
      route: 'Settings',
      api: { 'POST /auth/logout': OFFLINE },
    });

    await signOut(user);

    expect(await loadSession(services)).toBeNull();
  });

  test('removes the saved links from the phone', async () => {
    const { services, user } = await renderApp({ route: 'Settings' });
    await waitFor(() => expect(services.storage.items.has('savedQueries')).toBe(true));

    await signOut(user);

    expect(services.storage.items.has('savedQueries')).toBe(false);
  });

  test('is not reported as an expired session', async () => {
    const { user } = await renderApp({ route: 'Settings' });

    await signOut(user);

    expect(screen.queryByText(/Your session has ended/)).not.toBeOnTheScreen();
  });

  test('keeps the session when it is cancelled', async () => {
    const { services, user } = await renderApp({ route: 'Settings' });
    await user.press(screen.getByText('Sign out'));

    await user.press(screen.getByText('Cancel'));

    expect(await loadSession(services)).not.toBeNull();
  });
});
