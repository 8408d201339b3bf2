import { expect, test } from './support/fixtures';

function getHostname(member) {
  return `go.${member.user.username.replace('_', '-')}.example`;
}

function publishRecords(member, token) {
  return member.api.put(`/app/dev/dns/${getHostname(member)}`, { data: { token } });
}

/** Adds the member's hostname in the app, and returns the token that the app shows. */
async function addDomain(app, member) {
  await app.open({ member, route: 'Domains' });
  await app.getByRole('button', { name: 'Add domain' }).click();
  await app.getByRole('textbox', { name: 'Domain' }).fill(`HTTPS://${getHostname(member)}/`);
  await app.getByRole('textbox', { name: 'Domain' }).press('Enter');
  return app.getByText(/^[\da-f]{24}$/).innerText();
}

async function addVerifiedDomain(app, member) {
  await publishRecords(member, await addDomain(app, member));
  await app.getByRole('button', { name: 'Verify', exact: true }).click();
  await expect(app.getByText('Verified', { exact: true })).toBeVisible();
}

async function openDomainPicker(app) {
  await app.navigate('Shorten');
  await app.getByRole('button', { name: /^Domain: / }).click();
}

test('acceptance check 11: a verified domain appears in the domain picker', async ({
  app,
  member,
}) => {
  await addVerifiedDomain(app, member);

  await openDomainPicker(app);

  await expect(app.getByRole('radio', { name: getHostname(member) })).toBeVisible();
});

test('a link redirects on its custom host', async ({ app, member }) => {
  await addVerifiedDomain(app, member);
  await openDomainPicker(app);
  await app.getByRole('radio', { name: getHostname(member) }).click();
  await app.getByRole('textbox', { name: 'Long link' }).fill('example.org/autumn-menu');
  await app.getByRole('textbox', { name: 'Custom name' }).fill('carta');
  await app.getByRole('button', { name: 'Shorten', exact: true }).click();
  await expect(app.getByRole('button', { name: 'Share', exact: true })).toBeVisible();

  const response = await member.api.get('/carta', {
    headers: { Host: getHostname(member) },
    maxRedirects: 0,
  });

  expect(response.headers().location).toBe('https://example.org/autumn-menu');
});

test('Retry verifies a domain after its wrong record is corrected', async ({ app, member }) => {
  const token = await addDomain(app, member);
  await publishRecords(member, 'another-value');
  await app.getByRole('button', { name: 'Verify', exact: true }).click();
  await expect(app.getByText('The TXT record has a different value.')).toBeVisible();
  await publishRecords(member, token);

  await app.getByRole('button', { name: 'Retry' }).click();

  await expect(app.getByText('Verified', { exact: true })).toBeVisible();
});
