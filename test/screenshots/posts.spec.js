import { buildPage } from '../support/factories';
import { buildPost, buildProfile } from '../support/postFactories';
import { expect, test } from './support/fixtures';

const USERNAME = 'trail_notes';
const handle = `@${USERNAME}`;
const title = 'Walking the Quilotoa loop';
const LONG_POST = buildPost({
  username: 'w'.repeat(20),
  shortUrl: `https://links.cafeandino.example/${'autumn-menu-'.repeat(2)}winter`,
  longUrl: `https://www.bank.example.${'secure-login.'.repeat(3)}example/${'page/'.repeat(20)}`,
  title: 'Pour-over workshop: tickets, dates and everything else you need to know before you come',
});

function replyWith(page, pattern, json) {
  return page.route(pattern, (route) => route.fulfill({ json }));
}

test('Explore and its sheets', async ({ app, demoMember, t, capture }) => {
  await app.open({ member: demoMember, route: 'Explore' });
  await expect(app.getByText(title)).toBeVisible();
  await capture('explore');
  await app.getByRole('button', { name: t('posts.card.options', { title }) }).click();
  await capture('explore-menu');
  await app.getByRole('button', { name: t('posts.block.action', { handle }) }).click();
  await expect(app.getByText(t('posts.block.message'))).toBeVisible();
  await capture('explore-block');
});

test('Explore without posts', async ({ app, page, demoMember, t, capture }) => {
  const heldRoute = new Promise((resolve) => page.route('**/api/explore', resolve));
  await app.open({ member: demoMember, route: 'Explore' });
  await expect(app.getByRole('progressbar')).toBeVisible();
  await capture('explore-loading');
  await (await heldRoute).fulfill({ json: buildPage() });
  await expect(app.getByText(t('posts.empty.title'))).toBeVisible();
  await capture('explore-empty');
});

test('a guest with long text, then offline', async ({ app, page, t, capture }) => {
  await replyWith(page, '**/api/explore', buildPage([LONG_POST, buildPost({ id: 8 })]));
  await replyWith(page, '**/api/posts/*', LONG_POST);
  await app.open({ route: 'GuestExplore' });
  await expect(app.getByText(LONG_POST.title)).toBeVisible();
  await app.setOffline(true);
  await expect(app.getByText(t('posts.offline'))).toBeVisible();
  await capture('explore-guest-offline');
  await app.navigate('Post', { postId: LONG_POST.id });
  await capture('post-guest-long');
});

test('Profile and Post', async ({ app, demoMember, t, capture }) => {
  await app.open({ member: demoMember, route: ['Profile', { username: USERNAME }] });
  await expect(app.getByText(title)).toBeVisible();
  await capture('profile');
  await app.getByRole('button', { name: t('posts.card.details', { title }) }).click();
  await capture('post');
  await app.navigate('Post', { postId: 999_999 });
  await expect(app.getByText(t('posts.post.missingTitle'))).toBeVisible();
  await capture('post-missing');
  await app.navigate('Profile', { username: 'nobody' });
  await expect(app.getByText(t('posts.profile.missingTitle'))).toBeVisible();
  await capture('profile-missing');
});

test('Blocked users and profiles without posts', async ({ app, page, member, t, capture }) => {
  await replyWith(page, '**/api/users/newcomer', buildProfile({ items: [] }));
  await app.open({ member, route: 'BlockedUsers' });
  await expect(app.getByText(t('posts.blockedUsers.emptyTitle'))).toBeVisible();
  await capture('blocked-users-empty');
  await app.navigate('Settings');
  await member.api.put(`/api/me/blocks/${USERNAME}`);
  await member.api.put('/api/me/blocks/city_cycling');
  await app.navigate('BlockedUsers');
  await expect(app.getByText(handle)).toBeVisible();
  await capture('blocked-users');
  await app.getByText(handle).click();
  await expect(app.getByText(t('posts.profile.blockedTitle'))).toBeVisible();
  await capture('profile-blocked');
  await app.navigate('Profile', { username: 'newcomer' });
  await expect(app.getByText(t('posts.empty.title'))).toBeVisible();
  await capture('profile-empty');
});

test('Report', async ({ app, member, t, capture }) => {
  await app.open({ member, route: ['Report', { username: USERNAME }] });
  await app.getByRole('radio', { name: t('posts.report.reasons.phishing') }).click();
  await capture('report');
  await app.getByRole('button', { name: t('posts.report.submit') }).click();
  await expect(app.getByText(t('posts.report.sentTitle'))).toBeVisible();
  await capture('report-sent');
});
