import { act, screen, waitFor } from '@testing-library/react-native';

import { refuse } from '../../support/apiStub';
import { getCurrentRoute } from '../../support/renderApp';
import { LINK, renderLinkDetail, renderLinkMenu } from './renderLinkDetail';

const findButton = (name) => screen.findByRole('button', { name });
const getChanges = (api) => api.getRequests('PATCH /links/:id').map((request) => request.body);

test.each([
  ['Copy', (services) => services.clipboard.text],
  ['Share', (services) => services.sharing.sharedUrls[0]],
  ['Open', (services) => services.browser.openedUrls[0]],
])('%s uses the short URL', async (name, getUsedUrl) => {
  const { user, services } = await renderLinkDetail();

  await user.press(await findButton(name));

  expect(getUsedUrl(services)).toBe(LINK.shortUrl);
});

test('QR opens the code of the short URL', async () => {
  const { user } = await renderLinkDetail();

  await user.press(await findButton('QR'));

  expect(getCurrentRoute()).toMatchObject({ name: 'Qr', params: { shortUrl: LINK.shortUrl } });
});

test('Edit link opens the edit screen', async () => {
  const { user } = await renderLinkMenu();

  await user.press(await findButton(/Edit link/));

  expect(getCurrentRoute()).toMatchObject({ name: 'EditLink', params: { linkId: LINK.id } });
});

test('pressing the destination opens the edit screen', async () => {
  const { user } = await renderLinkDetail();

  await user.press(await screen.findByHintText('Edit link'));

  expect(getCurrentRoute()).toMatchObject({ name: 'EditLink', params: { linkId: LINK.id } });
});

test('the public switch publishes the link', async () => {
  const { user, api } = await renderLinkMenu({ link: { isPublic: false } });

  await user.press(screen.getByRole('switch', { name: 'Public post' }));

  expect(getChanges(api)).toEqual([{ isPublic: true }]);
});

describe('after a failed change of the public switch', () => {
  async function pressFailingSwitch() {
    const { user } = await renderLinkMenu({
      link: { isPublic: false },
      api: { 'PATCH /links/:id': refuse(503, 'service_unavailable') },
    });
    await user.press(screen.getByRole('switch', { name: 'Public post' }));
  }

  test('the error is shown', async () => {
    await pressFailingSwitch();

    expect(await screen.findByText(/briefly unavailable/)).toBeOnTheScreen();
  });

  test('the switch reverts', async () => {
    await pressFailingSwitch();

    expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
  });
});

test('Pause link pauses the link', async () => {
  const { user, api } = await renderLinkMenu();

  await user.press(await findButton(/Pause link/));

  expect(getChanges(api)).toEqual([{ isPaused: true }]);
});

test('the notice of a paused link resumes it', async () => {
  const link = { isPaused: true, unavailableReason: 'paused' };
  const { user, api } = await renderLinkDetail({ link });

  await user.press(await findButton('Resume'));

  expect(getChanges(api)).toEqual([{ isPaused: false }]);
});

test('a link that an operator disabled cannot be resumed', async () => {
  await renderLinkMenu({ link: { isPaused: true, unavailableReason: 'moderated' } });

  expect(screen.queryByRole('button', { name: /Resume/ })).not.toBeOnTheScreen();
});

test('Export daily clicks shares a CSV file', async () => {
  const { user, services } = await renderLinkMenu({
    api: { 'GET /links/:id/stats/export': 'Date,Clicks\r\n' },
  });

  await user.press(await findButton(/Export daily clicks/));

  await waitFor(() =>
    expect(services.sharing.sharedFiles).toMatchObject([{ name: 'atajo-menu-clicks.csv' }]),
  );
});

test('changes are disabled while offline', async () => {
  const { services } = await renderLinkMenu();

  act(() => services.network.setOnline(false));

  await screen.findByText('Needs connection');
  expect(await findButton('Delete link')).toBeDisabled();
});

test('Delete link asks for confirmation', async () => {
  const { user, api } = await renderLinkMenu();

  await user.press(await findButton('Delete link'));

  expect(await screen.findByText(/atajo.example\/menu and its printed QR codes/)).toBeOnTheScreen();
  expect(api.getRequests('DELETE /links/:id')).toEqual([]);
});

describe('a confirmed deletion', () => {
  async function confirmDeletion(reply) {
    const app = await renderLinkMenu({ api: { 'DELETE /links/:id': reply } });
    await app.user.press(await findButton('Delete link'));
    await app.user.press(await findButton('Delete'));
    return app;
  }

  test('deletes the link', async () => {
    const { api } = await confirmDeletion(null);

    await screen.findByText('Link deleted');
    expect(api.getRequests('DELETE /links/1')).toHaveLength(1);
  });

  test('closes Link detail', async () => {
    await confirmDeletion(null);

    await waitFor(() => expect(getCurrentRoute().name).not.toBe('LinkDetail'));
  });

  test('shows its failure in the sheet', async () => {
    await confirmDeletion(refuse(503, 'service_unavailable'));

    expect(await screen.findByText(/briefly unavailable/)).toBeOnTheScreen();
  });
});
