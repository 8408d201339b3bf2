import { buildLink, buildPage } from '../support/factories';
import { expect, test } from './support/fixtures';
import { holdRequests, refuseRequests, stubReplies } from './support/replies';

const LIST_PATTERN = /\/api\/links\?/;

const EDGE_CASE_LINKS = [
  { title: 'A very long title that cannot possibly fit on one line', clicks: 1_234_567 },
  { domain: 'links.cafeandino.example', slug: 'thirty-character-custom-name-1', isPublic: true },
  { title: 'منوی پاییز کافه', unavailableReason: 'paused' },
  { title: null, unavailableReason: 'expired', clicks: 1 },
  { unavailableReason: 'moderated', isPublic: true },
  { isBroken: true, isPublic: true, clicks: 58 },
].map((fields, index) => buildLink({ id: index + 1, ...fields }));

async function openWithLinks(app, member) {
  await app.open({ member, route: 'MyLinks' });
  await expect(app.getByRole('searchbox')).toBeVisible();
  await expect(app.getByRole('link').first()).toBeVisible();
}

test('My links', async ({ app, demoMember, t, capture }) => {
  await openWithLinks(app, demoMember);
  await capture('my-links');

  await app.getByRole('button', { name: t('myLinks.sortAndFilter') }).click();
  await app.getByRole('tab', { name: t('myLinks.sort.clicks') }).click();
  await app.getByRole('checkbox').first().click();
  await capture('my-links-filter-sheet');

  await app.getByRole('button', { name: t('common.done') }).click();
  await expect(app.getByRole('dialog')).toBeHidden();
  await capture('my-links-filtered');

  await app.getByRole('searchbox').fill('sourdough');
  await expect(app.getByText(t('myLinks.noResults.title'))).toBeVisible();
  await capture('my-links-no-results');
});

test('My links offline', async ({ app, demoMember, t, capture }) => {
  await openWithLinks(app, demoMember);
  await app.setOffline(true);
  await app
    .getByRole('button', { name: t('common.copyUrl', { url: 'atajo.example/loja' }) })
    .click();
  await expect(app.getByText(t('common.copied'), { exact: true })).toBeVisible();
  await capture('my-links-offline');
});

test('My links without links', async ({ app, member, t, capture }) => {
  await app.open({ member, route: 'MyLinks' });
  await expect(app.getByText(t('myLinks.empty.title'))).toBeVisible();
  await capture('my-links-empty');
});

test('My links with long values and no tags', async ({ app, page, member, t, capture }) => {
  await stubReplies(page, LIST_PATTERN, buildPage(EDGE_CASE_LINKS));
  await openWithLinks(app, member);
  await capture('my-links-statuses');

  await app.getByRole('button', { name: t('myLinks.sortAndFilter') }).click();
  await expect(app.getByText(t('myLinks.noTags'))).toBeVisible();
  await capture('my-links-filter-sheet-no-tags');
});

test('My links while loading', async ({ app, page, demoMember, capture }) => {
  await holdRequests(page, LIST_PATTERN);
  await app.open({ member: demoMember, route: 'MyLinks' });
  await expect(app.getByRole('searchbox')).toBeVisible();
  await capture('my-links-loading');
});

test('My links after a failed refresh', async ({ app, page, demoMember, t, capture }) => {
  await openWithLinks(app, demoMember);
  await refuseRequests(page, LIST_PATTERN);
  await app.navigate('Settings');
  await app.navigate('MyLinks');
  await expect(app.getByText(t('myLinks.refreshFailed'))).toBeVisible();
  await capture('my-links-refresh-failed');
});

test('My links offline without saved links', async ({ app, page, demoMember, t, capture }) => {
  await page.route('**/api/**', (route) => route.abort());
  await app.open({ member: demoMember, route: 'MyLinks' });
  await expect(app.getByText(t('common.offlineTitle'))).toBeVisible();
  await capture('my-links-offline-empty');
});

test('My links after a failure', async ({ app, page, demoMember, t, capture }) => {
  await refuseRequests(page, LIST_PATTERN);
  await app.open({ member: demoMember, route: 'MyLinks' });
  await expect(app.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capture('my-links-error');
});
