import { screen } from '@testing-library/react-native';

import { buildUser } from '../../support/factories';
import { renderApp } from '../../support/renderApp';

const REQUIRED_OPTIONS = { isAdPrivacyOptionsRequired: true };

test('Privacy Policy opens the page of the server', async () => {
  const { services, user } = await renderApp({ route: 'Privacy' });

  await user.press(screen.getByRole('link', { name: 'Privacy Policy' }));

  expect(services.browser.openedUrls).toEqual([`${services.config.apiBaseUrl}/app/privacy`]);
});

test('the ad choices open where they are required', async () => {
  const { services, user } = await renderApp({ route: 'Privacy', fakeOptions: REQUIRED_OPTIONS });

  await user.press(await screen.findByRole('button', { name: 'Ad privacy choices' }));

  expect(services.ads.privacyOptionsShowCount).toBe(1);
});

test.each([
  ['where they are not required', {}],
  ['for an ad-free member', { member: buildUser({ adFree: true }), fakeOptions: REQUIRED_OPTIONS }],
])('the ad choices are absent %s', async (_description, options) => {
  const { user } = await renderApp({ route: 'Privacy', ...options });

  // The press gives the query of the ads library time to settle.
  await user.press(screen.getByRole('link', { name: 'Terms' }));

  expect(screen.queryByText('Ad privacy choices')).not.toBeOnTheScreen();
});
