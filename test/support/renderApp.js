import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { toast } from 'sonner-native';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { App } from '../../src/App';
import { navigationRef } from '../../src/routes/navigationRef';
import { saveSession } from '../../src/services/persistence/storedSession';
import { saveSettings } from '../../src/services/persistence/storedSettings';
import { createApiStub } from './apiStub';
import { buildPage, buildUser } from './factories';
import { toNavigateArguments } from './routes';

export const SESSION_TOKEN = 'session-token';

// Toasts and their timers are kept in a module of their library, which outlives a render.
afterEach(() => {
  toast.dismiss();
});

function buildDefaultRoutes(member) {
  return {
    'GET /me': member,
    'PATCH /me': ({ body }) => ({ ...member, ...body }),
    'POST /auth/logout': null,
    'GET /links': buildPage(),
    'GET /tags': buildPage(),
    'GET /domains': buildPage(),
    'GET /explore': buildPage(),
  };
}

/** Returns the `name` and `params` of the focused screen. */
export function getCurrentRoute() {
  const { name, params } = navigationRef.getCurrentRoute();
  return { name, params };
}

/** `route` is a screen's name, or `[name, params]`. */
export async function navigateTo(route) {
  await act(async () => navigationRef.navigate(...toNavigateArguments(route)));
}

async function startApp(services, route) {
  render(<App services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (route) {
    await navigateTo(route);
  }
}

/** Starts the app again on the same storage and API stub. */
export async function restartApp({ services, route }) {
  screen.unmount();
  await startApp(services, route);
}

/**
 * Renders the whole app on fake services and a stubbed API.
 *
 * @param {object} [options]
 * @param {string | [string, object]} [options.route] The screen to open.
 * @param {object | null} [options.member] The signed-in user; null for a guest.
 * @param {object} [options.api] Replies by route; see `createApiStub`.
 * @param {object} [options.fakeOptions] The options of `createFakeServices`.
 * @param {object} [options.services] Adapters that replace the fakes.
 * @param {object} [options.settings] The device's stored settings.
 */
export async function renderApp({ member = buildUser(), ...options } = {}) {
  const services = { ...createFakeServices(options.fakeOptions), ...options.services };
  const api = createApiStub(buildDefaultRoutes(member ?? buildUser()));
  Object.entries(options.api ?? {}).forEach(([route, reply]) => api.stub(route, reply));
  axios.defaults.adapter = api.adapter;
  if (member) {
    await saveSession(services, { token: SESSION_TOKEN, user: member });
  }
  if (options.settings) {
    await saveSettings(services.storage, options.settings);
  }
  await startApp(services, options.route);
  return { api, services, user: userEvent.setup() };
}
