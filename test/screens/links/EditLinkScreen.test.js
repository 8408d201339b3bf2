import { screen, waitFor } from '@testing-library/react-native';

import { refuse } from '../../support/apiStub';
import { buildLink } from '../../support/factories';
import { getCurrentRoute, renderApp } from '../../support/renderApp';
import { fillField, NEW_URL_LOOKUP } from '../shorten/renderShorten';

const NEW_URL = 'https://cafeandino.example/menus/winter';
const ROUTE = ['EditLink', { linkId: 1 }];

async function renderEditLink(linkFields, routes) {
  const link = buildLink(linkFields);
  const { api, user } = await renderApp({
    route: ROUTE,
    api: { 'GET /links/:id': link, 'PATCH /links/:id': link, ...routes },
  });
  await screen.findByLabelText('Destination');
  const saveLink = () => user.press(screen.getByRole('button', { name: 'Save' }));
  const getChanges = () => api.getRequests('PATCH /links/1').map(({ body }) => body);
  return { user, saveLink, getChanges };
}

test.each([
  ['Destination', NEW_URL, { longUrl: NEW_URL }],
  ['Title', 'Winter menu', { title: 'Winter menu' }],
  ['Tags', 'Print, menu', { tags: ['print', 'menu'] }],
  ['Fallback link', NEW_URL, { fallbackUrl: NEW_URL }],
  ['Campaign', 'winter', { longUrl: `${buildLink().longUrl}?utm_campaign=winter` }],
])('Save sends only the change to %s', async (label, text, expectedChanges) => {
  const { saveLink, getChanges } = await renderEditLink();
  await fillField(label, text);

  await saveLink();

  expect(getChanges()).toEqual([expectedChanges]);
});

test.each([
  ['Pause link', {}, { isPaused: true }],
  ['Pause link', { isPaused: true }, { isPaused: false }],
  ['Expiry', { expiresAt: Date.UTC(2020, 0) }, { expiresAt: null }],
])('the %s switch changes %j to %j', async (name, linkFields, expectedChanges) => {
  const { user, saveLink, getChanges } = await renderEditLink(linkFields);
  await user.press(screen.getByRole('switch', { name }));

  await saveLink();

  expect(getChanges()).toEqual([expectedChanges]);
});

test('a cleared title is sent as null', async () => {
  const { saveLink, getChanges } = await renderEditLink({ isCustomTitle: true });
  await fillField('Title', '');

  await saveLink();

  expect(getChanges()).toEqual([{ title: null }]);
});

test('Save closes the screen', async () => {
  const { saveLink } = await renderEditLink();
  await fillField('Destination', NEW_URL);

  await saveLink();

  await waitFor(() => expect(getCurrentRoute().name).toBe('Shorten'));
});

test('a refused change shows its reason and keeps the text', async () => {
  const reply = refuse(422, 'host_blocked', { field: 'longUrl' });
  const { saveLink } = await renderEditLink({}, { 'PATCH /links/:id': reply });
  await fillField('Destination', NEW_URL);

  await saveLink();

  expect(await screen.findByText('Links to this site aren’t allowed.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Destination')).toHaveDisplayValue(NEW_URL);
});

test('closing with unsaved changes requires confirmation', async () => {
  const { user } = await renderEditLink();
  await fillField('Title', 'Winter menu');

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test("a pasted short link of the member's own is replaced with its destination", async () => {
  const link = buildLink({ id: 2, slug: 'k7Qm2x', longUrl: NEW_URL });
  const lookup = { ...NEW_URL_LOOKUP, isShortUrl: true, link };
  await renderEditLink({}, { 'POST /links/lookup': lookup });

  await fillField('Destination', link.shortUrl);

  await waitFor(() => expect(screen.getByLabelText('Destination')).toHaveDisplayValue(NEW_URL));
});

test('a link that cannot be loaded shows the reason', async () => {
  await renderApp({ route: ROUTE, api: { 'GET /links/:id': refuse(404, 'link_not_found') } });

  expect(await screen.findByText('This link no longer exists.')).toBeOnTheScreen();
});

test('Go back closes the screen of a deleted link', async () => {
  const { user } = await renderApp({
    route: ROUTE,
    api: { 'GET /links/:id': refuse(404, 'link_not_found') },
  });

  await user.press(await screen.findByRole('button', { name: 'Go back' }));

  expect(getCurrentRoute().name).toBe('Shorten');
});

test('Retry loads the form after a server failure', async () => {
  const { api, user } = await renderApp({
    route: ROUTE,
    api: { 'GET /links/:id': refuse(503, 'service_unavailable') },
  });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.stub('GET /links/:id', buildLink());

  await user.press(retryButton);

  expect(await screen.findByLabelText('Destination')).toBeOnTheScreen();
});
