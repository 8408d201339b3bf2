"""The search box of My links, as a condition on `links`."""

import string
from urllib.parse import quote

from sqlalchemy import ColumnElement, and_, func, literal_column, or_
from sqlmodel import Session, col

from atajo.core.errors import InvalidInputError
from atajo.core.urls import parse_web_address
from atajo.features.links.short_urls import resolve_short_url
from atajo.models.link import ACCENT_PATTERN, Link


def match_search(session: Session, search: str) -> ColumnElement[bool]:
    """Match part of a title, slug or destination, or a whole short URL."""
    # A destination is stored percent-encoded, so that spelling is tried too.
    spellings = dict.fromkeys([search, quote(search, safe=string.punctuation)])
    conditions = [match_substring(spelling) for spelling in spellings]
    if short_url_key := find_short_url_key(session, search):
        domain, slug = short_url_key
        conditions.append(and_(col(Link.domain) == domain, col(Link.slug) == slug))
    return or_(*conditions)


def match_substring(text: str) -> ColumnElement[bool]:
    """Fold case and accents as `Link.search_text` does, then escape the wildcards of LIKE."""
    pattern = text.replace("\\", "\\\\").replace("%", "\\%").replace("_", "\\_")
    decomposed_pattern = func.normalize(f"%{pattern}%", literal_column("NFD"))
    folded_pattern = func.lower(func.regexp_replace(decomposed_pattern, ACCENT_PATTERN, "", "g"))
    return col(Link.search_text).like(folded_pattern)


def find_short_url_key(session: Session, search: str) -> tuple[str, str] | None:
    if "/" not in search:
        return None
    try:
        return resolve_short_url(session, parse_web_address(search))
    except InvalidInputError:
        return None
