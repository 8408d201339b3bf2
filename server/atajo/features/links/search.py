"""The search box of My links, as a condition on `links` and its parameter values."""

import string
from typing import Any, NamedTuple
from urllib.parse import quote
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BigInteger,
    ColumnElement,
    Text,
    and_,
    any_,
    bindparam,
    func,
    literal_column,
    or_,
)
from sqlmodel import Session, col, select

from atajo.core.errors import InvalidInputError
from atajo.core.urls import parse_web_address
from atajo.features.links.short_urls import resolve_short_url
from atajo.models.link import ACCENT_PATTERN, Link

SAMPLE_LINK_COUNT = 300
COMMON_SAMPLE_MATCH_COUNT = 3
MAX_RARE_MATCH_COUNT = 1000


class SearchFilter(NamedTuple):
    condition: ColumnElement[bool]
    parameters: dict[str, Any]


def match_pattern(parameter_name: str) -> ColumnElement[bool]:
    """Fold the case and accents of a LIKE pattern as `Link.search_text` does."""
    decomposed = func.normalize(bindparam(parameter_name, type_=Text), literal_column("NFD"))
    folded = func.lower(func.regexp_replace(decomposed, ACCENT_PATTERN, "", "g"))
    return col(Link.search_text).like(folded)


# Part of a title, slug or destination, or a whole short URL. While it plans, PostgreSQL drops a
# pattern that repeats the first and a comparison with NULL.
MATCHES_TEXT = or_(
    match_pattern("pattern"),
    match_pattern("encoded_pattern"),
    and_(col(Link.domain) == bindparam("domain"), col(Link.slug) == bindparam("slug")),
)
MATCHES_IDS = col(Link.id) == any_(bindparam("link_ids", type_=ARRAY(BigInteger)))

IS_OWNED = col(Link.owner_id) == bindparam("owner_id")
NEWEST_LINKS = (
    select(MATCHES_TEXT.label("is_match"))
    .where(IS_OWNED)
    .order_by(col(Link.created_at).desc())
    .limit(SAMPLE_LINK_COUNT)
    .subquery()
)
SELECT_SAMPLE_MATCHES = (
    select(NEWEST_LINKS.c.is_match).where(NEWEST_LINKS.c.is_match).limit(COMMON_SAMPLE_MATCH_COUNT)
)
# MATERIALIZED hides the LIMIT from the planner, which would otherwise prefer a table scan.
ALL_MATCHES = select(Link.id).where(IS_OWNED, MATCHES_TEXT).cte().prefix_with("MATERIALIZED")
SELECT_MATCHING_IDS = select(ALL_MATCHES.c.id).limit(bindparam("max_count"))


def build_search_filter(session: Session, owner_id: UUID, search: str) -> SearchFilter:
    """Filter by text for a common search, and by the search index's IDs for a rare one.

    PostgreSQL's statistics cover all members, so it cannot make this choice: for a word that only
    other members use, it would filter every link of `owner_id`.
    """
    domain, slug = find_short_url_key(session, search) or (None, None)
    parameters = {
        "owner_id": owner_id,
        "pattern": build_like_pattern(search),
        # A destination is stored percent-encoded.
        "encoded_pattern": build_like_pattern(quote(search, safe=string.punctuation)),
        "domain": domain,
        "slug": slug,
    }
    # A common search skips the index, whose time grows with the match count.
    sample_matches = session.exec(SELECT_SAMPLE_MATCHES, params=parameters).all()
    if len(sample_matches) < COMMON_SAMPLE_MATCH_COUNT:
        id_parameters = parameters | {"max_count": MAX_RARE_MATCH_COUNT + 1}
        link_ids = session.exec(SELECT_MATCHING_IDS, params=id_parameters).all()
        if len(link_ids) <= MAX_RARE_MATCH_COUNT:
            return SearchFilter(MATCHES_IDS, {"link_ids": link_ids})
    return SearchFilter(MATCHES_TEXT, parameters)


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
