import { screen } from '@testing-library/react-native';

import { OFFLINE, refuse } from '../../support/apiStub';
import { buildDomain } from '../../support/domainFactories';
import { buildPage } from '../../support/factories';
import { renderApp } from '../../support/renderApp';

async function renderAddDomain(text, reply) {
  const app = await renderApp({ route: 'Domains', api: { 'POST /domains': reply } });
  await app.user.press(await screen.findByRole('button', { name: 'Add domain' }));
  await app.user.paste(screen.getByLabelText('Domain'), text);
  return app;
}

function submitForm(user) {
  return user.press(screen.getByRole('button', { name: 'Add domain' }));
}

test('returns to the list with the records of the new domain', async () => {
  const { api, user } = await renderAddDomain('HTTPS://Go.Example.com/', buildDomain());
  api.stub('GET /domains', buildPage([buildDomain()]));

  await submitForm(user);

  expect(await screen.findByText('_shortlink-verify.go.example.com')).toBeOnTheScreen();
});

test('previews a link on the typed host', async () => {
  await renderAddDomain('HTTPS://Links.Cafe.example/');

  expect(screen.getByLabelText('links.cafe.example/menu')).toBeOnTheScreen();
});

test.each(['', 'example', 'ftp://example.com'])('refuses "%s" without a request', async (text) => {
  const { api, user } = await renderAddDomain(text);

  await submitForm(user);

  expect(await screen.findByText('Enter a domain such as go.example.com.')).toBeOnTheScreen();
  expect(api.getRequests('POST /domains')).toEqual([]);
});

test.each([
  [/not an IP address/, refuse(422, 'hostname_is_ip', { field: 'hostname' })],
  [/Needs connection/, OFFLINE],
])('shows the error %s', async (expectedMessage, reply) => {
  const { user } = await renderAddDomain('192.0.2.1', reply);

  await submitForm(user);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('keeps the hostname after a failure', async () => {
  const { user } = await renderAddDomain('go.example.com', OFFLINE);

  await submitForm(user);

  await screen.findByRole('alert');
  expect(screen.getByLabelText('Domain')).toHaveDisplayValue('go.example.com');
});
