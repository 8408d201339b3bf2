import { screen } from '@testing-library/react-native';

import { buildUser } from './factories';
import { renderApp } from './renderApp';

export const VERIFY_ROUTE = 'POST /purchases/verify';
export const BUY_LABEL = 'Remove ads for $2.99';

/** Renders the app against a server that accepts every purchase and remembers it. */
export async function renderWithStore({ member = buildUser(), api, ...options } = {}) {
  let serverUser = member;
  const acceptPurchase = () => {
    serverUser = { ...member, adFree: true };
    return serverUser;
  };
  const app = await renderApp({
    route: 'Settings',
    member,
    api: { 'GET /me': () => serverUser, [VERIFY_ROUTE]: acceptPurchase, ...api },
    ...options,
  });
  return { ...app, recoverServer: () => app.api.stub(VERIFY_ROUTE, acceptPurchase) };
}

export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}
