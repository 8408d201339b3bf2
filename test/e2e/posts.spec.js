import { expect, test } from './support/fixtures';

/** Creates a user with one public link, whose title is unique among parallel tests. */
async function createAuthor(createMember) {
  const author = await createMember();
  const handle = `@${author.user.username}`;
  const post = await author.createLink({ title: `Post by ${handle}`, isPublic: true });
  return { ...author, handle, post };
}

async function selectPostOption(app, post, name) {
  await app.getByRole('button', { name: `Options for ${post.title}` }).click();
  await app.getByRole('button', { name }).click();
}

test('acceptance check 10: a profile lists only the public links of its user', async ({
  app,
  member,
  createMember,
}) => {
  const author = await createAuthor(createMember);
  await author.createLink({ title: 'Private notes' });
  await member.createLink({ title: 'Post by someone else', isPublic: true });
  await app.open({ member, route: 'Explore' });

  await app.getByRole('link', { name: author.handle, exact: true }).click();

  await expect(app.getByRole('heading', { name: author.handle })).toBeVisible();
  await expect(app.getByRole('link', { name: /^Open / })).toHaveText([
    new RegExp(author.post.title),
  ]);
});

test('a guest reads the timeline, a profile and a post, then returns to sign-in', async ({
  app,
  createMember,
}) => {
  const { handle, post } = await createAuthor(createMember);
  await app.open();

  await app.getByRole('button', { name: 'Browse public links' }).click();
  await app.getByRole('link', { name: handle, exact: true }).click();
  await expect(app.getByRole('heading', { name: handle })).toBeVisible();
  await app.getByRole('button', { name: `Details of ${post.title}` }).click();
  await expect(app.getByText(post.longUrl)).toBeVisible();
  await app.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(app.getByRole('button', { name: 'Browse public links' })).toBeVisible();
});

test('the margin of a card opens its post', async ({ app, page, member, createMember }) => {
  const { user, post } = await createAuthor(createMember);
  await app.open({ member, route: ['Profile', { username: user.username }] });
  const preview = await app.getByRole('link', { name: `Open ${post.title}` }).boundingBox();

  await page.mouse.click(preview.x + preview.width / 2, preview.y + preview.height + 5);

  await expect(app.getByText(post.longUrl)).toBeVisible();
});

test('a report is mailed to the team', async ({ app, member, createMember }) => {
  const { post } = await createAuthor(createMember);
  await app.open({ member, route: 'Explore' });
  await selectPostOption(app, post, 'Report post');
  await app.getByRole('radio', { name: 'Spam' }).click();

  await app.getByRole('button', { name: 'Send report' }).click();

  await expect
    .poll(async () => (await member.api.get('/app/dev/mail?to=support@atajo.example')).text())
    .toContain(post.shortUrl);
});

test('a block hides the posts of a user', async ({ app, member, createMember }) => {
  const { handle, post } = await createAuthor(createMember);
  await app.open({ member, route: 'Explore' });
  await selectPostOption(app, post, `Block ${handle}`);

  await app.getByRole('button', { name: 'Block', exact: true }).click();

  await expect(app.getByText(post.title)).toBeHidden();
});

test('an unblock in Settings restores the posts of a user', async ({
  app,
  member,
  createMember,
}) => {
  const { handle, post, user } = await createAuthor(createMember);
  await member.api.put(`/api/me/blocks/${user.username}`);
  await app.open({ member, route: 'Explore' });
  await app.navigate('Settings');
  await app.getByRole('button', { name: 'Blocked users' }).click();

  await app.getByRole('button', { name: `Unblock ${handle}` }).click();
  await expect(app.getByText('Nobody is blocked')).toBeVisible();
  await app.navigate('Explore');

  await expect(app.getByText(post.title)).toBeVisible();
});

test('a visitor reports a short link on the web page', async ({ page, server, member }) => {
  const link = await member.createLink();
  await page.goto(`${server.url}/app/report`);
  await page.getByLabel('Short link').fill(link.shortUrl);

  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByRole('heading', { name: 'Thank you for your report' })).toBeVisible();
});
