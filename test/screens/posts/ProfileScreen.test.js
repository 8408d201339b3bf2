import { screen } from '@testing-library/react-native';

import { refuse } from '../../support/apiStub';
import { buildPage } from '../../support/factories';
import { buildPost, buildProfile } from '../../support/postFactories';
import { getCurrentRoute, renderApp } from '../../support/renderApp';

const PROFILE_ROUTE = 'GET /users/:username';
const blockedProfile = buildProfile({ isBlocked: true, items: [] });

function renderProfile(reply, username = 'trail_notes') {
  return renderApp({ route: ['Profile', { username }], api: { [PROFILE_ROUTE]: reply } });
}

test('lists only the posts of the username that was pressed in Explore', async () => {
  const otherPost = buildPost({ id: 8, username: 'bread_club', title: 'Sourdough starter' });
  const { user } = await renderApp({
    route: 'Explore',
    api: {
      'GET /explore': buildPage([otherPost, buildPost()]),
      'GET /users/trail_notes': buildProfile({ items: [buildPost({ title: 'Three lakes' })] }),
    },
  });

  await user.press(await screen.findByRole('link', { name: '@trail_notes' }));

  expect(await screen.findByText('Three lakes')).toBeOnTheScreen();
  expect(screen.queryByText('Sourdough starter')).toBeNull();
});

test('reports an unknown username as not found', async () => {
  await renderProfile(refuse(404, 'user_not_found'));

  expect(await screen.findByText('User not found')).toBeOnTheScreen();
});

test.each([
  ['trail_notes', '@trail_notes hasn’t made any links public.'],
  ['cafe_andino', 'Make a link public, and it appears here.'],
])('explains the empty profile of %s', async (username, expectedMessage) => {
  await renderProfile(buildProfile({ username, items: [] }), username);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('opens the report form for the user', async () => {
  const { user } = await renderProfile(buildProfile());
  await user.press(screen.getByRole('button', { name: 'Options for @trail_notes' }));

  await user.press(screen.getByRole('button', { name: 'Report user' }));

  expect(getCurrentRoute()).toEqual({ name: 'Report', params: { username: 'trail_notes' } });
});

test('replaces the posts with a notice after a block', async () => {
  const { api, user } = await renderProfile(buildProfile());
  await screen.findByText('Quilotoa loop');
  api.stub('PUT /me/blocks/trail_notes', null);
  api.stub(PROFILE_ROUTE, blockedProfile);
  await user.press(screen.getByRole('button', { name: 'Options for @trail_notes' }));
  await user.press(screen.getByRole('button', { name: 'Block @trail_notes' }));

  await user.press(screen.getByRole('button', { name: 'Block' }));

  expect(await screen.findByText('You blocked this user')).toBeOnTheScreen();
});

test('shows the posts again after an unblock', async () => {
  const { api, user } = await renderProfile(blockedProfile);
  const unblockButton = await screen.findByRole('button', { name: 'Unblock @trail_notes' });
  api.stub('DELETE /me/blocks/trail_notes', null);
  api.stub(PROFILE_ROUTE, buildProfile());

  await user.press(unblockButton);

  expect(await screen.findByText('Quilotoa loop')).toBeOnTheScreen();
});
