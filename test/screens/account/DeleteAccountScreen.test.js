import { screen } from '@testing-library/react-native';

import { OFFLINE } from '../../support/apiStub';
import { getCurrentRoute, renderApp } from '../../support/renderApp';

async function openConfirmation(reply = null) {
  const app = await renderApp({ route: 'DeleteAccount', api: { 'POST /me/deletion': reply } });
  await app.user.press(screen.getByRole('button', { name: 'Delete account' }));
  await screen.findByText('Delete your account?');
  return app;
}

test('the confirmation repeats the warning about printed QR codes', async () => {
  await openConfirmation();

  expect(screen.getAllByText(/printed QR codes stop working/)).toHaveLength(2);
});

test('Cancel deletes nothing', async () => {
  const { api, user } = await openConfirmation();

  await user.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(api.getRequests('POST /me/deletion')).toEqual([]);
});

test('a confirmed deletion signs out with a notice', async () => {
  const { user } = await openConfirmation();

  await user.press(screen.getByRole('button', { name: 'Delete my account' }));

  await screen.findByText('Your account is being deleted');
  expect(await screen.findByText('Forgot password?')).toBeOnTheScreen();
});

test('a failed deletion keeps the member signed in', async () => {
  const { user } = await openConfirmation(OFFLINE);

  await user.press(screen.getByRole('button', { name: 'Delete my account' }));

  await screen.findByText('Needs connection');
  expect(getCurrentRoute().name).toBe('DeleteAccount');
});
