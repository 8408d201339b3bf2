"""The search box of My links, as a condition on `links`."""

import string
from collections.abc import Sequence
from urllib.parse import quote
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BigInteger,
    ColumnElement,
    and_,
    any_,
    func,
    literal,
    literal_column,
    or_,
)
from sqlmodel import Session, col, select

from atajo.core.errors import InvalidInputError
from atajo.core.urls import parse_web_address
from atajo.features.links.short_urls import resolve_short_url
from atajo.models.link import ACCENT_PATTERN, Link

SAMPLE_LINK_COUNT = 500
COMMON_SAMPLE_MATCH_COUNT = 5
MAX_RARE_MATCH_COUNT = 1000


def match_search(session: Session, owner_id: UUID, search: str) -> ColumnElement[bool]:
    """Return a filter for a common search, or the IDs that the search index finds for a rare one.

    PostgreSQL's statistics cover all members, so it cannot make this choice: for a word that only
    other members use, it would filter every link of `owner_id`.
    """
    condition = match_search_text(session, search)
    if is_common_in_newest_links(session, owner_id, condition):
        return condition
    link_ids = find_link_ids(session, owner_id, condition, MAX_RARE_MATCH_COUNT + 1)
    if len(link_ids) > MAX_RARE_MATCH_COUNT:
        return condition
    return col(Link.id) == any_(literal(link_ids, ARRAY(BigInteger)))


def is_common_in_newest_links(
    session: Session, owner_id: UUID, condition: ColumnElement[bool]
) -> bool:
    """This spares a common search the search index, whose time grows with the match count."""
    sample = (
        select(condition.label("is_match"))
        .where(Link.owner_id == owner_id)
        .order_by(col(Link.created_at).desc())
        .limit(SAMPLE_LINK_COUNT)
        .subquery()
    )
    statement = select(sample.c.is_match).where(sample.c.is_match).limit(COMMON_SAMPLE_MATCH_COUNT)
    return len(session.exec(statement).all()) == COMMON_SAMPLE_MATCH_COUNT


def find_link_ids(
    session: Session, owner_id: UUID, condition: ColumnElement[bool], max_count: int
) -> Sequence[int]:
    # MATERIALIZED hides the LIMIT from the planner, which would otherwise prefer a table scan.
    matches = select(Link.id).where(Link.owner_id == owner_id, condition).cte()
    return session.exec(select(matches.prefix_with("MATERIALIZED").c.id).limit(max_count)).all()


def match_search_text(session: Session, search: str) -> ColumnElement[bool]:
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
