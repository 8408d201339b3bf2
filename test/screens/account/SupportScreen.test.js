import { screen } from '@testing-library/react-native';

import { OFFLINE } from '../../support/apiStub';
import { buildUser } from '../../support/factories';
import { getCurrentRoute, renderApp } from '../../support/renderApp';
import { getRequestBodies, submitForm } from '../accountForms';

const MESSAGE = 'My QR code is blurry.';

function renderSupport(reply = { id: 1 }, member = buildUser()) {
  return renderApp({ route: 'Support', member, api: { 'POST /support': reply } });
}

test('a sent message is confirmed', async () => {
  const { api, user } = await renderSupport();

  await submitForm(user, { Message: MESSAGE }, 'Send message');

  await screen.findByText('Message sent');
  expect(getRequestBodies(api, 'POST /support')).toEqual([{ message: MESSAGE }]);
});

test('Done closes the screen without a confirmation', async () => {
  const { user } = await renderSupport();
  await submitForm(user, { Message: MESSAGE }, 'Send message');

  await user.press(await screen.findByRole('button', { name: 'Done' }));

  expect(getCurrentRoute().name).not.toBe('Support');
});

test('a blank message is refused', async () => {
  const { user } = await renderSupport();

  await submitForm(user, { Message: '  ' }, 'Send message');

  expect(await screen.findByText('Write your message first')).toBeOnTheScreen();
});

test('a failed call keeps the message', async () => {
  const { user } = await renderSupport(OFFLINE);

  await submitForm(user, { Message: MESSAGE }, 'Send message');

  await screen.findByText('Needs connection');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
});

test('leaving with a typed message asks for confirmation', async () => {
  const { user } = await renderSupport();

  await submitForm(user, { Message: MESSAGE }, 'Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('a member without an address is asked to add one', async () => {
  await renderSupport({ id: 1 }, buildUser({ email: null }));

  expect(screen.getByRole('button', { name: 'Add e-mail' })).toBeOnTheScreen();
});
