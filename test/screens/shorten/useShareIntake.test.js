import { act, screen } from '@testing-library/react-native';

import { getCurrentRoute, navigateTo } from '../../support/renderApp';
import { copyInOtherApp, getUrlField, renderShorten, SHORT_URL, switchApps } from './renderShorten';

const SHARED_URL = 'https://example.com/a';
const COPIED_URL = 'https://example.com/copied';

test('a share at a cold start fills the field and creates nothing', async () => {
  const { getCreatedFields } = await renderShorten({
    fakeOptions: { sharedText: `Look at this: ${SHARED_URL}.` },
  });

  expect(getUrlField()).toHaveDisplayValue(SHARED_URL);
  expect(getCreatedFields()).toEqual([]);
});

test.each(['MyLinks', 'Language'])('a share opens Shorten from %s', async (route) => {
  const { services } = await renderShorten();
  await navigateTo(route);

  await act(async () => services.shareIntake.receiveText(SHARED_URL));

  expect(getCurrentRoute().name).toBe('Shorten');
  expect(getUrlField()).toHaveDisplayValue(SHARED_URL);
});

test('shared text without a URL shows a notice', async () => {
  await renderShorten({ fakeOptions: { sharedText: 'See you at 5' } });

  expect(screen.getByText(/no web address/)).toBeOnTheScreen();
});

test.each([SHARED_URL, 'See you at 5'])('sharing %j prevents a clipboard read', async (text) => {
  const { services } = await renderShorten();

  await switchApps(services, () => {
    services.clipboard.writeText(COPIED_URL);
    services.shareIntake.receiveText(text);
  });

  expect(services.clipboard.readCount).toBe(0);
});

test('the clipboard is read again at the next foreground after a share', async () => {
  const { services } = await renderShorten({ fakeOptions: { sharedText: 'See you at 5' } });

  await copyInOtherApp(services, COPIED_URL);

  expect(services.clipboard.text).toBe(SHORT_URL);
});
