import { screen, waitFor } from '@testing-library/react-native';

import { NO_REPLY, refuse } from '../../support/apiStub';
import { buildDomain, buildVerifiedDomain } from '../../support/domainFactories';
import { buildPage } from '../../support/factories';
import { getCurrentRoute, renderApp } from '../../support/renderApp';

const VERIFY_ROUTE = 'POST /domains/1/verify';

/** Later reloads never finish, so a test sees what its own request changed. */
async function renderDomains(domains, routes) {
  const app = await renderApp({
    route: 'Domains',
    api: { 'GET /domains': buildPage(domains), ...routes },
  });
  await screen.findAllByText(domains[0].displayHostname);
  app.api.stub('GET /domains', NO_REPLY);
  return app;
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

test('the empty state opens Add domain', async () => {
  const { user } = await renderApp({ route: 'Domains' });

  await user.press(await screen.findByRole('button', { name: 'Add domain' }));

  expect(getCurrentRoute().name).toBe('AddDomain');
});

test('offers Retry when the list fails to load', async () => {
  await renderApp({
    route: 'Domains',
    api: { 'GET /domains': refuse(503, 'service_unavailable') },
  });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test.each([
  ['Name', '_shortlink-verify.go.example.com'],
  ['Name', 'go.example.com'],
  ['Value', '9f3c1a7be2d84c60a51f77d2'],
  ['Points to', 'atajo.example'],
])('copies the record field %s with the value %s', async (label, expectedText) => {
  const { services, user } = await renderDomains([buildDomain()]);

  await user.press(getButton(`Copy ${label}: ${expectedText}`));

  expect(services.clipboard.text).toBe(expectedText);
});

test('shows the status Verified after a successful check', async () => {
  const { user } = await renderDomains([buildDomain()], { [VERIFY_ROUTE]: buildVerifiedDomain() });

  await user.press(getButton('Verify'));

  expect(await screen.findByRole('button', { name: 'go.example.com, Verified' })).toBeCollapsed();
});

test('the toast of a verified domain selects it on Shorten', async () => {
  const { user } = await renderDomains([buildDomain()], { [VERIFY_ROUTE]: buildVerifiedDomain() });
  await user.press(getButton('Verify'));

  await user.press(await screen.findByRole('button', { name: 'Use it' }));

  expect(
    await screen.findByRole('button', { name: /^Domain: go\.example\.com/ }),
  ).toBeOnTheScreen();
});

test.each([
  ['record_missing', /couldn’t find the TXT record/],
  ['record_mismatch', /has a different value/],
  ['dns_timeout', /didn’t answer in time/],
])('explains the failure %s', async (checkFailure, expectedMessage) => {
  const { user } = await renderDomains([buildDomain()], {
    [VERIFY_ROUTE]: buildDomain({ checkFailure }),
  });

  await user.press(getButton('Verify'));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  ['Retry', buildDomain({ checkFailure: 'record_missing' }), 'Not verified yet'],
  ['Check again', buildVerifiedDomain({ isRouted: false }), 'Doesn’t point to Atajo yet'],
])('%s shows an unchanged result in a toast', async (buttonName, domain, expectedMessage) => {
  const { user } = await renderDomains([domain], { [VERIFY_ROUTE]: domain });
  const initialCount = screen.queryAllByText(expectedMessage).length;

  await user.press(getButton(buttonName));

  await waitFor(() => expect(screen.getAllByText(expectedMessage)).toHaveLength(initialCount + 1));
});

test('reports a hostname that another account has verified', async () => {
  const { user } = await renderDomains([buildDomain()], {
    [VERIFY_ROUTE]: refuse(409, 'domain_taken'),
  });

  await user.press(getButton('Verify'));

  expect(await screen.findByText(/Another account has verified/)).toBeOnTheScreen();
});

test.each([{ status: 'failed' }, { checkFailure: 'record_missing' }])(
  'offers Retry for a domain with %j',
  async (fields) => {
    await renderDomains([buildDomain(fields)]);

    expect(getButton('Retry')).toBeOnTheScreen();
  },
);

test('offers only support for a suspended domain', async () => {
  await renderDomains([buildVerifiedDomain({ status: 'suspended' })]);

  expect(getButton('Contact support')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove domain' })).toBeNull();
});

test('warns about a verified domain that is not routed', async () => {
  await renderDomains([buildVerifiedDomain({ isRouted: false })]);

  expect(screen.getByText(/won’t open until it points to Atajo/)).toBeOnTheScreen();
});

test('expands only the newest domain whose setup is incomplete', async () => {
  await renderDomains([buildDomain(), buildDomain({ id: 2, hostname: 'menu.example.com' })]);

  expect(getButton('go.example.com, Pending')).toBeCollapsed();
  expect(getButton('menu.example.com, Pending')).toBeExpanded();
});

test('replaces the hostname of a website with the suggested subdomain', async () => {
  const website = {
    hostname: 'example.com',
    hasWebsite: true,
    suggestedHostname: 'go.example.com',
  };
  const { user } = await renderDomains([buildDomain(website)], {
    'POST /domains': ({ body }) => buildDomain({ id: 2, hostname: body.hostname }),
    'DELETE /domains/1': null,
  });

  await user.press(getButton('Use go.example.com'));

  expect(await screen.findByRole('button', { name: 'go.example.com, Pending' })).toBeExpanded();
  await waitFor(() => expect(screen.queryByText('example.com')).toBeNull());
});

describe('removing a domain', () => {
  async function removeVerifiedDomain(reply) {
    const { user } = await renderDomains([buildVerifiedDomain()], { 'DELETE /domains/1': reply });
    await user.press(getButton('go.example.com, Verified'));
    await user.press(getButton('Remove domain'));
    await user.press(getButton('Remove'));
  }

  test('removes it from the list', async () => {
    await removeVerifiedDomain(null);

    expect(await screen.findByText('Use your own domain')).toBeOnTheScreen();
  });

  test('explains that it still has links', async () => {
    await removeVerifiedDomain(refuse(409, 'domain_has_links'));

    expect(await screen.findByText(/still has links/)).toBeOnTheScreen();
  });
});
