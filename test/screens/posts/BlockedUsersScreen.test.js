import { screen } from '@testing-library/react-native';

import { OFFLINE } from '../../support/apiStub';
import { buildPage } from '../../support/factories';
import { renderApp } from '../../support/renderApp';

async function unblockOnlyUser(reply) {
  const { user } = await renderApp({
    route: 'BlockedUsers',
    api: {
      'GET /me/blocks': buildPage([{ username: 'trail_notes', createdAt: Date.UTC(2025, 2, 10) }]),
      'DELETE /me/blocks/trail_notes': reply,
    },
  });
  await user.press(await screen.findByRole('button', { name: 'Unblock @trail_notes' }));
}

test('removes an unblocked user from the list', async () => {
  await unblockOnlyUser(null);

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});

test('keeps the user listed when the unblock fails', async () => {
  await unblockOnlyUser(OFFLINE);

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: '@trail_notes' })).toBeOnTheScreen();
});
