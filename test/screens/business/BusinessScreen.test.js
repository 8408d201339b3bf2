import { act, screen } from '@testing-library/react-native';

import { NO_REPLY, refuse } from '../../support/apiStub';
import { buildPage, buildUser } from '../../support/factories';
import { renderApp } from '../../support/renderApp';

const CREATE_ROUTE = 'POST /business-requests';
const LIST_ROUTE = 'GET /business-requests';
const MESSAGE = 'We need five domains.';

function buildRequest(fields) {
  return {
    id: 1,
    country: 'EC',
    taxId: null,
    legalName: null,
    address: null,
    message: MESSAGE,
    status: 'new',
    invoiceNumber: null,
    createdAt: Date.now(),
    ...fields,
  };
}

function renderBusiness({ requests = [], locale = 'en-US', api, ...options } = {}) {
  return renderApp({
    route: 'Business',
    fakeOptions: { deviceLocales: [locale] },
    api: {
      [LIST_ROUTE]: () => buildPage([...requests]),
      [CREATE_ROUTE]: ({ body }) => {
        requests.unshift(buildRequest(body));
        return requests[0];
      },
      ...api,
    },
    ...options,
  });
}

async function fillFields(user, values) {
  for (const [label, text] of Object.entries(values)) {
    await user.paste(await screen.findByLabelText(label), text);
  }
}

async function sendRequest(user, values) {
  await fillFields(user, values);
  await user.press(await screen.findByRole('button', { name: 'Send request' }));
}

function buildEcuadorValues(taxId) {
  return {
    Message: MESSAGE,
    'Tax ID (cédula or RUC)': taxId,
    'Legal name': 'Café Andino',
    Address: 'Calle Bolívar 12',
  };
}

describe('form', () => {
  test('sends the message with the country of the device', async () => {
    const { user, api } = await renderBusiness();

    await sendRequest(user, { Message: MESSAGE });

    expect(api.getRequests(CREATE_ROUTE)[0].body).toEqual({ country: 'US', message: MESSAGE });
  });

  test('is replaced by the sent request', async () => {
    const { user } = await renderBusiness();

    await sendRequest(user, { Message: MESSAGE });

    expect(await screen.findByText('Received')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });

  test('sends the invoice details for Ecuador', async () => {
    const { user, api } = await renderBusiness({ locale: 'en-EC' });

    await sendRequest(user, buildEcuadorValues('171003406-5'));

    expect(api.getRequests(CREATE_ROUTE)[0].body).toMatchObject({
      taxId: '1710034065',
      legalName: 'Café Andino',
      address: 'Calle Bolívar 12',
    });
  });

  test.each([
    ['en', 'Choose your country.'],
    ['en-US', 'Write your message first'],
    ['en-EC', 'Enter the 10 digits of a cédula or the 13 of a RUC.'],
    ['en-EC', 'Enter the name for the invoice.'],
    ['en-EC', 'Enter the address for the invoice.'],
  ])('submitted empty with the locale %s shows "%s"', async (locale, expectedError) => {
    const { user } = await renderBusiness({ locale });

    await sendRequest(user, {});

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });

  test("shows the server's refusal of a tax ID", async () => {
    const api = { [CREATE_ROUTE]: refuse(422, 'tax_id_invalid', { field: 'taxId' }) };
    const { user } = await renderBusiness({ locale: 'en-EC', api });

    await sendRequest(user, buildEcuadorValues('1710034066'));

    expect(await screen.findByText(/isn’t a valid cédula or RUC/)).toBeOnTheScreen();
  });

  test('keeps the message after a failure', async () => {
    const api = { [CREATE_ROUTE]: refuse(503, 'service_unavailable') };
    const { user } = await renderBusiness({ api });

    await sendRequest(user, { Message: MESSAGE });

    expect(await screen.findByText(/briefly unavailable/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
  });

  test('asks before discarding a message', async () => {
    const { user } = await renderBusiness();
    await fillFields(user, { Message: MESSAGE });

    await user.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('cannot be sent offline', async () => {
    const { services } = await renderBusiness();

    await act(() => services.network.setOnline(false));

    expect(await screen.findByRole('button', { name: 'Send request' })).toBeDisabled();
  });

  test('asks a member without an e-mail address to add one', async () => {
    await renderBusiness({ member: buildUser({ email: null }) });

    expect(await screen.findByRole('button', { name: 'Add e-mail' })).toBeOnTheScreen();
  });
});

describe('country picker', () => {
  async function searchCountries(user, text) {
    await user.press(await screen.findByRole('button', { name: 'Country, United States' }));
    await fillFields(user, { 'Search countries': text });
  }

  async function selectEcuador(user) {
    await searchCountries(user, 'ecua');
    await user.press(await screen.findByRole('radio', { name: /Ecuador/ }));
  }

  test('adds the invoice fields for Ecuador', async () => {
    const { user } = await renderBusiness();

    await selectEcuador(user);

    expect(await screen.findByLabelText('Tax ID (cédula or RUC)')).toBeOnTheScreen();
  });

  test('keeps the message', async () => {
    const { user } = await renderBusiness();
    await fillFields(user, { Message: MESSAGE });

    await selectEcuador(user);

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue(MESSAGE);
  });

  test('shows an empty state for a search without results', async () => {
    const { user } = await renderBusiness();

    await searchCountries(user, 'Atlantis');

    expect(await screen.findByText('No country found')).toBeOnTheScreen();
  });

  test('names the country in the language of the app', async () => {
    await renderBusiness({ locale: 'de-AT' });

    expect(await screen.findByRole('button', { name: 'Land, Österreich' })).toBeOnTheScreen();
  });
});

describe('requests', () => {
  test.each([
    [{ status: 'contacted' }, 'Answered'],
    [{ status: 'invoiced', invoiceNumber: '001-001-000000007' }, /Invoice 001-001-000000007/],
  ])('show the status of %j', async (fields, expectedText) => {
    await renderBusiness({ requests: [buildRequest(fields)] });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('offer a new request', async () => {
    const { user } = await renderBusiness({ requests: [buildRequest()] });

    await user.press(await screen.findByRole('button', { name: 'New request' }));

    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
  });

  test('prefill the invoice details of a new request', async () => {
    const invoiceDetails = { taxId: '1710034065', legalName: 'Café Andino', address: 'Quito' };
    const { user, api } = await renderBusiness({ requests: [buildRequest(invoiceDetails)] });
    await screen.findByText('Received');
    await user.press(screen.getByRole('button', { name: 'New request' }));

    await sendRequest(user, { Message: 'One more invoice, please.' });

    expect(api.getRequests(CREATE_ROUTE)[0].body).toMatchObject({
      country: 'EC',
      ...invoiceDetails,
    });
  });

  test('show a skeleton while they load', async () => {
    await renderBusiness({ api: { [LIST_ROUTE]: NO_REPLY } });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('leave the form usable when they fail to load', async () => {
    await renderBusiness({ api: { [LIST_ROUTE]: refuse(503, 'service_unavailable') } });

    expect(await screen.findByText('Couldn’t load your earlier requests.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
  });
});
