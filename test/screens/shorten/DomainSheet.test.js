import { screen } from '@testing-library/react-native';

import { buildPage } from '../../support/factories';
import { getCurrentRoute } from '../../support/renderApp';
import { renderShorten, submitUrl } from './renderShorten';

const DOMAINS = [
  { id: 1, hostname: 'xn--caf-dma.example', displayHostname: 'café.example', status: 'verified' },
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

test('the picked domain is used for every following link', async () => {
  const { user, getCreatedFields } = await openDomainSheet(DOMAINS);
  await user.press(await screen.findByRole('radio', { name: 'café.example' }));

  await submitUrl(user);
  await submitUrl(user);

  expect(getCreatedFields().map(({ domain }) => domain)).toEqual([
    'xn--caf-dma.example',
    'xn--caf-dma.example',
  ]);
});

test('the picker leads a member without domains to Domains', async () => {
  const { user } = await openDomainSheet([]);

  await user.press(await screen.findByRole('button', { name: 'Use your own domain' }));

  expect(getCurrentRoute().name).toBe('Domains');
});
