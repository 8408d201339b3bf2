"""The search and tag filters of My links, and the choice of how PostgreSQL evaluates them."""

from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ColumnElement, any_, bindparam, literal_column
from sqlmodel import Session, col, select

from atajo.core.text import collapse_whitespace
from atajo.features.links.search import MATCHES_SEARCH, build_search_parameters
from atajo.models.link import Link

SAMPLE_LINK_COUNT = 300
COMMON_SAMPLE_MATCH_COUNT = 3
MAX_RARE_MATCH_COUNT = 1000

# Spelled like the predicate of the tag indexes, so that PostgreSQL can use them.
HAS_TAGS = col(Link.tags) != literal_column("'{}'")
MATCHES_TAG = HAS_TAGS & col(Link.tags).contains(bindparam("tags"))
MATCHES_IDS = col(Link.id) == any_(bindparam("link_ids", type_=ARRAY(BigInteger)))

# A condition on `links`, or None for all of them, and the values of its parameters.
ListCondition = tuple[ColumnElement[bool] | None, dict[str, Any]]


class LinkFilter:
    """A list tests a common `condition` on each link, and takes a rare one's IDs from an index.

    PostgreSQL's statistics cover all members, so it cannot make this choice: for a word that only
    other members use, it would test every link of the owner.
    """

    def __init__(self, condition: ColumnElement[bool]) -> None:
        self.condition = condition
        is_owned = col(Link.owner_id) == bindparam("owner_id")
        sample = (
            select(condition.label("is_match"))
            .where(is_owned)
            .order_by(col(Link.created_at).desc())
            .limit(SAMPLE_LINK_COUNT)
            .subquery()
        )
        self.sample_statement = (
            select(sample.c.is_match).where(sample.c.is_match).limit(COMMON_SAMPLE_MATCH_COUNT)
        )
        # MATERIALIZED hides the LIMIT from the planner, which would otherwise prefer a table scan.
        matches = select(Link.id).where(is_owned, condition).cte().prefix_with("MATERIALIZED")
        self.id_statement = select(matches.c.id).limit(bindparam("max_count"))

    def choose_condition(self, session: Session, parameters: dict[str, Any]) -> ListCondition:
        # A common condition skips the index, whose time grows with the match count.
        sample_matches = session.exec(self.sample_statement, params=parameters).all()
        if len(sample_matches) < COMMON_SAMPLE_MATCH_COUNT:
            id_parameters = parameters | {"max_count": MAX_RARE_MATCH_COUNT + 1}
            link_ids = session.exec(self.id_statement, params=id_parameters).all()
            if len(link_ids) <= MAX_RARE_MATCH_COUNT:
                return MATCHES_IDS, parameters | {"link_ids": link_ids}
        return self.condition, parameters


SEARCH_FILTER = LinkFilter(MATCHES_SEARCH)
TAG_FILTER = LinkFilter(MATCHES_TAG)
SEARCH_AND_TAG_FILTER = LinkFilter(MATCHES_SEARCH & MATCHES_TAG)


def build_list_condition(session: Session, owner_id: UUID, search: str, tag: str) -> ListCondition:
    parameters: dict[str, Any] = {"owner_id": owner_id, "tags": [tag.lower()]}
    if search_text := collapse_whitespace(search):
        parameters |= build_search_parameters(session, search_text)
        link_filter = SEARCH_AND_TAG_FILTER if tag else SEARCH_FILTER
        return link_filter.choose_condition(session, parameters)
    if tag:
        return TAG_FILTER.choose_condition(session, parameters)
    return None, parameters
