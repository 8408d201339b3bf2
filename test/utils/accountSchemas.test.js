import {
  codeSchema,
  emailSchema,
  passwordChangeSchema,
  signInSchema,
  supportSchema,
  usernameSchema,
} from '../../src/utils/accountSchemas';

test.each([
  [' ana@example.com ', true],
  ['ana+menu@bücher.example', true],
  ['', false],
  ['ana@example', false],
  ['ana example@example.com', false],
])('the e-mail address "%s" is valid: %s', (email, expected) => {
  expect(emailSchema.isValidSync({ email })).toBe(expected);
});

test.each([
  ['x', 7, false],
  ['x', 8, true],
  ['x', 128, true],
  ['x', 129, false],
  ['🔑', 4, false],
  ['🔑', 128, true],
])('a password of "%s" repeated %i times is valid: %s', (character, count, expected) => {
  const values = { email: 'ana@example.com', password: character.repeat(count) };

  expect(signInSchema.isValidSync(values)).toBe(expected);
});

test('a password keeps its surrounding spaces', () => {
  expect(signInSchema.cast({ password: ' correct horse ' }).password).toBe(' correct horse ');
});

test.each([
  [true, false],
  [false, true],
])('with hasPassword %s, an empty current password is valid: %s', (hasPassword, expected) => {
  const values = { currentPassword: '', newPassword: 'battery staple' };

  expect(passwordChangeSchema.isValidSync(values, { context: { hasPassword } })).toBe(expected);
});

test.each([
  ['012345', true],
  [' 123 456 ', true],
  ['۱۲۳۴۵۶', true],
  ['12345', false],
  ['12345a', false],
])('the code "%s" is valid: %s', (code, expected) => {
  expect(codeSchema.isValidSync({ code })).toBe(expected);
});

test('a username is trimmed, lowercased and stripped of a leading @', () => {
  expect(usernameSchema.validateSync({ username: ' @Cafe_2 ' })).toEqual({ username: 'cafe_2' });
});

test.each(['ab', 'a'.repeat(21), 'café', 'cafe andino'])('the username "%s" is invalid', (text) => {
  expect(usernameSchema.isValidSync({ username: text })).toBe(false);
});

test.each([
  [5000, true],
  [5001, false],
])('a support message of %i characters is valid: %s', (length, expected) => {
  expect(supportSchema.isValidSync({ message: 'x'.repeat(length) })).toBe(expected);
});
