import { normalizeSearchText } from './text';

function matchesSearch(link, searchText) {
  const isPartOfField = [link.title ?? '', link.slug, link.longUrl].some((field) =>
    normalizeSearchText(field).includes(searchText),
  );
  // Every short URL contains the host, so only a search with a slug is compared with it.
  const isShortUrl =
    searchText.includes('/') && normalizeSearchText(link.shortUrl).endsWith(searchText);
  return isPartOfField || isShortUrl;
}

/** Applies the filters of `GET /links` to saved `links`, which are ordered newest first. */
export function filterLinks(links, { search, tag, sort }) {
  const searchText = normalizeSearchText(search);
  const matches = links.filter(
    (link) => (!tag || link.tags.includes(tag)) && matchesSearch(link, searchText),
  );
  return sort === 'clicks'
    ? matches.sort((first, second) => second.clicks - first.clicks)
    : matches;
}
