const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Counts code points, as the server does; `length` counts an emoji twice. */
export function countCodePoints(text) {
  return [...text].length;
}

/** Returns `text` in lowercase and without accents. */
export function normalizeSearchText(text) {
  return text.normalize('NFD').replace(COMBINING_MARK_PATTERN, '').toLowerCase();
}
