import { act, fireEvent, screen } from '@testing-library/react-native';

import { refuse } from '../../support/apiStub';
import { buildLink, buildPage } from '../../support/factories';
import { renderApp } from '../../support/renderApp';

export const SHORT_URL = 'https://atajo.example/k7Qm2x';
export const NEW_URL_LOOKUP = { isShortUrl: false, hasBeenShortened: false, link: null };

/** Stateful routes: the list and detail replies contain the links created so far. */
function buildLinkRoutes() {
  let links = [];
  return {
    'POST /links/lookup': NEW_URL_LOOKUP,
    'GET /links': () => buildPage(links),
    'GET /links/:id': () => links[0] ?? refuse(404, 'link_not_found'),
    'POST /links': ({ body }) => {
      const slug = body.slug ?? 'k7Qm2x';
      const longUrl = body.longUrl.replace(/^(?!https?:)/, 'https://');
      links = [buildLink({ id: links.length + 1, slug, longUrl, title: null }), ...links];
      return links[0];
    },
    'DELETE /links/:id': () => {
      links = links.slice(1);
      return null;
    },
  };
}

/** `renderApp` with `buildLinkRoutes`. `getCreatedFields()` returns the body of each `POST /links`. */
export async function renderShorten(options = {}) {
  const app = await renderApp({ ...options, api: { ...buildLinkRoutes(), ...options.api } });
  await screen.findByLabelText('Long link');
  const getCreatedFields = () => app.api.getRequests('POST /links').map(({ body }) => body);
  return { ...app, getCreatedFields };
}

export const getUrlField = () => screen.getByLabelText('Long link');
export const getShortenButton = () => screen.getByRole('button', { name: 'Shorten' });

export async function fillField(label, text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function submitUrl(user, url = 'example.org/page') {
  await fillField('Long link', url);
  await user.press(getShortenButton());
}

/** Calls `runInBackground` while the app is inactive, then reactivates the app. */
export async function switchApps({ appState }, runInBackground = () => {}) {
  await act(async () => {
    appState.setActive(false);
    runInBackground();
    appState.setActive(true);
  });
}

export function copyInOtherApp(services, text) {
  return switchApps(services, () => services.clipboard.writeText(text));
}
