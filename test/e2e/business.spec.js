import { expect, test } from './support/fixtures';

// The worker submits to SRI and polls it three seconds later.
const INVOICE_TIMEOUT_MS = 30_000;

async function sendEcuadorRequest(app, taxId) {
  await app.getByRole('button', { name: /^Country/ }).click();
  await app.getByLabel('Search countries').fill('ecu');
  await app.getByRole('radio', { name: 'Ecuador' }).click();
  await app.getByLabel('Message').fill('We need an invoice for the yearly plan.');
  await app.getByLabel('Tax ID (cédula or RUC)').fill(taxId);
  await app.getByLabel('Legal name').fill('Café Andino');
  await app.getByLabel('Address', { exact: true }).fill('Calle La Ronda 215, Quito');
  await app.getByRole('button', { name: 'Send request' }).click();
}

async function getLatestRequest(member) {
  return (await (await member.api.get('/api/business-requests')).json()).items[0];
}

test('a request from Ecuador is invoiced', async ({ app, member }) => {
  await app.open({ member, route: 'Business' });
  await sendEcuadorRequest(app, '1710034065001');
  await expect(app.getByText('Received')).toBeVisible();
  const { id } = await getLatestRequest(member);

  await member.api.post(`/app/dev/business-requests/${id}/invoice`);

  await expect
    .poll(() => getLatestRequest(member), { timeout: INVOICE_TIMEOUT_MS })
    .toMatchObject({ status: 'invoiced' });
  await app.restart();
  await app.navigate('Business');
  await expect(app.getByText(/Invoice 001-001-\d{9} is in your inbox/)).toBeVisible();
});

test('a mistyped cédula is refused beside its field', async ({ app, member }) => {
  await app.open({ member, route: 'Business' });

  await sendEcuadorRequest(app, '1710034066');

  await expect(app.getByText('That isn’t a valid cédula or RUC')).toBeVisible();
});
