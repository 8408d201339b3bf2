import { buildDomain, buildVerifiedDomain } from '../support/domainFactories';
import { buildPage } from '../support/factories';
import { expect, test } from './support/fixtures';

const DOMAINS_BY_STATE = {
  pending: [
    buildVerifiedDomain({ id: 2, hostname: 'go.cafeandino.example' }),
    buildDomain({ hostname: 'menu.andino.example', checkFailure: 'record_missing' }),
  ],
  website: [
    buildDomain({
      hostname: 'cafeandino.example',
      hasWebsite: true,
      suggestedHostname: 'go.cafeandino.example',
    }),
  ],
  failed: [
    buildDomain({
      hostname: 'reservations.cafe-andino-centro-historico.example',
      status: 'failed',
      checkFailure: 'record_mismatch',
    }),
  ],
  unrouted: [buildVerifiedDomain({ isRouted: false })],
  suspended: [buildVerifiedDomain({ status: 'suspended' })],
};

for (const [state, domains] of Object.entries(DOMAINS_BY_STATE)) {
  test(`Domains, ${state}`, async ({ app, page, demoMember, capture }) => {
    await page.route('**/api/domains', (route) => route.fulfill({ json: buildPage(domains) }));
    await app.open({ member: demoMember, route: 'Domains' });
    await expect(app.getByRole('button', { expanded: true })).toBeVisible();
    await capture(`domains-${state}`);
  });
}

test('adding and removing a domain', async ({ app, member, t, capture }) => {
  await app.open({ member, route: 'Domains' });
  await expect(app.getByText(t('domains.empty.title'))).toBeVisible();
  await capture('domains-empty');
  await app.getByRole('button', { name: t('domains.add.title') }).click();
  await capture('add-domain');
  const field = app.getByRole('textbox', { name: t('domains.add.label') });
  await field.fill('192.0.2.1');
  await field.press('Enter');
  await expect(app.getByText(t('errors.hostname_is_ip'))).toBeVisible();
  await capture('add-domain-error');
  await field.fill('go.bücher.example');
  await field.press('Enter');
  await app.getByRole('button', { name: t('domains.remove.action') }).click();
  await expect(app.getByText(t('domains.remove.message'))).toBeVisible();
  await capture('domains-remove');
});
