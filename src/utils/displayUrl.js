export function removeScheme(url) {
  return url.replace(/^https?:\/\//i, '');
}

/** Returns the host of an absolute `url` without `www.`. */
export function getDisplayHost(url) {
  return removeScheme(url)
    .split(/[/?#]/, 1)[0]
    .replace(/^www\./i, '');
}

/** Returns the title of a link or post, or the host of its destination if it has none. */
export function getLinkTitle({ title, longUrl }) {
  return title ?? getDisplayHost(longUrl);
}

export function splitShortUrl(shortUrl) {
  const address = removeScheme(shortUrl);
  const slashIndex = address.lastIndexOf('/');
  return { host: address.slice(0, slashIndex), slug: address.slice(slashIndex + 1) };
}
