import { buildPage } from '../support/factories';
import { buildPost, buildProfile } from '../support/postFactories';
import { test } from './support/fixtures';
import { holdRequests, refuseRequests, stubReplies } from './support/replies';

const USERNAME = 'trail_notes';
const handle = `@${USERNAME}`;
const title = 'Walking the Quilotoa loop';
const LONG_POST = buildPost({
  username: 'wwww_mountain_makers',
  shortUrl: `https://links.cafeandino.example/${'autumn-menu-'.repeat(2)}winter`,
  longUrl: `https://www.bank.example.${'secure-login.'.repeat(3)}example/${'page/'.repeat(20)}`,
  title: 'Pour-over workshop: tickets, dates and everything else you need to know before you come',
});

test('Explore and its sheets', async ({ app, demoMember, t, capture }) => {
  await app.open({ member: demoMember, route: 'Explore' });
  await app.getByText(title).waitFor();
  await capture('explore');

  await app.getByRole('button', { name: t('posts.card.options', { title }) }).click();
  await app.getByText(t('posts.menu.share')).waitFor();
  await capture('explore-menu');

  await app.getByRole('button', { name: t('posts.block.action', { handle }) }).click();
  await app.getByText(t('posts.block.message')).waitFor();
  await capture('explore-block');
});

test('Explore without posts', async ({ app, page, demoMember, t, capture }) => {
  await refuseRequests(page, '**/api/explore');
  const releaseRequests = await holdRequests(page, '**/api/explore');
  await app.open({ member: demoMember, route: 'Explore' });
  await app.getByRole('progressbar').waitFor();
  await capture('explore-loading');

  releaseRequests();
  await app.getByText(t('common.errorTitle')).waitFor();
  await capture('explore-error');

  await stubReplies(page, '**/api/explore', buildPage());
  await app.getByRole('button', { name: t('common.retry') }).click();
  await app.getByText(t('posts.empty.title')).waitFor();
  await capture('explore-empty');
});

test('guest screens with long values', async ({ app, page, t, capture }) => {
  const { username } = LONG_POST;
  await stubReplies(page, '**/api/explore', buildPage([LONG_POST, buildPost({ id: 8 })]));
  await stubReplies(page, '**/api/users/*', buildProfile({ username, items: [LONG_POST] }));
  await stubReplies(page, '**/api/posts/*', LONG_POST);
  await app.open({ route: 'GuestExplore' });
  await app.getByText(LONG_POST.title).waitFor();
  await capture('explore-guest');

  await app.navigate('Post', { postId: LONG_POST.id });
  await app.getByText(LONG_POST.longUrl).waitFor();
  await capture('post-guest');

  await app.navigate('Profile', { username });
  await app.getByRole('button', { name: t('posts.card.details', LONG_POST) }).waitFor();
  await app.setOffline(true);
  await app.getByText(t('posts.offline')).waitFor();
  await capture('profile-guest-offline');
});

test('Profile', async ({ app, page, demoMember, t, capture }) => {
  const releaseRequests = await holdRequests(page, '**/api/users/*');
  await app.open({ member: demoMember, route: ['Profile', { username: USERNAME }] });
  await app.getByRole('progressbar').waitFor();
  await capture('profile-loading');

  releaseRequests();
  await app.getByText(title).waitFor();
  await capture('profile');

  await app.navigate('Profile', { username: 'nobody' });
  await app.getByText(t('posts.profile.missingTitle')).waitFor();
  await capture('profile-missing');

  await stubReplies(page, '**/api/users/newcomer', buildProfile({ items: [] }));
  await app.navigate('Profile', { username: 'newcomer' });
  await app.getByText(t('posts.empty.title')).waitFor();
  await capture('profile-empty');

  await app.getByRole('button', { name: t('posts.card.options', { title: '@newcomer' }) }).click();
  await app.getByText(t('posts.report.user')).waitFor();
  await capture('profile-menu');
});

test('Post', async ({ app, page, demoMember, t, capture }) => {
  await app.open({ member: demoMember, route: 'Explore' });
  await app.getByRole('button', { name: t('posts.card.details', { title }) }).click();
  await app.getByText(t('posts.post.destination'), { exact: true }).waitFor();
  await capture('post');

  const releaseRequests = await holdRequests(page, '**/api/posts/*');
  await app.navigate('Post', { postId: 999_999 });
  await app.getByRole('progressbar').waitFor();
  await capture('post-loading');

  releaseRequests();
  await app.getByText(t('posts.post.missingTitle')).waitFor();
  await capture('post-missing');
});

test('Blocked users', async ({ app, page, member, t, capture }) => {
  await member.api.put(`/api/me/blocks/${USERNAME}`);
  await member.api.put('/api/me/blocks/city_cycling');
  const releaseRequests = await holdRequests(page, '**/api/me/blocks');
  await app.open({ member, route: 'BlockedUsers' });
  await app.getByRole('progressbar').waitFor();
  await capture('blocked-users-loading');

  releaseRequests();
  await app.getByText(handle).waitFor();
  await capture('blocked-users');

  await app.getByText(handle).click();
  await app.getByText(t('posts.profile.blockedTitle')).waitFor();
  await capture('profile-blocked');

  await app.getByRole('button', { name: t('common.back'), exact: true }).click();
  await app.getByRole('button', { name: t('posts.unblock.label', { handle }) }).click();
  await app
    .getByRole('button', { name: t('posts.unblock.label', { handle: '@city_cycling' }) })
    .click();
  await app.getByText(t('posts.blockedUsers.emptyTitle')).waitFor();
  await capture('blocked-users-empty');
});

test('Report', async ({ app, page, member, t, capture }) => {
  await app.open({ member, route: ['Report', { username: USERNAME }] });
  const submitButton = app.getByRole('button', { name: t('posts.report.submit') });
  await submitButton.click();
  await app.getByText(t('posts.report.reasonRequired')).waitFor();
  await capture('report-error');

  const releaseRequests = await holdRequests(page, '**/reports');
  await app.getByRole('radio', { name: t('posts.report.reasons.phishing') }).click();
  await submitButton.click();
  await capture('report-submitting');

  releaseRequests();
  await app.getByText(t('posts.report.sentTitle')).waitFor();
  await capture('report-sent');
});
