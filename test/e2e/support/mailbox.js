import { expect } from '@playwright/test';

/** Waits for the dev server to send `recipient` a matching mail, and returns the latest one. */
export async function waitForMail(request, recipient, subjectPattern) {
  async function findMail() {
    const url = `${process.env.ATAJO_SERVER_URL}/app/dev/mail`;
    const messages = await (await request.get(url, { params: { to: recipient } })).json();
    return messages.findLast(({ subject }) => subjectPattern.test(subject));
  }
  await expect.poll(findMail).toBeDefined();
  return findMail();
}

export async function waitForCode(request, recipient, subjectPattern) {
  const { text } = await waitForMail(request, recipient, subjectPattern);
  return text.match(/\d{6}/)[0];
}
