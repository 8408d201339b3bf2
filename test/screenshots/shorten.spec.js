import { expect, test } from './support/fixtures';

const LONG_URL = 'https://tickets.example/events/pour-over-workshop?date=saturday&seats=2';

function getField(app, name) {
  return app.getByRole('textbox', { name, exact: true });
}

async function submitLink({ app, t }, slug) {
  await getField(app, t('links.longUrl')).fill(LONG_URL);
  await getField(app, t('links.slug')).fill(slug);
  await app.getByRole('button', { name: t('links.shorten'), exact: true }).click();
}

test('Shorten with recent links', async ({ app, demoMember, t, capture }) => {
  await app.open({ member: demoMember });
  await expect(app.getByRole('link').first()).toBeVisible();
  await capture('shorten');

  await submitLink({ app, t }, 'menu');
  await expect(app.getByText(t('errors.slug_taken'))).toBeVisible();
  await capture('shorten-name-taken');
});

test('Shorten with more options', async ({ app, demoMember, t, capture }) => {
  await app.open({ member: demoMember });
  await getField(app, t('links.longUrl')).fill(LONG_URL);
  await app.getByText(t('links.moreOptions')).click();
  await capture('shorten-options');

  await app.getByRole('switch', { name: t('links.expiry.label') }).click();
  await app.getByRole('button', { name: t('links.shorten'), exact: true }).scrollIntoViewIfNeeded();
  await capture('shorten-options-end');
});

test('Shorten offline, and its domain picker', async ({ app, demoMember, t, capture }) => {
  await app.open({ member: demoMember });
  await expect(app.getByRole('link').first()).toBeVisible();
  await app.setOffline(true);
  await capture('shorten-offline');

  const name = t('links.domain.current', { hostname: demoMember.user.defaultDomain });
  await app.getByRole('button', { name }).click();
  await expect(app.getByText(t('links.domain.title'))).toBeVisible();
  await capture('shorten-domains');
});

test('Shorten for a new member', async ({ app, member, t, capture }) => {
  await app.open({ member, fakeOptions: { clipboardText: 'https://example.com/reset?token=8f' } });
  await expect(app.getByText(t('links.tips.title'))).toBeVisible();
  await capture('shorten-private-clipboard');

  await submitLink({ app, t }, `pour-over-workshop-on-${member.user.id.slice(0, 8)}`);
  await expect(app.getByText(t('common.copied'))).toBeVisible();
  await capture('shorten-result');
});

test('Shorten from the clipboard', async ({ app, member, t, capture }) => {
  await app.open({ member, fakeOptions: { clipboardText: LONG_URL } });
  await expect(app.getByText(t('links.clipboard.shortened'))).toBeVisible();
  await capture('shorten-clipboard');
});

test('Edit link', async ({ app, member, t, capture }) => {
  const link = await member.createLink({
    longUrl: 'https://cafeandino.example/menus/autumn?utm_source=poster',
    title: 'Autumn menu',
    tags: ['menu', 'print'],
    expiresAt: Date.UTC(2099, 11, 31, 18),
  });
  await app.open({ member, route: ['EditLink', { linkId: link.id }] });
  await expect(app.getByRole('checkbox').first()).toBeVisible();
  await capture('edit-link');

  await getField(app, t('links.utm.campaign')).fill('autumn');
  await capture('edit-link-end');

  await app.getByRole('button', { name: t('common.close') }).click();
  await expect(app.getByText(t('common.discard.title'))).toBeVisible();
  await capture('edit-link-discard');
});
