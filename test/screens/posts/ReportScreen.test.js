import { screen, waitFor } from '@testing-library/react-native';

import { OFFLINE } from '../../support/apiStub';
import { renderApp } from '../../support/renderApp';

const POST_REPORT_ROUTE = 'POST /posts/7/reports';
const USER_REPORT_ROUTE = 'POST /users/trail_notes/reports';

function renderReport(params = { postId: 7 }, reply = null) {
  return renderApp({
    route: ['Report', { username: 'trail_notes', ...params }],
    api: { [POST_REPORT_ROUTE]: reply, [USER_REPORT_ROUTE]: reply },
  });
}

async function sendSpamReport(user, comment = '') {
  await user.press(screen.getByRole('radio', { name: 'Spam' }));
  await user.paste(screen.getByLabelText('Details (optional)'), comment);
  await user.press(screen.getByRole('button', { name: 'Send report' }));
}

test.each([
  [POST_REPORT_ROUTE, { postId: 7 }],
  [USER_REPORT_ROUTE, {}],
])('sends the reason and comment to %s', async (route, params) => {
  const { api, user } = await renderReport(params);

  await sendSpamReport(user, ' Posted ten times ');

  await screen.findByText('Thank you for your report');
  expect(api.getRequests(route).map((request) => request.body)).toEqual([
    { reason: 'spam', comment: 'Posted ten times' },
  ]);
});

test('requires a reason', async () => {
  const { user } = await renderReport();

  await user.press(screen.getByRole('button', { name: 'Send report' }));

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

test('keeps the comment when sending fails', async () => {
  const { user } = await renderReport(undefined, OFFLINE);

  await sendSpamReport(user, 'Posted ten times');

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue('Posted ten times');
});

test('asks before discarding a comment', async () => {
  const { user } = await renderReport();
  await user.paste(screen.getByLabelText('Details (optional)'), 'Posted ten times');

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('blocks the reported user from the confirmation', async () => {
  const { api, user } = await renderReport();
  api.stub('PUT /me/blocks/trail_notes', null);
  await sendSpamReport(user);
  await user.press(await screen.findByRole('button', { name: 'Block @trail_notes' }));

  await user.press(screen.getByRole('button', { name: 'Block' }));

  await waitFor(() => expect(api.getRequests('PUT /me/blocks/trail_notes')).toHaveLength(1));
});
