import { getDisplayHost } from '../../utils/displayUrl';

export function getPostTitle(post) {
  return post.title ?? getDisplayHost(post.longUrl);
}

export function formatHandle(username) {
  return `@${username}`;
}
