import { test } from './support/fixtures';

const FULL_HEIGHT = 2100;
const LARGE_COUNT_FACTOR = 1237;
const COUNT_FIELDS = ['clickCount', 'rangeClicks', 'totalClicks'];

async function openLinkDetail(app, member, link) {
  await app.open({ member, route: ['LinkDetail', { linkId: link.id }] });
  await app.getByRole('slider').waitFor();
}

async function findDemoLink(demoMember) {
  const response = await demoMember.api.get('/api/links?search=menus/autumn');
  return (await response.json()).items[0];
}

/** Replaces the server's JSON replies to `urlPattern` with `transform(reply)`. */
function rewriteReplies(page, urlPattern, transform) {
  return page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: transform(await response.json()) });
  });
}

function multiplyCounts(statistics) {
  return JSON.parse(JSON.stringify(statistics), (key, value) =>
    COUNT_FIELDS.includes(key) ? value * LARGE_COUNT_FACTOR : value,
  );
}

function showWholeScreen(page) {
  return page.setViewportSize({ ...page.viewportSize(), height: FULL_HEIGHT });
}

test('link detail', async ({ app, page, demoMember, t, capture }) => {
  await openLinkDetail(app, demoMember, await findDemoLink(demoMember));
  await capture('link-detail');

  await app.getByRole('slider').hover();
  await page.mouse.down();
  await capture('link-detail-tooltip');
  await page.mouse.up();

  await app.getByRole('tab', { name: t('statistics.ranges.all') }).click();
  await app.getByRole('tab', { name: t('statistics.levels.country') }).click();
  await showWholeScreen(page);
  await capture('link-detail-all-time');
});

test('link sheets', async ({ app, demoMember, t, capture }) => {
  await openLinkDetail(app, demoMember, await findDemoLink(demoMember));

  await app.getByRole('button', { name: t('statistics.menu.title') }).click();
  await app.getByText(t('statistics.menu.export')).waitFor();
  await capture('link-detail-menu');

  await app.getByRole('button', { name: t('statistics.delete.action') }).click();
  await app.getByText(t('statistics.delete.title')).waitFor();
  await capture('link-detail-delete');
});

test('broken link with a million clicks', async ({ app, page, demoMember, capture }) => {
  const link = await findDemoLink(demoMember);
  const shortUrl = 'https://go.cafeandino.example/autumn-menu-with-thirty-chars1';
  await rewriteReplies(page, /\/stats\?/, multiplyCounts);
  await rewriteReplies(page, /\/links\/\d+$/, (reply) => ({ ...reply, shortUrl, isBroken: true }));

  await openLinkDetail(app, demoMember, link);

  await capture('link-detail-broken');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('paused link without clicks', async ({ app, member, t, capture }) => {
  const link = await member.createLink({ longUrl: 'https://cafeandino.example/winter-menu' });
  await member.api.patch(`/api/links/${link.id}`, { data: { isPaused: true } });
  await openLinkDetail(app, member, link);

  await app.getByRole('tab', { name: t('statistics.ranges.all') }).click();
  await capture('link-detail-paused');

  await app.setOffline(true);
  await app.getByRole('tab', { name: t('statistics.ranges.7d') }).click();
  await app.getByText(t('common.offlineTitle')).waitFor();
  await capture('link-detail-offline');
});

test('loading and missing link', async ({ app, page, member, t, capture }) => {
  const heldRoutes = [];
  await page.route(/\/api\/links\/\d+/, (route) => heldRoutes.push(route));
  await app.open({ member, route: ['LinkDetail', { linkId: 999_999 }] });
  await app.getByRole('progressbar').first().waitFor();
  await capture('link-detail-loading');

  await Promise.all(heldRoutes.map((route) => route.continue()));
  await page.unrouteAll();
  await app.getByText(t('statistics.missing.title')).waitFor();
  await capture('link-detail-missing');
});

test('overview', async ({ app, page, demoMember, t, capture }) => {
  await app.open({ member: demoMember, route: ['Overview'] });
  await app.getByText(t('statistics.topLinks')).waitFor();
  await capture('overview');

  await app.getByRole('tab', { name: t('statistics.ranges.all') }).click();
  await showWholeScreen(page);
  await capture('overview-all-time');
});

test('overview without clicks', async ({ app, member, t, capture }) => {
  await app.open({ member, route: ['Overview'] });
  await app.getByText(t('statistics.noClicks.title')).waitFor();
  await capture('overview-empty');
});
