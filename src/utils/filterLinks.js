const ACCENT_PATTERN = /[\u0300-\u036f]/g;

function foldText(text) {
  return text.normalize('NFD').replace(ACCENT_PATTERN, '').toLowerCase();
}

function matchesSearch(link, foldedSearch) {
  const isPartOfField = [link.title ?? '', link.slug, link.longUrl].some((field) =>
    foldText(field).includes(foldedSearch),
  );
  // Every short URL contains the host, so only a search with a slug is compared with it.
  const isShortUrl = foldedSearch.includes('/') && foldText(link.shortUrl).endsWith(foldedSearch);
  return isPartOfField || isShortUrl;
}

/** Applies the filters of `GET /links` to saved `links`, which are ordered newest first. */
export function filterLinks(links, { search, tag, sort }) {
  const foldedSearch = foldText(search);
  const matches = links.filter(
    (link) => (!tag || link.tags.includes(tag)) && matchesSearch(link, foldedSearch),
  );
  return sort === 'clicks'
    ? matches.sort((first, second) => second.clicks - first.clicks)
    : matches;
}
