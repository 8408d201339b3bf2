import { screen, waitFor } from '@testing-library/react-native';

import { NO_REPLY, OFFLINE, refuse } from '../../support/apiStub';
import { buildPage } from '../../support/factories';
import { buildPost } from '../../support/postFactories';
import { getCurrentRoute, renderApp } from '../../support/renderApp';

const post = buildPost();

async function openPostFromExplore(reply = post) {
  const app = await renderApp({
    route: 'Explore',
    api: { 'GET /explore': buildPage([post]), 'GET /posts/7': reply },
  });
  await app.user.press(await screen.findByRole('button', { name: /^Details of/ }));
  return app;
}

test('shows the destination before the server replies', async () => {
  await openPostFromExplore(NO_REPLY);

  expect(screen.getByText(post.longUrl)).toBeOnTheScreen();
});

test('copies the short link', async () => {
  const { services, user } = await openPostFromExplore();

  await user.press(screen.getByRole('button', { name: 'Copy' }));

  expect(services.clipboard.text).toBe(post.shortUrl);
});

test('replaces a listed post that is no longer public', async () => {
  await openPostFromExplore(refuse(404, 'post_not_found'));

  expect(await screen.findByText('Post unavailable')).toBeOnTheScreen();
});

test('offers Retry offline without a listed copy', async () => {
  await renderApp({ route: ['Post', { postId: 7 }], api: { 'GET /posts/7': OFFLINE } });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('closes after its author is blocked', async () => {
  const { api, user } = await openPostFromExplore();
  api.stub('PUT /me/blocks/trail_notes', null);
  await user.press(screen.getByRole('button', { name: 'Options for Quilotoa loop' }));
  await user.press(screen.getByRole('button', { name: 'Block @trail_notes' }));

  await user.press(screen.getByRole('button', { name: 'Block' }));

  await waitFor(() => expect(getCurrentRoute().name).toBe('Explore'));
});
