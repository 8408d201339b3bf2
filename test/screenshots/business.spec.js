import { buildPage } from '../support/factories';
import { test } from './support/fixtures';
import { holdRequests, refuseRequests, stubReplies } from './support/replies';

const REQUESTS_PATTERN = '**/api/business-requests';
const INVOICE_NUMBER = '001-001-000000042';
const REQUEST = {
  country: 'EC',
  message: 'We are opening a second café and need an invoice for the yearly plan.',
  invoiceNumber: null,
  createdAt: Date.now(),
};
const REQUESTS = [
  { ...REQUEST, id: 3, status: 'new', message: 'Can we add a second domain?' },
  { ...REQUEST, id: 2, status: 'contacted' },
  { ...REQUEST, id: 1, status: 'invoiced', invoiceNumber: INVOICE_NUMBER },
];

test('business form', async ({ app, page, member, t, capture }) => {
  const getField = (key) => app.getByRole('textbox', { name: t(key), exact: true });
  const sendButton = app.getByRole('button', { name: t('business.form.send') });
  await app.open({ member, route: 'Business' });
  await getField('business.form.message').waitFor();
  await capture('business-form');

  await app.getByRole('button', { name: `${t('business.form.country')},` }).click();
  await app.getByRole('radio').first().waitFor();
  await capture('business-countries');

  await getField('business.countries.search').fill('Atlantis');
  await app.getByText(t('business.countries.emptyTitle')).waitFor();
  await capture('business-countries-no-results');

  await getField('business.countries.search').fill('Ecuador');
  await app.getByRole('radio').click();
  await getField('business.form.message').fill(REQUEST.message);
  await getField('business.form.taxId').fill('17100340');
  await getField('business.form.legalName').fill('Café Andino');
  await sendButton.click();
  await app.getByText(t('business.form.addressRequired')).waitFor();
  await capture('business-form-ecuador', { fullPage: true });

  await getField('business.form.taxId').fill('1710034065001');
  await getField('business.form.address').fill('Calle La Ronda 215, Quito');
  const releaseRequests = await holdRequests(page, REQUESTS_PATTERN);
  await sendButton.click();
  await capture('business-submitting');

  releaseRequests();
  await app.getByText(t('business.statusHint.new')).waitFor();
  await capture('business-sent');
});

test('business requests', async ({ app, page, demoMember, t, capture }) => {
  await refuseRequests(page, REQUESTS_PATTERN);
  const releaseRequests = await holdRequests(page, REQUESTS_PATTERN);
  await app.open({ member: demoMember, route: 'Business' });
  await app.getByRole('progressbar').waitFor();
  await capture('business-loading');

  releaseRequests();
  await app.getByText(t('business.requestsFailed')).scrollIntoViewIfNeeded();
  await capture('business-error');

  await stubReplies(page, REQUESTS_PATTERN, buildPage(REQUESTS));
  await app.getByRole('button', { name: t('common.retry') }).click();
  await app.getByText(INVOICE_NUMBER).waitFor();
  await capture('business-requests', { fullPage: true });

  await app.getByRole('button', { name: t('business.newRequest') }).click();
  await app.setOffline(true);
  await app.getByText(t('errors.offline')).scrollIntoViewIfNeeded();
  await capture('business-offline');
});
