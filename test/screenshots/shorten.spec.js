import { buildPage } from '../support/factories';
import { expect, test } from './support/fixtures';
import { holdRequests, refuseRequests, stubReplies } from './support/replies';

const LONG_URL = 'https://tickets.example/events/pour-over-workshop?date=saturday&seats=2';
const LIST_PATTERN = /\/api\/links\?/;
const CREATION_PATTERN = /\/api\/links$/;
const VERIFIED_DOMAINS = [
  { id: 1, hostname: 'cafe.example', isRouted: true },
  { id: 2, hostname: 'enlaces.cafeteria-andina-del-centro.example', isRouted: false },
].map((domain) => ({ ...domain, displayHostname: domain.hostname, status: 'verified' }));

function getField(app, name) {
  return app.getByRole('textbox', { name, exact: true });
}

function getShortenButton({ app, t }) {
  return app.getByRole('button', { name: t('links.shorten'), exact: true });
}

async function submitLink({ app, t }, { url = LONG_URL, slug = '' } = {}) {
  await getField(app, t('links.longUrl')).fill(url);
  await getField(app, t('links.slug')).fill(slug);
  await getShortenButton({ app, t }).click();
}

async function openDomainSheet({ app, t }, hostname) {
  await app.getByRole('button', { name: t('links.domain.current', { hostname }) }).click();
  await expect(app.getByText(t('links.domain.title'))).toBeVisible();
}

test('Shorten with recent links and field errors', async ({ app, demoMember, t, capture }) => {
  await app.open({ member: demoMember });
  await expect(app.getByRole('link').first()).toBeVisible();
  await capture('shorten');

  await submitLink({ app, t }, { slug: 'menu' });
  await expect(app.getByText(t('errors.slug_taken'))).toBeVisible();
  await capture('shorten-name-taken');

  await submitLink({ app, t }, { url: 'ftp://x.y', slug: 'a b' });
  await expect(app.getByText(t('errors.url_unsupported_scheme'))).toBeVisible();
  await capture('shorten-invalid');
});

test('Shorten while loading and submitting', async ({ app, page, member, t, capture }) => {
  await holdRequests(page, LIST_PATTERN);
  await holdRequests(page, CREATION_PATTERN);
  await app.open({ member });
  await submitLink({ app, t });
  await expect(getShortenButton({ app, t })).toBeDisabled();
  await capture('shorten-submitting');
});

test('Shorten after refused requests', async ({ app, page, demoMember, t, capture }) => {
  const json = { code: 'daily_limit_reached', details: { resetAt: Date.UTC(2099, 0, 12) } };
  await refuseRequests(page, LIST_PATTERN);
  await stubReplies(page, CREATION_PATTERN, json, 429);
  await app.open({ member: demoMember });
  await expect(app.getByText(t('links.recentFailed'))).toBeVisible();
  await submitLink({ app, t });
  await expect(app.getByRole('alert')).toHaveCount(2);
  await capture('shorten-daily-limit');
});

test('Shorten with more options', async ({ app, demoMember, t, capture }) => {
  await app.open({ member: demoMember });
  await getField(app, t('links.longUrl')).fill(LONG_URL);
  await app.getByText(t('links.moreOptions')).click();
  await app.getByRole('checkbox', { name: 'print' }).click();
  await app.getByRole('switch', { name: t('links.expiry.label') }).click();
  await capture('shorten-options', { fullPage: true });
});

test('Shorten offline', async ({ app, demoMember, t, capture }) => {
  await app.open({ member: demoMember });
  await expect(app.getByRole('link').first()).toBeVisible();
  await app.setOffline(true);
  await expect(app.getByText(t('errors.offline'))).toBeVisible();
  await capture('shorten-offline');
});

test('Shorten with custom domains', async ({ app, page, demoMember, t, capture }) => {
  await stubReplies(page, '**/api/domains*', buildPage(VERIFIED_DOMAINS));
  await app.open({ member: demoMember });
  await openDomainSheet({ app, t }, demoMember.user.defaultDomain);
  await capture('shorten-domains');

  await app.getByRole('radio', { name: VERIFIED_DOMAINS[1].hostname }).click();
  await expect(app.getByRole('dialog')).toBeHidden();
  await capture('shorten-domain-not-routed');
});

test('Shorten for a new member', async ({ app, member, t, capture }) => {
  await app.open({ member, fakeOptions: { sharedText: 'See you at 5' } });
  await expect(app.getByText(t('links.tips.title'))).toBeVisible();
  await capture('shorten-share-without-url');

  await submitLink({ app, t }, { slug: `pour-over-workshop-on-${member.user.id.slice(0, 8)}` });
  await expect(app.getByText(t('common.copied'), { exact: true })).toBeVisible();
  await expect(app.getByRole('button', { name: t('common.qr'), exact: true })).toBeInViewport({
    ratio: 1,
  });
  await capture('shorten-result');
});

test('Shorten from the clipboard', async ({ app, member, t, capture }) => {
  await app.open({ member, fakeOptions: { clipboardText: LONG_URL } });
  await expect(app.getByText(t('links.clipboard.shortened'))).toBeVisible();
  await capture('shorten-clipboard');
});

test('Shorten with a private URL on the clipboard', async ({ app, demoMember, t, capture }) => {
  const clipboardText = 'https://example.com/reset?token=8f';
  await app.open({ member: demoMember, fakeOptions: { clipboardText } });
  await expect(app.getByText(t('links.clipboard.looksPrivate'))).toBeVisible();
  await capture('shorten-private-clipboard');
});
