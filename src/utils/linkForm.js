import { object, string } from 'yup';

import { countCodePoints } from './text';
import { getUrlErrorCode } from './webAddresses';

export const MAX_TITLE_LENGTH = 200;
const MAX_TAG_COUNT = 20;
const MAX_TAG_LENGTH = 50;
const SLUG_PATTERN = /^[\w-]{3,30}$/;

/** The values of the Shorten form. `tags` is the text of its field. */
export const EMPTY_LINK_VALUES = {
  longUrl: '',
  slug: '',
  isPublic: false,
  title: '',
  tags: '',
  expiresAt: null,
  fallbackUrl: '',
};

/** Returns the distinct lowercase tags in `text`, separated by Latin, Persian or Chinese commas. */
export function parseTags(text) {
  const names = text.split(/[,،，、]/).map((name) => name.trim().toLowerCase());
  return [...new Set(names.filter(Boolean))];
}

export function formatTags(tags) {
  return tags.join(', ');
}

function areTagsValid(text) {
  const tags = parseTags(text);
  return (
    tags.length <= MAX_TAG_COUNT && tags.every((tag) => countCodePoints(tag) <= MAX_TAG_LENGTH)
  );
}

const urlSchema = string()
  .trim()
  .test('url', (text, { createError }) => {
    const code = text && getUrlErrorCode(text);
    return code ? createError({ message: `errors.${code}` }) : true;
  });

export const linkSchema = object({
  longUrl: urlSchema.required('links.urlRequired'),
  slug: string()
    .trim()
    .matches(SLUG_PATTERN, { message: 'errors.slug_invalid', excludeEmptyString: true }),
  title: string().trim(),
  tags: string().test('tags', 'errors.tags_invalid', areTagsValid),
  fallbackUrl: urlSchema,
});

/** Converts form values to the fields of `POST /links` or `PATCH /links/:id`. */
export function toLinkFields(values) {
  const entries = Object.entries(values).map(([name, value]) => [
    name,
    value === '' ? null : value,
  ]);
  return { ...Object.fromEntries(entries), tags: parseTags(values.tags) };
}

/** Returns the values of the edit form. A title that came from the page is not the member's. */
export function toEditValues(link) {
  return {
    longUrl: link.longUrl,
    title: link.isCustomTitle ? link.title : '',
    tags: formatTags(link.tags),
    isPaused: link.isPaused,
    expiresAt: link.expiresAt,
    fallbackUrl: link.fallbackUrl ?? '',
  };
}

/** Returns only the changed fields, so that a save cannot undo an edit from another device. */
export function getChangedFields(initialValues, values) {
  const entries = Object.entries(toLinkFields(values));
  return Object.fromEntries(entries.filter(([name]) => values[name] !== initialValues[name]));
}
