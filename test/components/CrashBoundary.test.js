import { screen } from '@testing-library/react-native';

import { navigateTo, renderApp } from '../support/renderApp';

const RENDER_ERROR = new Error('The scanner failed to render');

async function crashApp() {
  const app = await renderApp();
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  app.services.camera.ScannerView = () => {
    throw RENDER_ERROR;
  };
  await navigateTo('Scan');
  await screen.findByText('Something went wrong');
  return app;
}

test('a render error is reported', async () => {
  const { services } = await crashApp();

  expect(services.crashReporter.errors).toEqual([RENDER_ERROR]);
});

test('Restart restarts the app', async () => {
  const { services, user } = await crashApp();

  await user.press(screen.getByRole('button', { name: 'Restart' }));

  expect(services.appControl.restartCount).toBe(1);
});
