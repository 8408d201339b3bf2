"""Titles and tags."""

from collections.abc import Iterable

from atajo.core.errors import InvalidInputError
from atajo.core.text import collapse_whitespace

MAX_TITLE_LENGTH = 200
MAX_TAG_LENGTH = 50
MAX_TAG_COUNT = 20


def normalize_title(text: str | None) -> str | None:
    """Return one line of at most MAX_TITLE_LENGTH characters, or None for blank text."""
    title = collapse_whitespace(text or "")
    if len(title) > MAX_TITLE_LENGTH:
        return title[: MAX_TITLE_LENGTH - 1].rstrip() + "…"
    return title or None


def normalize_tags(texts: Iterable[str]) -> list[str]:
    """Return distinct lowercase tags. A comma separates tags, as it does in an exported file."""
    names = (collapse_whitespace(name).lower() for text in texts for name in text.split(","))
    tags = list(dict.fromkeys(filter(None, names)))
    if len(tags) > MAX_TAG_COUNT or any(len(tag) > MAX_TAG_LENGTH for tag in tags):
        raise InvalidInputError(
            "tags_invalid",
            f"tags may hold up to {MAX_TAG_COUNT} tags of up to {MAX_TAG_LENGTH} characters.",
            {"field": "tags"},
        )
    return tags
