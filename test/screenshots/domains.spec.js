import { buildDomain, buildVerifiedDomain } from '../support/domainFactories';
import { buildPage } from '../support/factories';
import { test } from './support/fixtures';
import { holdRequests, refuseRequests, stubReplies } from './support/replies';

const DOMAINS_PATTERN = '**/api/domains';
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
    await stubReplies(page, DOMAINS_PATTERN, buildPage(domains));
    await app.open({ member: demoMember, route: 'Domains' });
    await app.getByRole('button', { expanded: true }).waitFor();
    await capture(`domains-${state}`, { fullPage: true });
  });
}

test('Domains without a list', async ({ app, page, member, t, capture }) => {
  await refuseRequests(page, DOMAINS_PATTERN);
  const releaseRequests = await holdRequests(page, DOMAINS_PATTERN);
  await app.open({ member, route: 'Domains' });
  await app.getByRole('progressbar').waitFor();
  await capture('domains-loading');

  releaseRequests();
  await app.getByText(t('common.errorTitle')).waitFor();
  await capture('domains-error');

  await page.unrouteAll();
  await app.getByRole('button', { name: t('common.retry') }).click();
  await app.getByText(t('domains.empty.title')).waitFor();
  await capture('domains-empty');
});

test('Add domain', async ({ app, member, t, capture }) => {
  await app.open({ member, route: 'AddDomain' });
  const field = app.getByRole('textbox', { name: t('domains.add.label') });
  await field.waitFor();
  await capture('add-domain');

  await field.fill('192.0.2.1');
  await field.press('Enter');
  await app.getByText(t('errors.hostname_is_ip')).waitFor();
  await capture('add-domain-error');
});

test('verifying and removing a domain', async ({ app, page, member, t, capture }) => {
  const hostname = `${member.user.username.replace('_', '-')}.cafe.example`;
  const domain = await (await member.api.post('/api/domains', { data: { hostname } })).json();
  await member.api.put(`/app/dev/dns/${hostname}`, { data: { token: domain.verifyToken } });
  const releaseRequests = await holdRequests(page, '**/verify');
  await app.open({ member, route: 'Domains' });
  await app.getByRole('button', { name: t('domains.verify'), exact: true }).click();
  await capture('domains-verifying');

  releaseRequests();
  const header = app.getByRole('button', { name: `${hostname}, ${t('domains.status.verified')}` });
  await header.waitFor();
  await capture('domains-verified');

  await app.getByRole('button', { name: t('domains.useDomain') }).waitFor({ state: 'hidden' });
  await header.click();
  await app.setOffline(true);
  await app.getByText(t('errors.offline')).waitFor();
  await capture('domains-offline');

  await app.setOffline(false);
  await app.getByRole('button', { name: t('domains.remove.action') }).click();
  await app.getByText(t('domains.remove.message')).waitFor();
  await capture('domains-remove');
});
