import { buildLink, buildPage } from '../support/factories';
import { expect, test } from './support/fixtures';

const LIST_PATTERN = /\/api\/links\?/;
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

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
    .getByRole('button', { name: t('common.copyUrl', { url: '' }).trim() })
    .first()
    .click();
  await expect(app.getByText(t('common.copied'), { exact: true })).toBeVisible();
  await capture('my-links-offline');
});

test('My links without links', async ({ app, member, t, capture }) => {
  await app.open({ member, route: 'MyLinks' });
  await expect(app.getByText(t('myLinks.empty.title'))).toBeVisible();
  await capture('my-links-empty');
});

test('My links with long values and every status', async ({ app, page, demoMember, capture }) => {
  const reply = { json: buildPage(EDGE_CASE_LINKS), headers: CORS_HEADERS };
  await page.route(LIST_PATTERN, (route) => route.fulfill(reply));
  await openWithLinks(app, demoMember);
  await capture('my-links-statuses');
});

test('My links while loading', async ({ app, page, demoMember, capture }) => {
  await page.route(LIST_PATTERN, () => {});
  await app.open({ member: demoMember, route: 'MyLinks' });
  await expect(app.getByRole('searchbox')).toBeVisible();
  await capture('my-links-loading');
});

test('My links after a failure', async ({ app, page, demoMember, t, capture }) => {
  await page.route(LIST_PATTERN, (route) => route.fulfill({ status: 500, headers: CORS_HEADERS }));
  await app.open({ member: demoMember, route: 'MyLinks' });
  await expect(app.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capture('my-links-error');
});
