import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { NO_REPLY, OFFLINE, refuse } from '../../support/apiStub';
import { buildLink, buildPage } from '../../support/factories';
import { navigateTo, renderApp, restartApp } from '../../support/renderApp';
import { getCard, getCardTitles, renderMyLinks } from './renderMyLinks';

const BANNER = 'Offline — showing saved links';
const LINKS = [
  buildLink({ id: 1, title: 'Café menu' }),
  buildLink({ id: 2, slug: 'book', title: 'Book a table', longUrl: 'https://example.com/book' }),
];

async function renderWithSavedLinks() {
  const result = await renderMyLinks(LINKS);
  const { storage } = result.services;
  await waitFor(async () => expect(await storage.getItem('savedQueries')).toContain('Café menu'));
  return result;
}

async function restartInAirplaneMode({ api, services }) {
  api.setOffline(true);
  await act(async () => services.network.setOnline(false));
  await restartApp({ services, route: 'MyLinks' });
}

test('acceptance check 9: shows the saved cards and the banner in airplane mode', async () => {
  const app = await renderWithSavedLinks();

  await restartInAirplaneMode(app);

  expect(await screen.findByText(BANNER)).toBeOnTheScreen();
  expect(getCardTitles()).toEqual(['Café menu', 'Book a table']);
});

test('shows the saved cards before any reply', async () => {
  const { api, services } = await renderWithSavedLinks();
  api.stub('GET /.*', NO_REPLY);

  await restartApp({ services, route: 'MyLinks' });

  expect(await screen.findByText('Café menu')).toBeOnTheScreen();
});

test('searches the saved links', async () => {
  await restartInAirplaneMode(await renderWithSavedLinks());

  fireEvent.changeText(screen.getByLabelText('Search links'), 'CAFE M');

  await waitFor(() => expect(getCardTitles()).toEqual(['Café menu']));
});

test.each([
  ['an unreachable server', OFFLINE],
  ['a proxy without its server', refuse(502)],
])('shows the banner for %s', async (_, reply) => {
  const { api, services } = await renderWithSavedLinks();
  api.stub('GET /.*', reply);

  await restartApp({ services, route: 'MyLinks' });

  expect(await screen.findByText(BANNER)).toBeOnTheScreen();
});

test('refreshes automatically when the network returns', async () => {
  const { api, services } = await renderWithSavedLinks();
  await restartInAirplaneMode({ api, services });
  api.setOffline(false);
  api.stub('GET /links', buildPage([buildLink({ title: 'New link' })]));

  await act(async () => services.network.setOnline(true));

  expect(await screen.findByText('New link')).toBeOnTheScreen();
  expect(screen.queryByText(BANNER)).toBeNull();
});

test('keeps the cards when the connection drops while the app is open', async () => {
  const { api } = await renderMyLinks(LINKS);
  await navigateTo('Explore');
  api.setOffline(true);

  await navigateTo('MyLinks');

  await screen.findByText(BANNER);
  expect(getCard('Café menu')).toBeOnTheScreen();
});

test('shows the offline state when no link is saved', async () => {
  await renderApp({ route: 'MyLinks', api: { 'GET /.*': OFFLINE } });

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});
