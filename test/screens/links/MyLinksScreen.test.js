import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { NO_REPLY, refuse } from '../../support/apiStub';
import { buildLink, buildLinks, buildPage } from '../../support/factories';
import { getCurrentRoute, navigateTo, renderApp } from '../../support/renderApp';
import { getCard, getListView, renderMyLinks } from './renderMyLinks';

describe('a card', () => {
  test('shows the title, short URL, clicks and creation date', async () => {
    await renderMyLinks([buildLink({ clicks: 1284 })]);

    expect(getCard('Autumn menu')).toHaveAccessibleName(
      'Autumn menu, atajo.example/menu, 1,284 clicks, Mar 10, 2025',
    );
  });

  test('shows the host of a link without a title', async () => {
    await renderMyLinks([buildLink({ title: null, longUrl: 'https://www.example.org/page' })]);

    expect(screen.getByText('example.org')).toBeOnTheScreen();
  });

  test.each([
    [{ unavailableReason: 'paused' }, 'Paused'],
    [{ unavailableReason: 'expired' }, 'Expired'],
    [{ unavailableReason: 'host_blocked' }, 'Disabled'],
    [{ isBroken: true }, 'Page not found'],
  ])('marks %j as "%s"', async (fields, expectedLabel) => {
    await renderMyLinks([buildLink(fields)]);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  test('opens Link detail', async () => {
    const { api, user } = await renderMyLinks([buildLink({ id: 7 })]);
    api.stub('GET /links/:id', NO_REPLY);
    api.stub('GET /links/:id/stats', NO_REPLY);

    await user.press(getCard('Autumn menu'));

    expect(getCurrentRoute()).toEqual({ name: 'LinkDetail', params: { linkId: 7 } });
  });

  test('opens the destination from its thumbnail', async () => {
    const { services, user } = await renderMyLinks([buildLink()]);

    await user.press(screen.getByLabelText('Open Autumn menu in the browser'));

    expect(services.browser.openedUrls).toEqual(['https://cafeandino.example/menus/autumn']);
  });

  test('copies the short URL', async () => {
    const { services, user } = await renderMyLinks([buildLink()]);

    await user.press(screen.getByLabelText('Copy atajo.example/menu'));

    expect(services.clipboard.text).toBe('https://atajo.example/menu');
  });

  test('shows the title when the pending preview arrives', async () => {
    await renderApp({
      route: 'MyLinks',
      api: {
        'GET /links': buildPage([buildLink({ title: null, isPreviewPending: true })]),
        'GET /links/:id': buildLink({ title: 'Fetched title' }),
      },
    });

    expect(await screen.findByText('Fetched title')).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('shows a skeleton until the first reply', async () => {
    await renderApp({ route: 'MyLinks', api: { 'GET /links': NO_REPLY } });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('opens Shorten from the empty state', async () => {
    const { user } = await renderApp({ route: 'MyLinks' });

    await user.press(await screen.findByText('Shorten a link'));

    expect(getCurrentRoute().name).toBe('Shorten');
  });

  test('loads the links with Retry after a failure', async () => {
    const { api, user } = await renderApp({
      route: 'MyLinks',
      api: { 'GET /links': refuse(503, 'service_unavailable') },
    });
    const retryButton = await screen.findByText('Retry');
    api.stub('GET /links', buildPage([buildLink()]));

    await user.press(retryButton);

    expect(await screen.findByText('Autumn menu')).toBeOnTheScreen();
  });
});

describe('refresh', () => {
  const pullToRefresh = () => act(() => getListView().props.refreshControl.props.onRefresh());

  test('shows new clicks after a pull', async () => {
    const { api } = await renderMyLinks([buildLink()]);
    api.stub('GET /links', buildPage([buildLink({ clicks: 3 })]));

    await pullToRefresh();

    expect(await screen.findByText('3')).toBeOnTheScreen();
  });

  test('shows new clicks on return from another tab', async () => {
    const { api } = await renderMyLinks([buildLink()]);
    await navigateTo('Explore');
    api.stub('GET /links', buildPage([buildLink({ clicks: 3 })]));

    await navigateTo('MyLinks');

    expect(await screen.findByText('3')).toBeOnTheScreen();
  });

  test('shows a spinner while the app refreshes on return to the foreground', async () => {
    const { api, services } = await renderMyLinks([buildLink()]);
    api.stub('GET /links', NO_REPLY);

    await act(async () => [false, true].forEach(services.appState.setActive));

    expect(await screen.findByLabelText('Refreshing')).toBeOnTheScreen();
  });

  test('keeps the cards when it fails', async () => {
    const { api } = await renderMyLinks([buildLink()]);
    api.stub('GET /links', refuse(503, 'service_unavailable'));

    await pullToRefresh();

    await screen.findByText('Couldn’t refresh your links.');
    expect(getCard('Autumn menu')).toBeOnTheScreen();
  });
});

describe('a long list', () => {
  test('loads the next page near its end', async () => {
    const pages = {
      first: buildPage(buildLinks(2), 'second'),
      second: buildPage(buildLinks(2, 3)),
    };

    await renderApp({
      route: 'MyLinks',
      api: { 'GET /links': ({ query }) => pages[query.cursor ?? 'first'] },
    });

    expect(await screen.findByText('Link 4')).toBeOnTheScreen();
  });

  test('mounts a bounded number of 10,000 cards after scrolling', async () => {
    await renderMyLinks(buildLinks(10_000));

    fireEvent.scroll(getListView(), {
      nativeEvent: {
        contentOffset: { x: 0, y: 500_000 },
        contentSize: { width: 390, height: 1_000_000 },
        layoutMeasurement: { width: 390, height: 700 },
      },
    });

    await waitFor(() => expect(screen.getAllByText(/^Link \d{4}$/).length).toBeGreaterThan(0));
    expect(screen.getAllByText(/^Link \d+$/).length).toBeLessThan(40);
  });
});
