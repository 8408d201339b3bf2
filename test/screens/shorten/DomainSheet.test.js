import { screen } from '@testing-library/react-native';

import { buildPage } from '../../support/factories';
import { getCurrentRoute, restartApp } from '../../support/renderApp';
import { renderShorten, submitUrl } from './renderShorten';

const DOMAINS = [
  {
    id: 1,
    hostname: 'xn--caf-dma.example',
    displayHostname: 'café.example',
    status: 'verified',
    isRouted: false,
  },
  { id: 2, hostname: 'new.example', displayHostname: 'new.example', status: 'pending' },
];

async function openDomainSheet(domains) {
  const app = await renderShorten({ api: { 'GET /domains': buildPage(domains) } });
  await app.user.press(screen.getByRole('button', { name: 'Domain: atajo.example' }));
  return app;
}

test('the picker omits a domain that is not verified', async () => {
  await openDomainSheet(DOMAINS);

  await screen.findByRole('radio', { name: 'café.example' });

  expect(screen.queryByRole('radio', { name: 'new.example' })).toBeNull();
});

test('the selected domain is used for every following link', async () => {
  const { user, getCreatedFields } = await openDomainSheet(DOMAINS);
  await user.press(await screen.findByRole('radio', { name: 'café.example' }));

  await submitUrl(user);
  await submitUrl(user);

  expect(getCreatedFields().map(({ domain }) => domain)).toEqual([
    'xn--caf-dma.example',
    'xn--caf-dma.example',
  ]);
});

test('the picker opens Add domain for a member without domains', async () => {
  const { user } = await openDomainSheet([]);

  await user.press(await screen.findByRole('button', { name: 'Use your own domain' }));

  expect(getCurrentRoute().name).toBe('AddDomain');
});

test('the picker opens Domains for a member whose only domain is pending', async () => {
  const { user } = await openDomainSheet(DOMAINS.filter(({ status }) => status === 'pending'));

  await user.press(await screen.findByRole('button', { name: 'Use your own domain' }));

  expect(getCurrentRoute().name).toBe('Domains');
});

test('the warning of a domain that is not routed opens Domains', async () => {
  const { user } = await openDomainSheet(DOMAINS);
  await user.press(await screen.findByRole('radio', { name: 'café.example' }));

  await user.press(screen.getByRole('button', { name: 'Set up' }));

  expect(getCurrentRoute().name).toBe('Domains');
});

test('the selected domain is restored after a restart', async () => {
  const { user, services } = await openDomainSheet(DOMAINS);
  await user.press(await screen.findByRole('radio', { name: 'café.example' }));

  await restartApp({ services });

  expect(await screen.findByRole('button', { name: 'Domain: café.example' })).toBeOnTheScreen();
});

test('a stored selection that is not verified falls back to the default domain', async () => {
  const { user, getCreatedFields } = await renderShorten({
    api: { 'GET /domains': buildPage(DOMAINS) },
    settings: { selectedDomainId: 2 },
  });

  await submitUrl(user);

  expect(getCreatedFields()).toMatchObject([{ domain: null }]);
});
