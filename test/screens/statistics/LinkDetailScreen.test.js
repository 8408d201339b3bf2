import { screen } from '@testing-library/react-native';

import { NO_REPLY, refuse } from '../../support/apiStub';
import { buildStatistics } from './factories';
import { LINK, renderLinkDetail } from './renderLinkDetail';

const STATISTICS_ROUTE = 'GET /links/:id/stats';

const findRangeClicks = (name) => screen.findByRole('group', { name });

test('shows the clicks of the range beside the total', async () => {
  await renderLinkDetail({ statistics: { clickCount: 1014, totalClicks: 1284 } });

  expect(await findRangeClicks('1,014 clicks')).toBeOnTheScreen();
  expect(screen.getByText('1,284 in total')).toBeOnTheScreen();
});

test('shows both URLs in full', async () => {
  await renderLinkDetail();

  expect(await screen.findByText(LINK.shortUrl)).toBeOnTheScreen();
  expect(screen.getByText(LINK.longUrl)).toBeOnTheScreen();
});

test('requests the chosen range in the time zone of the device', async () => {
  const { user, api } = await renderLinkDetail({ fakeOptions: { timeZone: 'Asia/Kolkata' } });

  await user.press(await screen.findByRole('tab', { name: '7 days' }));

  const { query } = api.getRequests(STATISTICS_ROUTE).at(-1);
  expect(query).toEqual({ range: '7d', timeZone: 'Asia/Kolkata' });
});

test('falls back to UTC if the server lacks the time zone', async () => {
  const reply = ({ query }) =>
    query.timeZone === 'UTC' ? buildStatistics() : refuse(422, 'time_zone_unknown');

  await renderLinkDetail({
    fakeOptions: { timeZone: 'GMT+05:30' },
    api: { [STATISTICS_ROUTE]: reply },
  });

  expect(await findRangeClicks('3 clicks')).toBeOnTheScreen();
});

test('the link is usable while its statistics load', async () => {
  await renderLinkDetail({ api: { [STATISTICS_ROUTE]: NO_REPLY } });

  expect(await screen.findByRole('button', { name: 'Copy' })).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('Retry loads statistics that failed', async () => {
  const { user, api } = await renderLinkDetail({
    api: { [STATISTICS_ROUTE]: refuse(503, 'service_unavailable') },
  });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.stub(STATISTICS_ROUTE, buildStatistics());

  await user.press(retryButton);

  expect(await findRangeClicks('3 clicks')).toBeOnTheScreen();
});

test.each([
  [{ unavailableReason: 'paused' }, /paused\. Visitors see a page/],
  [{ unavailableReason: 'paused', fallbackUrl: 'https://cafe.example/' }, /go to cafe\.example/],
  [{ unavailableReason: 'expired', expiresAt: Date.UTC(2020, 5, 15) }, /expired on Jun 1\d, 2020/],
  [{ unavailableReason: 'moderated' }, /Our team disabled/],
  [{ unavailableReason: 'host_blocked' }, /a site that Atajo blocks/],
  [{ unavailableReason: 'domain_suspended' }, /domain is suspended/],
  [{ isBroken: true }, /couldn’t find the destination/],
])('explains a link with %j', async (link, expected) => {
  await renderLinkDetail({ link });

  expect(await screen.findByRole('alert')).toHaveTextContent(expected);
});

describe('while polling', () => {
  test('a new click appears', async () => {
    const { api } = await renderLinkDetail();
    await findRangeClicks('3 clicks');

    api.stub('GET /links/:id', { ...LINK, clicks: 4 });
    api.stub(STATISTICS_ROUTE, buildStatistics({ clickCount: 4 }));

    expect(await findRangeClicks('4 clicks')).toBeOnTheScreen();
  });

  test('an unchanged count reloads no statistics', async () => {
    const { api } = await renderLinkDetail();
    await findRangeClicks('3 clicks');

    api.stub('GET /links/:id', { ...LINK, title: 'Winter menu' });

    await screen.findByText('Winter menu');
    expect(api.getRequests(STATISTICS_ROUTE)).toHaveLength(1);
  });

  test('loaded statistics remain visible offline', async () => {
    const { api } = await renderLinkDetail();
    await findRangeClicks('3 clicks');

    api.setOffline(true);

    expect(await screen.findByText('Offline — showing saved links')).toBeOnTheScreen();
    expect(await findRangeClicks('3 clicks')).toBeOnTheScreen();
  });

  test('a link deleted on another device is reported as missing', async () => {
    const { api } = await renderLinkDetail();
    await findRangeClicks('3 clicks');

    api.stub('GET /links/:id', refuse(404, 'link_not_found'));

    expect(await screen.findByText('This link no longer exists.')).toBeOnTheScreen();
  });
});
