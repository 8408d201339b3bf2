import { act, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import {
  revokePendingToken,
  scheduleTokenRevocation,
} from '../../../src/services/persistence/tokenRevocation';
import { createApiStub, OFFLINE, refuse } from '../../support/apiStub';
import { renderApp, restartApp, SESSION_TOKEN } from '../../support/renderApp';

const LOGOUT_ROUTE = 'POST /auth/logout';

describe('revokePendingToken', () => {
  test.each([
    ['a success', null, 1],
    ['a 401', refuse(401, 'unauthorized'), 1],
    ['a network error', OFFLINE, 2],
    ['a server error', refuse(500, 'internal_error'), 2],
  ])('repeats the request only if needed after %s', async (_, reply, expectedRequestCount) => {
    const services = createFakeServices();
    const api = createApiStub({ [LOGOUT_ROUTE]: reply });
    axios.defaults.adapter = api.adapter;
    await scheduleTokenRevocation(services.secureStorage, SESSION_TOKEN);
    await revokePendingToken(services);

    await revokePendingToken(services);

    expect(api.getRequests(LOGOUT_ROUTE)).toHaveLength(expectedRequestCount);
  });
});

describe('the token of an offline sign-out', () => {
  async function signOutOffline() {
    const { api, services, user } = await renderApp({ route: 'Settings' });
    await act(async () => services.network.setOnline(false));
    api.setOffline(true);
    await user.press(screen.getByText('Sign out'));
    await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
    await screen.findByRole('button', { name: 'Continue' });
    api.setOffline(false);
    const revokeToken = jest.fn();
    api.stub(LOGOUT_ROUTE, ({ headers }) => revokeToken(headers.Authorization));
    return { services, revokeToken };
  }

  test('is revoked on reconnecting', async () => {
    const { services, revokeToken } = await signOutOffline();

    await act(async () => services.network.setOnline(true));

    await waitFor(() => expect(revokeToken).toHaveBeenCalledWith(`Bearer ${SESSION_TOKEN}`));
  });

  test('is revoked at the next launch', async () => {
    const { services, revokeToken } = await signOutOffline();

    await restartApp({ services: { ...services, network: createFakeServices().network } });

    await waitFor(() => expect(revokeToken).toHaveBeenCalledWith(`Bearer ${SESSION_TOKEN}`));
  });
});
