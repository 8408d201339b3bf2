import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { NO_REPLY, OFFLINE, refuse } from '../../support/apiStub';
import { buildLink, buildPage } from '../../support/factories';
import { buildPost } from '../../support/postFactories';
import { getCurrentRoute, navigateTo, renderApp } from '../../support/renderApp';

const MINUTE_MS = 60 * 1000;
const post = buildPost();
const newerPost = buildPost({ id: 8, username: 'bread_club', title: 'Sourdough starter' });

function renderExplore(reply = buildPage([post]), routes = {}) {
  return renderApp({ route: 'Explore', api: { 'GET /explore': reply, ...routes } });
}

function replyWithTwoPages({ query }) {
  return query.cursor ? buildPage([post]) : buildPage([newerPost], 'next');
}

async function pullToRefresh() {
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}

test('shows a skeleton while loading', async () => {
  await renderExplore(NO_REPLY);

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('explains an empty timeline', async () => {
  await renderExplore(buildPage());

  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

test('loads the posts with Retry after a failure', async () => {
  const { api, user } = await renderExplore(refuse(503, 'service_unavailable'));
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.stub('GET /explore', buildPage([post]));

  await user.press(retryButton);

  expect(await screen.findByText('Quilotoa loop')).toBeOnTheScreen();
});

test.each([
  [-5, 'Now'],
  [5, '5 min'],
  [150, '2 h'],
])('shows an age of %i minutes as "%s"', async (minuteCount, expectedLabel) => {
  const publishedAt = Date.now() - minuteCount * MINUTE_MS;

  await renderExplore(buildPage([buildPost({ publishedAt })]));

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('appends the next page at the end of the list', async () => {
  await renderExplore(replyWithTwoPages);

  expect(await screen.findByText('Quilotoa loop')).toBeOnTheScreen();
  expect(screen.getByText('Sourdough starter')).toBeOnTheScreen();
});

test('shows a new post after a pull to refresh', async () => {
  const { api } = await renderExplore();
  await screen.findByText('Quilotoa loop');
  api.stub('GET /explore', buildPage([newerPost, post]));

  await pullToRefresh();

  expect(await screen.findByText('Sourdough starter')).toBeOnTheScreen();
});

test('keeps every loaded page when a refresh fails', async () => {
  const { api } = await renderExplore(replyWithTwoPages);
  await screen.findByText('Quilotoa loop');
  api.stub('GET /explore', OFFLINE);

  await pullToRefresh();

  expect(await screen.findByText('Offline — showing earlier posts')).toBeOnTheScreen();
  expect(screen.getByText('Quilotoa loop')).toBeOnTheScreen();
});

test('reloads when the member returns to the tab', async () => {
  const { api } = await renderExplore();
  await screen.findByText('Quilotoa loop');
  await navigateTo('MyLinks');
  api.stub('GET /explore', buildPage([newerPost, post]));

  await navigateTo('Explore');

  expect(await screen.findByText('Sourdough starter')).toBeOnTheScreen();
});

test('opens the content through the short link', async () => {
  const { services, user } = await renderExplore();

  await user.press(await screen.findByRole('link', { name: /^Open Quilotoa loop/ }));

  expect(services.browser.openedUrls).toEqual([post.shortUrl]);
});

test('opens the Post screen for a post of another user', async () => {
  const { user } = await renderExplore(undefined, { 'GET /posts/:id': post });

  await user.press(await screen.findByRole('button', { name: /^Details of Quilotoa loop/ }));

  expect(getCurrentRoute()).toEqual({ name: 'Post', params: { postId: post.id } });
});

test('opens Link detail for a post of the member', async () => {
  const { user } = await renderExplore(buildPage([buildPost({ username: 'cafe_andino' })]), {
    'GET /links/:id': buildLink({ id: post.id }),
    'GET /links/:id/stats': NO_REPLY,
  });

  await user.press(await screen.findByRole('button', { name: /^Details of Quilotoa loop/ }));

  expect(getCurrentRoute()).toEqual({ name: 'LinkDetail', params: { linkId: post.id } });
});

describe('the menu of a post', () => {
  async function openMenu(user) {
    await user.press(await screen.findByRole('button', { name: 'Options for Quilotoa loop' }));
  }

  async function blockAuthor(user) {
    await openMenu(user);
    await user.press(screen.getByRole('button', { name: 'Block @trail_notes' }));
    await user.press(screen.getByRole('button', { name: 'Block' }));
  }

  test('shares the short link', async () => {
    const { services, user } = await renderExplore();
    await openMenu(user);

    await user.press(screen.getByRole('button', { name: 'Share link' }));

    expect(services.sharing.sharedUrls).toEqual([post.shortUrl]);
  });

  test('opens the report form', async () => {
    const { user } = await renderExplore();
    await openMenu(user);

    await user.press(screen.getByRole('button', { name: 'Report post' }));

    expect(getCurrentRoute().params).toEqual({ username: 'trail_notes', postId: post.id });
  });

  test('offers neither report nor block on a post of the member', async () => {
    const { user } = await renderExplore(buildPage([buildPost({ username: 'cafe_andino' })]));

    await openMenu(user);

    expect(screen.getByRole('button', { name: 'Manage link' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Report|Block)/ })).toBeNull();
  });

  test('removes the posts of a blocked user before the list reloads', async () => {
    const { api, user } = await renderExplore(buildPage([newerPost, post]), {
      'PUT /me/blocks/trail_notes': null,
    });
    await screen.findByText('Quilotoa loop');
    api.stub('GET /explore', NO_REPLY);

    await blockAuthor(user);

    await waitFor(() => expect(screen.queryByText('Quilotoa loop')).toBeNull());
    expect(screen.getByText('Sourdough starter')).toBeOnTheScreen();
  });

  test('shows a failed block in its sheet', async () => {
    const { user } = await renderExplore(undefined, {
      'PUT /me/blocks/trail_notes': refuse(404, 'user_not_found'),
    });

    await blockAuthor(user);

    expect(await screen.findByText('This account is no longer available.')).toBeOnTheScreen();
  });
});
