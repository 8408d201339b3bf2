import { screen } from '@testing-library/react-native';
import axios from 'axios';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { saveSession } from '../../src/services/persistence/storedSession';
import { scheduleBackgroundRefresh } from '../../src/services/scheduleBackgroundRefresh';
import { createApiStub, OFFLINE, refuse } from '../support/apiStub';
import { buildLink, buildPage, buildUser } from '../support/factories';
import { renderApp } from '../support/renderApp';

/** Schedules the task without rendering anything, as in a headless start. */
async function startHeadless({ linksReply, user = buildUser() }) {
  const services = createFakeServices();
  const api = createApiStub({ 'GET /links': linksReply });
  axios.defaults.adapter = api.adapter;
  if (user) {
    await saveSession(services, { token: 'session-token', user });
  }
  scheduleBackgroundRefresh(services);
  return { api, services };
}

test('links fetched in the background are shown at the next offline start', async () => {
  const linksReply = buildPage([buildLink({ title: 'Fetched overnight' })]);
  const { services } = await startHeadless({ linksReply });

  await services.backgroundTask.runTask();

  const { storage } = services;
  await renderApp({ route: 'MyLinks', services: { storage }, api: { 'GET /links': OFFLINE } });
  expect(await screen.findByText('Fetched overnight')).toBeOnTheScreen();
});

test('the task sends nothing for a guest', async () => {
  const { api, services } = await startHeadless({ linksReply: buildPage(), user: null });

  await services.backgroundTask.runTask();

  expect(api.getRequests('GET /links')).toEqual([]);
});

describe.each([
  ['a network error', OFFLINE, 0],
  ['a revoked session', refuse(401, 'unauthorized'), 0],
  ['a server error', refuse(500, 'internal_error'), 1],
])('after %s', (_description, linksReply, expectedReportCount) => {
  test('the task rejects', async () => {
    const { services } = await startHeadless({ linksReply });

    await expect(services.backgroundTask.runTask()).rejects.toThrow();
  });

  test(`the task records ${expectedReportCount} errors`, async () => {
    const { services } = await startHeadless({ linksReply });

    await services.backgroundTask.runTask().catch(() => {});

    expect(services.crashReporter.errors).toHaveLength(expectedReportCount);
  });
});
