import { screen } from '@testing-library/react-native';

import { OFFLINE } from '../../support/apiStub';
import { getCurrentRoute, renderApp } from '../../support/renderApp';
import { buildOverview, buildStatistics } from './factories';
import { LINK } from './renderLinkDetail';

function renderOverview(reply) {
  return renderApp({
    route: 'Overview',
    api: {
      'GET /overview': reply,
      'GET /links/:id': LINK,
      'GET /links/:id/stats': buildStatistics(),
    },
  });
}

test.each([
  [12, 10, 'Up 20%'],
  [5, 10, 'Down 50%'],
  [10, 10, 'No change'],
  [4, 0, 'Up 4 clicks'],
])(
  '%d clicks after %d are summarized as "%s"',
  async (clickCount, previousRangeClicks, expected) => {
    await renderOverview(buildOverview({ clickCount, previousRangeClicks }));

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);

test('all-time has no comparison', async () => {
  const { user } = await renderOverview(({ query }) =>
    buildOverview(query.range === 'all' ? { clickCount: 99 } : { previousRangeClicks: 1 }),
  );

  await user.press(await screen.findByRole('tab', { name: 'All time' }));

  await screen.findByRole('group', { name: '99 clicks' });
  expect(screen.queryByText(/vs\. the previous/)).not.toBeOnTheScreen();
});

test('a top link opens its Link detail', async () => {
  const { user } = await renderOverview(
    buildOverview({ topLinks: [{ link: LINK, clickCount: 2 }] }),
  );

  await user.press(await screen.findByRole('button', { name: /Autumn menu.*2 clicks/ }));

  expect(getCurrentRoute()).toMatchObject({ name: 'LinkDetail', params: { linkId: LINK.id } });
});

test('shows the breakdowns', async () => {
  await renderOverview(buildOverview());

  expect(await screen.findByRole('listitem', { name: /^Quito/ })).toBeOnTheScreen();
});

test('an account without clicks shows the empty state', async () => {
  await renderOverview(buildOverview({ clickCount: 0, previousRangeClicks: 0 }));

  expect(await screen.findByText(/Share a link or print its QR code/)).toBeOnTheScreen();
});

test('offers Retry while offline', async () => {
  await renderOverview(OFFLINE);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
