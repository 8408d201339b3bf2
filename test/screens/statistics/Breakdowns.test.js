import { screen } from '@testing-library/react-native';

import { renderLinkDetail } from './renderLinkDetail';

const findRow = (name) => screen.findByRole('listitem', { name });

test.each([
  ['City', 'Quito, Ecuador, 3 clicks, 100%'],
  ['Region', 'Pichincha, Ecuador, 3 clicks, 100%'],
  ['Country', 'Ecuador, 3 clicks, 100%'],
])('the %s tab lists its locations', async (tabName, expected) => {
  const { user } = await renderLinkDetail();

  await user.press(await screen.findByRole('tab', { name: tabName }));

  expect(await findRow(expected)).toBeOnTheScreen();
});

test.each(['QR scans', 'Direct', 'Android'])('traffic lists %s', async (label) => {
  await renderLinkDetail();

  expect(await findRow(`${label}, 3 clicks, 100%`)).toBeOnTheScreen();
});

test('countries are named in the language of the app', async () => {
  const cities = [{ country: 'ES', region: 'Madrid', city: 'Madrid', clickCount: 3 }];

  await renderLinkDetail({ statistics: { cities }, fakeOptions: { deviceLocales: ['de-DE'] } });

  expect(await screen.findByText('Spanien')).toBeOnTheScreen();
});

test('cities of one name and country include their region', async () => {
  const cities = [
    { country: 'US', region: 'Oregon', city: 'Portland', clickCount: 2 },
    { country: 'US', region: 'Maine', city: 'Portland', clickCount: 1 },
  ];

  await renderLinkDetail({ statistics: { cities } });

  expect(await findRow('Portland, Maine, United States, 1 click, 33%')).toBeOnTheScreen();
});

test('clicks without a location are Unknown', async () => {
  const cities = [{ country: null, region: null, city: null, clickCount: 3 }];

  await renderLinkDetail({ statistics: { cities } });

  expect(await findRow('Unknown, 3 clicks, 100%')).toBeOnTheScreen();
});

test('Show all lists the remainder of a long breakdown as Other', async () => {
  const referrers = Array.from({ length: 50 }, (_, index) => ({
    referrerHost: `site${index}.example`,
    clickCount: 10,
  }));
  const { user } = await renderLinkDetail({ statistics: { clickCount: 502, referrers } });

  await user.press(await screen.findByRole('button', { name: 'Show all' }));

  expect(await findRow('Other, 2 clicks, <1%')).toBeOnTheScreen();
});

test('the attribution opens DB-IP', async () => {
  const { user, services } = await renderLinkDetail();

  await user.press(await screen.findByRole('link', { name: 'IP Geolocation by DB-IP' }));

  expect(services.browser.openedUrls).toEqual(['https://db-ip.com']);
});

test.each([
  [0, 'No clicks yet'],
  [9, 'No clicks in this period'],
])('an empty range of a link with %d clicks says "%s"', async (totalClicks, expected) => {
  await renderLinkDetail({ statistics: { clickCount: 0, totalClicks } });

  expect(await screen.findByRole('heading', { name: expected })).toBeOnTheScreen();
});
