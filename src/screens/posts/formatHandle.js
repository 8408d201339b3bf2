export function formatHandle(username) {
  return `@${username}`;
}
