import { test } from './support/fixtures';

test('Settings', async ({ app, demoMember, capture }) => {
  await app.open({ member: demoMember, route: 'Settings' });
  await capture('settings');
});
