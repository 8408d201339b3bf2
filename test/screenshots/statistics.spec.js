import { test as baseTest } from './support/fixtures';
import { holdRequests, refuseRequests, rewriteReplies } from './support/replies';

const LINK_PATTERN = /\/api\/links\/\d+$/;
const STATISTICS_PATTERN = /\/stats\?/;
const OVERVIEW_PATTERN = /\/api\/overview\?/;
const LARGE_COUNT_FACTOR = 4237;
const COUNT_FIELDS = ['clickCount', 'rangeClicks', 'previousRangeClicks', 'totalClicks'];
const LONG_FIELDS = {
  shortUrl: 'https://go.cafeandino.example/autumn-menu-with-thirty-chars1',
  title: 'Pour-over workshop: tickets, dates and everything else you need to know before you come',
};

const test = baseTest.extend({
  demoLink: async ({ demoMember }, provide) => {
    const response = await demoMember.api.get('/api/links?search=menus/autumn');
    await provide((await response.json()).items[0]);
  },
});

async function openLinkDetail(app, member, link) {
  await app.open({ member, route: ['LinkDetail', { linkId: link.id }] });
  await app.getByRole('slider').waitFor();
}

/** Selects the tab `name` and waits until the statistics of that range have loaded. */
async function selectRange(app, page, name) {
  await app.getByRole('tab', { name }).click();
  await app.getByRole('tab', { name, selected: true }).waitFor();
  await page.locator('[aria-busy="true"]').waitFor({ state: 'detached' });
}

function multiplyCounts(statistics) {
  return JSON.parse(JSON.stringify(statistics), (key, value) =>
    COUNT_FIELDS.includes(key) && value ? value * LARGE_COUNT_FACTOR : value,
  );
}

test('Link detail', async ({ app, page, demoMember, demoLink, t, capture }) => {
  await openLinkDetail(app, demoMember, demoLink);
  await capture('link-detail');

  const plot = await app.getByRole('slider').boundingBox();
  await app.getByRole('slider').hover();
  await page.mouse.down();
  await page.mouse.move(plot.x + plot.width * 0.75, plot.y + plot.height / 2, { steps: 5 });
  await capture('link-detail-tooltip');
  await page.mouse.up();

  await selectRange(app, page, t('statistics.ranges.all'));
  await app.getByRole('tab', { name: t('statistics.levels.country') }).click();
  await capture('link-detail-all-time', { fullPage: true });
});

test('Link detail sheets', async ({ app, page, demoMember, demoLink, t, capture }) => {
  await openLinkDetail(app, demoMember, demoLink);

  await app.getByRole('button', { name: t('statistics.menu.title') }).click();
  await app.getByText(t('statistics.menu.export')).waitFor();
  await capture('link-detail-menu');

  await app.getByRole('button', { name: t('statistics.delete.action') }).click();
  await app.getByText(t('statistics.delete.title')).waitFor();
  await capture('link-detail-delete');

  await refuseRequests(page, LINK_PATTERN);
  await app.getByRole('button', { name: t('statistics.delete.confirm'), exact: true }).click();
  await app.getByText(t('errors.service_unavailable')).waitFor();
  await capture('link-detail-delete-error');
});

test('Link detail of a broken link with long values', async ({
  app,
  page,
  demoMember,
  demoLink,
  capture,
}) => {
  await rewriteReplies(page, STATISTICS_PATTERN, multiplyCounts);
  await rewriteReplies(page, LINK_PATTERN, (link) => ({ ...link, ...LONG_FIELDS, isBroken: true }));
  await openLinkDetail(app, demoMember, demoLink);
  await app.getByText(LONG_FIELDS.shortUrl).waitFor();
  await capture('link-detail-broken', { fullPage: true });
});

test('Link detail of a paused link, then offline', async ({ app, page, member, t, capture }) => {
  const link = await member.createLink({ longUrl: 'https://cafeandino.example/winter-menu' });
  await member.api.patch(`/api/links/${link.id}`, { data: { isPaused: true } });
  await openLinkDetail(app, member, link);
  await selectRange(app, page, t('statistics.ranges.all'));
  await capture('link-detail-paused');

  await app.setOffline(true);
  await app.getByRole('tab', { name: t('statistics.ranges.7d') }).click();
  await app.getByText(t('common.offlineTitle')).waitFor();
  await capture('link-detail-offline');

  await app.getByRole('button', { name: t('statistics.menu.title') }).click();
  await app.getByText(t('statistics.menu.export')).waitFor();
  await capture('link-detail-menu-offline');
});

test('Link detail without a link', async ({ app, page, member, t, capture }) => {
  await refuseRequests(page, /\/api\/links\/\d+/);
  const releaseRequests = await holdRequests(page, /\/api\/links\/\d+/);
  await app.open({ member, route: ['LinkDetail', { linkId: 999_999 }] });
  await app.getByRole('progressbar').first().waitFor();
  await capture('link-detail-loading');

  releaseRequests();
  await app.getByText(t('common.errorTitle')).waitFor();
  await capture('link-detail-error');

  await page.unrouteAll();
  await app.getByText(t('statistics.missing.title')).waitFor();
  await capture('link-detail-missing');
});

test('Overview', async ({ app, page, demoMember, t, capture }) => {
  await app.open({ member: demoMember, route: 'Overview' });
  await app.getByText(t('statistics.topLinks')).waitFor();
  await capture('overview');

  await rewriteReplies(page, OVERVIEW_PATTERN, (overview) => {
    Object.assign(overview.topLinks[0].link, LONG_FIELDS);
    return multiplyCounts(overview);
  });
  await selectRange(app, page, t('statistics.ranges.all'));
  await capture('overview-all-time', { fullPage: true });

  await app.setOffline(true);
  await app.getByText(t('statistics.offlineBanner')).waitFor();
  await capture('overview-offline');
});

test('Overview without clicks', async ({ app, page, member, t, capture }) => {
  const releaseRequests = await holdRequests(page, OVERVIEW_PATTERN);
  await app.open({ member, route: 'Overview' });
  await app.getByRole('progressbar').first().waitFor();
  await capture('overview-loading');

  releaseRequests();
  await app.getByText(t('statistics.noClicks.title')).waitFor();
  await capture('overview-empty');

  await refuseRequests(page, OVERVIEW_PATTERN);
  await app.getByRole('tab', { name: t('statistics.ranges.7d') }).click();
  await app.getByText(t('common.errorTitle')).waitFor();
  await capture('overview-error');
});
