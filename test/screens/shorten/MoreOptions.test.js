import { screen } from '@testing-library/react-native';

import { refuse } from '../../support/apiStub';
import { buildPage } from '../../support/factories';
import {
  fillField,
  getShortenButton,
  getUrlField,
  renderShorten,
  submitUrl,
} from './renderShorten';

function toggleOptions(user) {
  return user.press(screen.getByRole('button', { name: /More options/ }));
}

async function renderOptions(api) {
  const app = await renderShorten({ api });
  await toggleOptions(app.user);
  return app;
}

test('the title, tags and fallback are sent with the link', async () => {
  const { user, getCreatedFields } = await renderOptions();
  await fillField('Title', ' Menu ');
  await fillField('Tags', 'Print, flyer،print,');
  await fillField('Fallback link', 'example.org/closed');

  await submitUrl(user);

  expect(getCreatedFields()).toMatchObject([
    { title: 'Menu', tags: ['print', 'flyer'], fallbackUrl: 'example.org/closed' },
  ]);
});

test('the selected expiry time is sent with the link', async () => {
  const { user, getCreatedFields } = await renderOptions();
  await user.press(screen.getByRole('switch', { name: 'Expiry' }));
  await user.press(screen.getByRole('button', { name: /Change expiry/ }));
  await fillField('Expiry date and time', '2099-01-31T18:00:00Z');

  await submitUrl(user);

  expect(getCreatedFields()).toMatchObject([{ expiresAt: Date.UTC(2099, 0, 31, 18) }]);
});

test('a tag in use is added with one tap', async () => {
  const { user } = await renderOptions({
    'GET /tags': buildPage([{ name: 'print', linkCount: 3 }]),
  });
  await fillField('Tags', 'menu');

  await user.press(await screen.findByRole('checkbox', { name: 'print' }));

  expect(screen.getByLabelText('Tags')).toHaveDisplayValue('menu, print');
});

test('the UTM fields read the query of the URL', async () => {
  await renderOptions();

  await fillField('Long link', 'example.org/?utm_medium=print+ad');

  expect(screen.getByLabelText('Medium')).toHaveDisplayValue('print ad');
});

test('a UTM field changes only its own parameter', async () => {
  await renderOptions();
  await fillField('Long link', 'example.org/?key=x%2fy&flag#12');

  await fillField('Source', 'poster');

  expect(getUrlField()).toHaveDisplayValue('example.org/?key=x%2fy&flag&utm_source=poster#12');
});

test('an error in a collapsed option expands the options', async () => {
  const { user } = await renderOptions({
    'POST /links': refuse(422, 'host_blocked', { field: 'fallbackUrl' }),
  });
  await fillField('Long link', 'example.org');
  await fillField('Fallback link', 'evil.example');
  await toggleOptions(user);

  await user.press(getShortenButton());

  expect(await screen.findByText('Links to this site aren’t allowed.')).toBeOnTheScreen();
});

test('the options collapse after a link is created', async () => {
  const { user } = await renderOptions();

  await submitUrl(user);

  expect(screen.getByRole('button', { name: /More options/ })).toBeCollapsed();
});
