import { act, fireEvent, screen } from '@testing-library/react-native';

import { NO_REPLY, OFFLINE, refuse } from '../../support/apiStub';
import { buildLink, buildLinks, buildPage } from '../../support/factories';
import { getCurrentRoute, navigateTo } from '../../support/renderApp';
import {
  fillField,
  getShortenButton,
  getUrlField,
  renderShorten,
  SHORT_URL,
  submitUrl,
} from './renderShorten';

function getIdempotencyKeys(api) {
  return new Set(api.getRequests('POST /links').map(({ headers }) => headers['Idempotency-Key']));
}

describe('a new link', () => {
  test('appears in the result card', async () => {
    const { user } = await renderShorten();

    await submitUrl(user);

    expect(await screen.findByLabelText('atajo.example/k7Qm2x')).toBeOnTheScreen();
    expect(screen.getByText('example.org/page')).toBeOnTheScreen();
  });

  test('is copied', async () => {
    const { user, services } = await renderShorten();

    await submitUrl(user);

    expect(await screen.findByText('Copied')).toBeOnTheScreen();
    expect(services.clipboard.text).toBe(SHORT_URL);
  });

  test('is not copied with auto-copy off', async () => {
    const { user, services } = await renderShorten({ settings: { autoCopy: false } });

    await submitUrl(user);

    expect(await screen.findByText('Your link is ready')).toBeOnTheScreen();
    expect(services.clipboard.text).toBe('');
  });

  test('is shown even if the clipboard refuses it', async () => {
    const { user, services } = await renderShorten();
    services.clipboard.writeText = () => Promise.reject(new Error('refused'));

    await submitUrl(user);

    expect(await screen.findByText('Your link is ready')).toBeOnTheScreen();
  });

  test('is the one card in My links', async () => {
    const { user } = await renderShorten();
    await submitUrl(user);

    await navigateTo('MyLinks');

    expect(await screen.findAllByRole('button', { name: /^example\.org, / })).toHaveLength(1);
  });

  test('has an ad below it', async () => {
    const { user } = await renderShorten();

    await submitUrl(user);

    expect(await screen.findByText('Advertisement')).toBeOnTheScreen();
  });

  test('resets the slug and the public toggle', async () => {
    const { user, getCreatedFields } = await renderShorten();
    await fillField('Custom name', 'promo2025');
    await user.press(screen.getByRole('switch', { name: 'Public post' }));
    await submitUrl(user);

    await submitUrl(user, 'example.org/other');

    expect(getCreatedFields()).toMatchObject([
      { slug: 'promo2025', isPublic: true },
      { slug: null, isPublic: false },
    ]);
  });
});

describe('a refused link', () => {
  test.each([
    ['Long link', 'ftp://x.y', /Enter a valid web address/],
    ['Long link', ' ', 'Enter a web address.'],
    ['Custom name', 'a b', /Use 3 to 30 letters/],
  ])('with %s %j is never sent', async (label, text, expectedMessage) => {
    const { user, getCreatedFields } = await renderShorten();
    await fillField('Long link', 'example.org');
    await fillField(label, text);

    await user.press(getShortenButton());

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(getCreatedFields()).toEqual([]);
  });

  test.each([
    ['That name is taken', refuse(409, 'slug_taken', { field: 'slug' })],
    ['Already a short link', refuse(422, 'already_short_link', { field: 'longUrl' })],
    [/daily link limit.*2031/, refuse(429, 'daily_limit_reached', { resetAt: Date.UTC(2031, 5) })],
  ])('shows %s and keeps the text', async (expectedMessage, reply) => {
    const { user } = await renderShorten({ api: { 'POST /links': reply } });

    await submitUrl(user);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(getUrlField()).toHaveDisplayValue('example.org/page');
  });
});

describe('the idempotency key', () => {
  test('is the same for both taps of a double tap', async () => {
    const { api } = await renderShorten({ api: { 'POST /links': NO_REPLY } });
    await fillField('Long link', 'example.org/page');
    const button = getShortenButton();

    await act(async () => [button, button].forEach((element) => fireEvent.press(element)));

    expect(getIdempotencyKeys(api).size).toBe(1);
  });

  test('is the same for a retry after a timeout', async () => {
    const { user, api, services } = await renderShorten({ api: { 'POST /links': OFFLINE } });
    await submitUrl(user);
    await act(async () => [false, true].forEach(services.network.setOnline));

    await user.press(getShortenButton());

    expect(api.getRequests('POST /links')).toHaveLength(2);
    expect(getIdempotencyKeys(api).size).toBe(1);
  });

  test('is new when the same URL is shortened again', async () => {
    const { user, api } = await renderShorten();
    await submitUrl(user);

    await submitUrl(user);

    expect(getIdempotencyKeys(api).size).toBe(2);
  });
});

test('Shorten is disabled offline', async () => {
  const { api, services } = await renderShorten();
  api.setOffline(true);

  await act(async () => services.network.setOnline(false));

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(getShortenButton()).toBeDisabled();
});

test('Paste extracts the URL from the copied text', async () => {
  const { user } = await renderShorten({
    fakeOptions: { clipboardText: 'Menu: https://example.com/a.' },
  });

  await user.press(screen.getByRole('button', { name: 'Paste: Long link' }));

  expect(getUrlField()).toHaveDisplayValue('https://example.com/a');
});

test('Paste reports an empty clipboard', async () => {
  const { user } = await renderShorten();

  await user.press(screen.getByRole('button', { name: 'Paste: Long link' }));

  expect(await screen.findByText(/Nothing to paste/)).toBeOnTheScreen();
});

test('Recent shows the three newest links', async () => {
  await renderShorten({ api: { 'GET /links': buildPage(buildLinks(4)) } });

  expect(await screen.findAllByText(/^Link \d$/)).toHaveLength(3);
});

test('Recent loads again with Retry', async () => {
  const { user, api } = await renderShorten({ api: { 'GET /links': refuse(400, 'unexpected') } });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.stub('GET /links', buildPage([buildLink()]));

  await user.press(retryButton);

  expect(await screen.findByText('Autumn menu')).toBeOnTheScreen();
});

test('the scan tip of a member without links opens Scan', async () => {
  const { user } = await renderShorten();

  await user.press(await screen.findByText('Scan a QR code'));

  expect(getCurrentRoute().name).toBe('Scan');
});
