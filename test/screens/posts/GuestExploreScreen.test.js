import { screen } from '@testing-library/react-native';

import { buildPage } from '../../support/factories';
import { buildPost, buildProfile } from '../../support/postFactories';
import { getCurrentRoute, renderApp } from '../../support/renderApp';

const post = buildPost();

function renderAsGuest(route) {
  return renderApp({
    member: null,
    route,
    api: {
      'GET /explore': buildPage([post]),
      'GET /users/:username': buildProfile(),
      'GET /posts/:id': post,
    },
    fakeOptions: { apiBaseUrl: 'https://api.atajo.example' },
  });
}

test.each([
  ['GuestExplore', undefined],
  ['Profile', { username: post.username }],
  ['Post', { postId: post.id }],
])('Sign in on %s opens the sign-in screen', async (name, params) => {
  const { user } = await renderAsGuest([name, params]);
  await screen.findByText('Quilotoa loop');

  await user.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(getCurrentRoute().name).toBe('SignIn');
});

test('Report post opens the web form for a guest', async () => {
  const { services, user } = await renderAsGuest('GuestExplore');
  await user.press(await screen.findByRole('button', { name: 'Options for Quilotoa loop' }));

  await user.press(screen.getByRole('button', { name: 'Report post' }));

  expect(services.browser.openedUrls).toEqual([
    'https://api.atajo.example/app/report?url=https%3A%2F%2Fatajo.example%2Fquilotoa',
  ]);
});

test('the menu of a guest has no Block action', async () => {
  const { user } = await renderAsGuest('GuestExplore');

  await user.press(await screen.findByRole('button', { name: 'Options for Quilotoa loop' }));

  expect(screen.getByRole('button', { name: 'Share link' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Block/ })).toBeNull();
});
