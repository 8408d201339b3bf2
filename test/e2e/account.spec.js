import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { fillFields, pressButton, submitForm } from './support/forms';
import { waitForCode, waitForMail } from './support/mailbox';

const NEW_PASSWORD = 'battery staple';

function generateUsername() {
  return `new_${randomUUID().slice(0, 8)}`;
}

function signIn(app, { email, password }) {
  return submitForm(app, { 'E-mail': email, Password: password }, 'Continue');
}

function getShortenHeading(app) {
  return app.getByRole('heading', { name: 'Shorten' });
}

async function getLoginStatus(request, server, data) {
  return (await request.post(`${server.url}/api/auth/login`, { data })).status();
}

async function getRedirectStatus(request, link) {
  return (await request.get(link.shortUrl, { maxRedirects: 0 })).status();
}

async function deleteAccount(app) {
  await app.getByRole('button', { name: 'Delete account' }).click();
  await app.getByRole('button', { name: 'Delete my account' }).click();
  await app.getByText('Forgot password?').waitFor();
}

test('a new address signs up, picks a username and reaches Shorten', async ({ app }) => {
  const name = generateUsername();
  await app.open();

  await signIn(app, { email: `${name}@example.com`, password: NEW_PASSWORD });
  await submitForm(app, { Username: name }, 'Continue');

  await expect(getShortenHeading(app)).toBeVisible();
});

test('a member stays signed in after a restart', async ({ app, member }) => {
  await app.open();
  await signIn(app, member);
  await getShortenHeading(app).waitFor();

  await app.restart();

  await expect(getShortenHeading(app)).toBeVisible();
});

test('a wrong password shows an error', async ({ app, member }) => {
  await app.open();

  await signIn(app, { ...member, password: 'wrong password' });

  await expect(app.getByText('That password is wrong')).toBeVisible();
});

for (const provider of ['Apple', 'Google']) {
  test(`${provider} sign-in creates an account`, async ({ app }) => {
    const name = generateUsername();
    await app.open({ fakeOptions: { signInSubject: name } });

    await app.getByRole('button', { name: `Continue with ${provider}` }).click();
    await submitForm(app, { Username: name }, 'Continue');

    await expect(getShortenHeading(app)).toBeVisible();
  });
}

test('a mailed code resets the password', async ({ app, member, request }) => {
  await app.open();
  await submitForm(app, { 'E-mail': member.email }, 'Forgot password?');
  await pressButton(app, 'Send code');
  const code = await waitForCode(request, member.email, /Reset/);

  await submitForm(app, { '6-digit code': code, 'New password': NEW_PASSWORD }, 'Save and sign in');

  await expect(getShortenHeading(app)).toBeVisible();
});

test('the code from sign-up confirms the address', async ({ app, member, request }) => {
  await app.open({ member, route: 'ConfirmEmail' });
  const code = await waitForCode(request, member.email, /Confirm/);

  await fillFields(app, { '6-digit code': code });

  await expect(app.getByText('E-mail confirmed')).toBeVisible();
});

test('a changed password logs in', async ({ app, member, request, server }) => {
  await app.open({ member, route: 'ChangePassword' });

  const fields = { 'Current password': member.password, 'New password': NEW_PASSWORD };
  await submitForm(app, fields, 'Save');
  await app.getByText('Password saved').waitFor();

  const credentials = { email: member.email, password: NEW_PASSWORD };
  expect(await getLoginStatus(request, server, credentials)).toBe(200);
});

test('an address that is corrected from Settings logs in', async ({
  app,
  member,
  request,
  server,
}) => {
  const email = `${generateUsername()}@example.com`;
  await app.open({ member, route: 'Settings' });

  await pressButton(app, 'Change e-mail');
  await submitForm(app, { 'New e-mail': email, 'Current password': member.password }, 'Send code');
  await fillFields(app, { '6-digit code': await waitForCode(request, email, /new/) });
  await app.getByText('E-mail saved').waitFor();

  expect(await getLoginStatus(request, server, { email, password: member.password })).toBe(200);
});

test('a support message reaches the team', async ({ app, member, request }) => {
  await app.open({ member, route: 'Support' });

  await submitForm(app, { Message: 'My QR code is blurry.' }, 'Send message');
  await app.getByText('Message sent').waitFor();

  const { text } = await waitForMail(request, 'support@atajo.example', /Support ticket/);
  expect(text).toContain('My QR code is blurry.');
});

test('deleting the account stops its links', async ({ app, member, request }) => {
  const link = await member.createLink();
  await app.open({ member, route: 'DeleteAccount' });

  await deleteAccount(app);

  await expect.poll(() => getRedirectStatus(request, link)).toBe(410);
});

test('signing in to a deleted account says how to cancel', async ({ app, member }) => {
  await app.open({ member, route: 'DeleteAccount' });
  await deleteAccount(app);

  await signIn(app, member);

  await expect(app.getByText(/To cancel, write to support@atajo\.example/)).toBeVisible();
});

test('the web page deletes an account without the app', async ({
  page,
  member,
  request,
  server,
}) => {
  const link = await member.createLink();
  await page.goto(`${server.url}/app/delete-account`);

  await submitForm(page, { 'E-mail of your account': member.email }, 'Send me a code');
  const code = await waitForCode(request, member.email, /deletion/);
  await submitForm(page, { '6-digit code': code }, 'Delete my account');

  await expect.poll(() => getRedirectStatus(request, link)).toBe(410);
});
