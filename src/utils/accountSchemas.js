import { object, string } from 'yup';

import { countCodePoints } from './text';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_MESSAGE_LENGTH = 5000;

// The server has the full rules. This one rejects a typo before it counts against the rate limit.
const email = string()
  .trim()
  .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'errors.email_invalid');

const password = string().test('length', 'errors.password_length', (text) => {
  const length = countCodePoints(text);
  return length >= MIN_PASSWORD_LENGTH && length <= MAX_PASSWORD_LENGTH;
});

const currentPassword = string().when('$hasPassword', {
  is: true,
  then: (schema) => schema.required('account.fields.currentPasswordRequired'),
});

// Persian and Hindi keypads type their own digits, which the server accepts.
const code = string()
  .transform((text) => text.replace(/\s/g, ''))
  .matches(/^\p{Nd}{6}$/u, 'account.code.incomplete');

export const signInSchema = object({ email, password });

export const emailSchema = object({ email });

export const codeSchema = object({ code });

export const passwordResetSchema = object({ code, password });

/** Takes `hasPassword` in its context. */
export const passwordChangeSchema = object({ currentPassword, newPassword: password });

/** Takes `hasPassword` in its context. */
export const emailChangeSchema = object({ email, currentPassword });

export const usernameSchema = object({
  username: string()
    .transform((text) => text.trim().replace(/^@/, '').toLowerCase())
    .matches(/^[a-z0-9_]{3,20}$/, 'errors.username_invalid'),
});

export const supportSchema = object({
  message: string()
    .trim()
    .required('account.support.messageRequired')
    .test(
      'length',
      'account.support.messageTooLong',
      (text) => countCodePoints(text) <= MAX_MESSAGE_LENGTH,
    ),
});
