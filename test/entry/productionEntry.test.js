import { render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { AppRegistry, NativeModules } from 'react-native';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { saveSession } from '../../src/services/persistence/storedSession';
import { createApiStub } from '../support/apiStub';
import { buildLink, buildPage, buildUser } from '../support/factories';
import { installNativeModules } from './nativeModules';

// A build embeds the evaluated app config, which this library reads from the native side.
jest.mock('expo-constants', () => {
  Object.assign(process.env, require('../config/releaseEnvironment').RELEASE_ENVIRONMENT, {
    APP_VARIANT: 'release',
  });
  const constants = jest.requireActual('expo-constants');
  const expoConfig = require('../../app.config')();
  return { ...constants, __esModule: true, default: { expoConfig } };
});

// jest-expo defines Expo Go's native module, which a release lacks.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

let RootComponent;
let services;

beforeAll(() => {
  installNativeModules();
  const createServices = jest.spyOn(require('../../src/services/createServices'), 'createServices');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  services = createServices.mock.results[0].value;
  RootComponent = registerComponent.mock.lastCall[1]();
});

test('the background task is defined before anything renders', () => {
  expect(require('expo-task-manager').isTaskDefined('refresh-links')).toBe(true);
});

test("the API address is the release's setting", () => {
  expect(services.config.apiBaseUrl).toBe('https://api.atajo.example');
});

test('each fake has every member of its production service', () => {
  const listMembers = (serviceMap) =>
    Object.entries(serviceMap).flatMap(([name, service]) =>
      Object.keys(service).map((member) => `${name}.${member}`),
    );

  expect(listMembers(createFakeServices())).toEqual(expect.arrayContaining(listMembers(services)));
});

test('a recorded error reaches the native SDK without its URL', async () => {
  const { recordErrorPromise } = NativeModules.NativeRNFBTurboCrashlytics;

  services.crashReporter.recordError(new Error('Cannot open https://example.com/private'));

  await waitFor(() => expect(recordErrorPromise).toHaveBeenCalled());
  expect(JSON.stringify(recordErrorPromise.mock.calls)).not.toContain('example.com');
});

test('a guest starts on the sign-in screen', async () => {
  render(<RootComponent />);

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

test('a member starts on Shorten with their recent links', async () => {
  const user = buildUser();
  axios.defaults.adapter = createApiStub({
    'GET /me': user,
    'GET /domains': buildPage(),
    'GET /links': buildPage([buildLink({ title: 'Autumn menu' })]),
  }).adapter;
  await saveSession(services, { token: 'session-token', user });

  render(<RootComponent />);

  expect(await screen.findByText('Autumn menu')).toBeOnTheScreen();
});
