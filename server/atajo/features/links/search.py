"""The search box of My links, as a condition on `links` and its parameter values."""

import string
from urllib.parse import quote

from sqlalchemy import ColumnElement, Text, and_, bindparam, func, literal_column, or_
from sqlmodel import Session, col

from atajo.core.errors import InvalidInputError
from atajo.core.urls import parse_web_address
from atajo.features.links.short_urls import resolve_short_url
from atajo.models.link import ACCENT_PATTERN, Link


def match_pattern(parameter_name: str) -> ColumnElement[bool]:
    """Fold the case and accents of a LIKE pattern as `Link.search_text` does."""
    decomposed = func.normalize(bindparam(parameter_name, type_=Text), literal_column("NFD"))
    folded = func.lower(func.regexp_replace(decomposed, ACCENT_PATTERN, "", "g"))
    return col(Link.search_text).like(folded)


# Part of a title, slug or destination, or a whole short URL. While it plans, PostgreSQL drops a
# pattern that repeats the first and a comparison with NULL.
MATCHES_SEARCH = or_(
    match_pattern("pattern"),
    match_pattern("encoded_pattern"),
    and_(col(Link.domain) == bindparam("domain"), col(Link.slug) == bindparam("slug")),
)


def build_search_parameters(session: Session, search: str) -> dict[str, str | None]:
    domain, slug = find_short_url_key(session, search) or (None, None)
    return {
        "pattern": build_like_pattern(search),
        # A destination is stored percent-encoded.
        "encoded_pattern": build_like_pattern(quote(search, safe=string.punctuation)),
        "domain": domain,
        "slug": slug,
    }


def build_like_pattern(text: str) -> str:
    escaped_text = text.replace("\\", "\\\\").replace("%", "\\%").replace("_", "\\_")
    return f"%{escaped_text}%"


def find_short_url_key(session: Session, search: str) -> tuple[str, str] | None:
    if "/" not in search:
        return None
    try:
        return resolve_short_url(session, parse_web_address(search))
    except InvalidInputError:
        return None
