import { expect, test } from './support/fixtures';
import { holdRequests } from './support/replies';

const MISSING_LINK_ROUTE = ['EditLink', { linkId: 999_999 }];

function getField(app, name) {
  return app.getByRole('textbox', { name, exact: true });
}

test('Edit link', async ({ app, member, t, capture }) => {
  const link = await member.createLink({
    longUrl: 'https://cafeandino.example/menus/autumn?utm_source=poster',
    title: 'Autumn menu',
    tags: ['menu', 'print'],
    expiresAt: Date.UTC(2099, 11, 31, 18),
  });
  await app.open({ member, route: ['EditLink', { linkId: link.id }] });
  await expect(app.getByRole('checkbox').first()).toBeVisible();
  await capture('edit-link', { fullPage: true });

  await getField(app, t('links.utm.campaign')).fill('autumn');
  await app.getByRole('button', { name: t('common.close'), exact: true }).click();
  await expect(app.getByText(t('common.discard.title'))).toBeVisible();
  await capture('edit-link-discard');
});

test('Edit link with an invalid destination, and offline', async ({ app, member, t, capture }) => {
  const link = await member.createLink({
    longUrl: 'https://tickets.example/events/pour-over-workshop?date=saturday&seats=2',
    slug: `pour-over-workshop-on-${member.user.id.slice(0, 8)}`,
  });
  await app.open({ member, route: ['EditLink', { linkId: link.id }] });
  await getField(app, t('links.edit.destination')).fill('winter menu');
  await app.getByRole('button', { name: t('common.save'), exact: true }).click();
  await expect(app.getByText(t('errors.url_invalid'))).toBeVisible();
  await app.setOffline(true);
  await capture('edit-link-offline');
});

test('Edit link while loading', async ({ app, page, demoMember, capture }) => {
  await holdRequests(page, /\/api\/links\/\d+$/);
  await app.open({ member: demoMember, route: MISSING_LINK_ROUTE });
  await expect(app.getByRole('progressbar')).toBeVisible();
  await capture('edit-link-loading');
});

test('Edit link after a failure', async ({ app, demoMember, t, capture }) => {
  await app.open({ member: demoMember, route: MISSING_LINK_ROUTE });
  await expect(app.getByText(t('errors.link_not_found'))).toBeVisible();
  await capture('edit-link-error');
});
