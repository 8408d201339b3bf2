import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { NO_REPLY, refuse } from '../../support/apiStub';
import { getCurrentRoute, navigateTo } from '../../support/renderApp';
import { fillField, NEW_URL_LOOKUP, renderShorten, submitUrl, switchApps } from './renderShorten';

const RESULT_LABEL = 'atajo.example/k7Qm2x, example.org/page';

async function renderResult() {
  const app = await renderShorten();
  await submitUrl(app.user);
  await screen.findByText('Copied');
  return app;
}

function layOutResult(y) {
  fireEvent(screen.getByText('Copied'), 'layout', { nativeEvent: { layout: { y } } });
}

test('the result is scrolled into view at its first layout only', async () => {
  await renderResult();
  const { scrollTo } = ScrollView.prototype;
  scrollTo.mockClear();

  [400, 900].forEach(layOutResult);

  expect(scrollTo.mock.calls).toMatchObject([[{ y: 400 }]]);
});

test('pressing the result opens Link detail', async () => {
  const { api, user } = await renderResult();
  api.stub('GET /links/:id/stats', NO_REPLY);

  await user.press(screen.getByRole('button', { name: RESULT_LABEL }));

  expect(getCurrentRoute()).toMatchObject({ name: 'LinkDetail', params: { linkId: 1 } });
});

test('the result is removed when another URL is entered', async () => {
  await renderResult();

  await fillField('Long link', 'example.org/other');

  expect(screen.queryByText('Copied')).toBeNull();
});

test('the result is removed after its link is deleted on another screen', async () => {
  const { api } = await renderResult();
  await navigateTo('MyLinks');
  api.stub('GET /links/:id', refuse(404, 'link_not_found'));

  await navigateTo('Shorten');

  await waitFor(() => expect(screen.queryByRole('button', { name: RESULT_LABEL })).toBeNull());
});

test('the result stops saying Copied after a visit to another screen', async () => {
  const { api } = await renderResult();
  api.stub('POST /links/lookup', { ...NEW_URL_LOOKUP, isShortUrl: true });
  await navigateTo('MyLinks');

  await navigateTo('Shorten');

  expect(await screen.findByText('Your link is ready')).toBeOnTheScreen();
});

test('the result is removed after its link is deleted on another device', async () => {
  const { api, services } = await renderResult();
  api.stub('GET /links/:id', refuse(404, 'link_not_found'));

  await switchApps(services);

  await waitFor(() => expect(screen.queryByText('Copied')).toBeNull());
});

test('the QR code of the result says that the destination can change', async () => {
  const { user } = await renderResult();

  await user.press(screen.getByRole('button', { name: 'QR' }));

  expect(await screen.findByText(/Change the destination/)).toBeOnTheScreen();
});
