import { randomUUID } from 'node:crypto';

import { test as baseTest, expect } from '@playwright/test';

import { createAppDriver } from './appDriver';

export { expect };

async function readJson(response) {
  await expect(response).toBeOK();
  return response.json();
}

/** Returns a member with an authenticated `api`. `path` is the sign-up or the login route. */
export async function authenticateMember(playwright, path, credentials) {
  const baseURL = process.env.ATAJO_SERVER_URL;
  const guestApi = await playwright.request.newContext({ baseURL });
  const { token, user } = await readJson(await guestApi.post(path, { data: credentials }));
  const api = await playwright.request.newContext({
    baseURL,
    extraHTTPHeaders: { Authorization: `Bearer ${token}` },
  });

  async function createLink(fields) {
    const data = { longUrl: `https://example.com/${randomUUID()}`, ...fields };
    return readJson(await api.post('/api/links', { data }));
  }
  return { ...credentials, token, user, api, createLink };
}

async function signUpMember(playwright) {
  const username = `member_${randomUUID().slice(0, 8)}`;
  const credentials = { email: `${username}@example.com`, password: randomUUID() };
  const member = await authenticateMember(playwright, '/api/auth/signup', credentials);
  const user = await readJson(await member.api.put('/api/me/username', { data: { username } }));
  return { ...member, user };
}

export const test = baseTest.extend({
  direction: ['ltr', { option: true }],

  // Playwright requires a destructuring pattern as the first parameter.
  // eslint-disable-next-line no-empty-pattern
  server: ({}, provide) => provide({ url: process.env.ATAJO_SERVER_URL }),

  /** Creates a further account. */
  createMember: ({ playwright }, provide) => provide(() => signUpMember(playwright)),

  /** A new account with a username and no links. */
  member: async ({ createMember }, provide) => provide(await createMember()),

  app: async ({ page, server, direction }, provide) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
    const previewUrl = process.env.ATAJO_PREVIEW_URL;
    await provide(createAppDriver(page, { serverUrl: server.url, previewUrl, direction }));
    expect(uncaughtErrors).toEqual([]);
  },
});
