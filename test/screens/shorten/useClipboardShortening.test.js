import { act, screen, waitFor } from '@testing-library/react-native';

import { OFFLINE, refuse } from '../../support/apiStub';
import { navigateTo } from '../../support/renderApp';
import {
  copyInOtherApp,
  fillField,
  getUrlField,
  NEW_URL_LOOKUP,
  renderShorten,
  SHORT_URL,
  switchApps,
} from './renderShorten';

const COPIED_URL = 'https://example.com/a';
const PRIVATE_URL = 'https://example.com/reset?token=8f3a';

async function renderAndUndo(api) {
  const app = await renderShorten({ api, fakeOptions: { clipboardText: COPIED_URL } });
  await app.user.press(await screen.findByRole('button', { name: 'Undo' }));
  return app;
}

test('a copied URL becomes a private link at launch', async () => {
  const { getCreatedFields } = await renderShorten({ fakeOptions: { clipboardText: COPIED_URL } });

  expect(await screen.findByText('Shortened from clipboard')).toBeOnTheScreen();
  expect(getCreatedFields()).toMatchObject([{ longUrl: COPIED_URL, slug: null, isPublic: false }]);
});

test('a copied URL is shortened on return to the foreground', async () => {
  const { services } = await renderShorten();

  await copyInOtherApp(services, COPIED_URL);

  expect(services.clipboard.text).toBe(SHORT_URL);
});

test('the clipboard is not read on another tab', async () => {
  const { services } = await renderShorten();
  await navigateTo('MyLinks');

  await copyInOtherApp(services, COPIED_URL);

  expect(services.clipboard.readCount).toBe(0);
});

test('a copied URL is shortened when Shorten gains focus', async () => {
  const { services } = await renderShorten();
  await navigateTo('MyLinks');
  await copyInOtherApp(services, COPIED_URL);

  await navigateTo('Shorten');

  expect(services.clipboard.text).toBe(SHORT_URL);
});

test('Undo deletes the link', async () => {
  const { api } = await renderAndUndo();

  await waitFor(() => expect(api.getRequests('DELETE /links/1')).toHaveLength(1));
});

test('Undo restores the clipboard', async () => {
  const { services } = await renderAndUndo();

  await waitFor(() => expect(services.clipboard.text).toBe(COPIED_URL));
});

test('an undone URL is not shortened again', async () => {
  const { services, getCreatedFields } = await renderAndUndo();

  await switchApps(services);

  expect(getCreatedFields()).toHaveLength(1);
});

test('a failed Undo is reported', async () => {
  await renderAndUndo({ 'DELETE /links/:id': refuse(503, 'service_unavailable') });

  expect(await screen.findByText(/briefly unavailable/)).toBeOnTheScreen();
});

test.each(['notes.txt', 'shop@example.com', 'hunter2', `See ${COPIED_URL}`, PRIVATE_URL])(
  '%j is not sent to the server',
  async (text) => {
    const { api, services } = await renderShorten();

    await copyInOtherApp(services, text);

    expect(api.getRequests('POST /links.*')).toEqual([]);
  },
);

test.each([{ isShortUrl: true }, { hasBeenShortened: true }])(
  'a URL with the lookup result %j is skipped',
  async (fields) => {
    const { services, getCreatedFields } = await renderShorten({
      api: { 'POST /links/lookup': { ...NEW_URL_LOOKUP, ...fields } },
    });

    await copyInOtherApp(services, COPIED_URL);

    expect(getCreatedFields()).toEqual([]);
  },
);

test('a private URL fills the field and shows a notice', async () => {
  const { services } = await renderShorten();

  await copyInOtherApp(services, PRIVATE_URL);

  expect(getUrlField()).toHaveDisplayValue(PRIVATE_URL);
  expect(screen.getByText(/looks private/)).toBeOnTheScreen();
});

test('the notice of a private URL is removed when the field is cleared', async () => {
  const { user, services } = await renderShorten();
  await copyInOtherApp(services, PRIVATE_URL);

  await user.press(screen.getByRole('button', { name: 'Clear: Long link' }));

  expect(screen.queryByText(/looks private/)).toBeNull();
});

test('a short URL that matches the private URL heuristic is skipped', async () => {
  const { services } = await renderShorten();

  await copyInOtherApp(services, 'https://atajo.example/invite');

  expect(getUrlField()).toHaveDisplayValue('');
});

test.each([COPIED_URL, PRIVATE_URL])('%s is ignored while there is a draft', async (url) => {
  const { services } = await renderShorten();
  await fillField('Long link', 'example.org/dra');

  await copyInOtherApp(services, url);

  expect(getUrlField()).toHaveDisplayValue('example.org/dra');
  expect(services.clipboard.text).toBe(url);
});

test('typing during the lookup cancels the shortening', async () => {
  let sendReply;
  const { services, getCreatedFields } = await renderShorten({
    api: { 'POST /links/lookup': new Promise((resolve) => (sendReply = resolve)) },
  });
  await copyInOtherApp(services, COPIED_URL);
  await fillField('Custom name', 'pro');

  await act(async () => sendReply(NEW_URL_LOOKUP));

  expect(getCreatedFields()).toEqual([]);
});

test('the clipboard is not read with the setting off', async () => {
  const { services } = await renderShorten({ settings: { clipboardAuto: false } });

  await copyInOtherApp(services, COPIED_URL);

  expect(services.clipboard.readCount).toBe(0);
});

test('a clipboard without a URL is not read, which would prompt on iOS', async () => {
  const { services } = await renderShorten();

  await copyInOtherApp(services, 'shopping list');

  expect(services.clipboard.readCount).toBe(0);
});

test('a blocked clipboard shows no message', async () => {
  const { services } = await renderShorten();
  services.clipboard.isBlocked = true;

  await copyInOtherApp(services, COPIED_URL);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a URL copied offline is shortened when the connection returns', async () => {
  const { api, services } = await renderShorten({ api: { 'POST /links/lookup': OFFLINE } });
  await copyInOtherApp(services, COPIED_URL);
  api.stub('POST /links/lookup', NEW_URL_LOOKUP);

  await act(async () => [false, true].forEach(services.network.setOnline));

  expect(await screen.findByText('Shortened from clipboard')).toBeOnTheScreen();
});

test('reaching the daily limit shows a notice', async () => {
  const { services } = await renderShorten({
    api: { 'POST /links': refuse(429, 'daily_limit_reached', { resetAt: Date.UTC(2031, 5) }) },
  });

  await copyInOtherApp(services, COPIED_URL);

  expect(screen.getByText(/daily link limit/)).toBeOnTheScreen();
});
