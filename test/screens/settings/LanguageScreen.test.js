import { screen, waitFor } from '@testing-library/react-native';

import { renderApp, restartApp } from '../../support/renderApp';

test('translates the app as soon as a language is chosen', async () => {
  const { user } = await renderApp({ route: 'Language' });

  await user.press(screen.getByText('Deutsch'));

  expect(await screen.findByRole('heading', { name: 'Sprache' })).toBeOnTheScreen();
});

test('keeps the chosen language after a restart', async () => {
  const { services, user } = await renderApp({ route: 'Language' });
  await user.press(screen.getByText('Español'));

  await restartApp({ services });

  expect(screen.getByText('Mis enlaces')).toBeOnTheScreen();
});

test('returns to the language of the device', async () => {
  const { user } = await renderApp({
    route: 'Language',
    settings: { language: 'en' },
    fakeOptions: { deviceLocales: ['pt-BR'] },
  });

  await user.press(screen.getByText('Device'));

  expect(await screen.findByRole('heading', { name: 'Idioma' })).toBeOnTheScreen();
});

test('tells the server the language for mail', async () => {
  const { api, user } = await renderApp({ route: 'Language' });

  await user.press(screen.getByText('Italiano'));

  await waitFor(() =>
    expect(api.getRequests('PATCH /me')).toMatchObject([{ body: { locale: 'it' } }]),
  );
});

test.each([
  { language: 'en', isRtl: false, choice: 'فارسی' },
  { language: 'fa', isRtl: true, choice: 'English' },
])(
  'restarts in the other direction after $choice is chosen',
  async ({ language, isRtl, choice }) => {
    const { services, user } = await renderApp({
      route: 'Language',
      settings: { language },
      fakeOptions: { isRtl, deviceLocales: ['de-DE'] },
    });

    await user.press(screen.getByText(choice));

    await waitFor(() => expect(services.appControl.restartCount).toBe(1));
    expect(services.localization.isRtlAfterRestart).toBe(!isRtl);
  },
);
