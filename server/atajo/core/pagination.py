"""Keyset pagination: a cursor holds the sort key of the previous page's last row."""

import base64
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import UTC
from functools import lru_cache
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import AfterValidator, AwareDatetime, TypeAdapter
from sqlalchemy import bindparam, tuple_
from sqlmodel import Session
from sqlmodel.sql.expression import Select, SelectOfScalar

from atajo.core.errors import InvalidInputError
from atajo.core.schemas import ApiModel

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100

ItemT = TypeVar("ItemT")
RowT = TypeVar("RowT")

# A time in a sort key. The conversion raises OverflowError for one that UTC cannot represent.
CursorTime = Annotated[AwareDatetime, AfterValidator(lambda time: time.astimezone(UTC))]


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=512)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


PageRequestDep = Annotated[PageRequest, Depends(get_page_request)]


class Keyset:
    """A unique descending sort order, such as `(created_at, id)`."""

    def __init__(
        self, columns: Sequence[Any], key_type: Any, get_key: Callable[[Any], tuple[Any, ...]]
    ) -> None:
        """`key_type` is the tuple type of `columns`; `get_key` reads that tuple from a row."""
        self.columns = columns
        self.get_key = get_key
        self.key_adapter: TypeAdapter[tuple[Any, ...]] = TypeAdapter(key_type)

    def encode_cursor(self, row: object) -> str:
        return base64.urlsafe_b64encode(self.key_adapter.dump_json(self.get_key(row))).decode()

    def decode_cursor(self, cursor: str) -> tuple[Any, ...]:
        try:
            return self.key_adapter.validate_json(base64.urlsafe_b64decode(cursor))
        except (ValueError, OverflowError) as error:
            raise InvalidInputError(
                "invalid_cursor", "cursor is not a nextCursor of this list.", {"field": "cursor"}
            ) from error


@lru_cache
def build_page_statement(statement: Any, keyset: Keyset, has_cursor: bool) -> Any:
    """Cached, because SQLAlchemy takes longer to build a new statement than to run a page."""
    if has_cursor:
        bounds = (
            bindparam(f"cursor_{index}", type_=column.type)
            for index, column in enumerate(keyset.columns)
        )
        statement = statement.where(tuple_(*keyset.columns) < tuple_(*bounds))
    order = (column.desc() for column in keyset.columns)
    return statement.order_by(*order).limit(bindparam("row_limit"))


def select_page(
    session: Session,
    statement: Select[RowT] | SelectOfScalar[RowT],
    keyset: Keyset,
    page_request: PageRequest,
    **parameters: object,
) -> tuple[Sequence[RowT], str | None]:
    """Return one page of `statement` and the cursor of the next page, if there is one.

    Pass the same `statement` object on every call, since the cache compares it by identity.
    `parameters` are the values of its named `bindparam`s.
    """
    key = keyset.decode_cursor(page_request.cursor) if page_request.cursor else ()
    parameters |= {f"cursor_{index}": value for index, value in enumerate(key)}
    parameters["row_limit"] = page_request.limit + 1
    page_statement = build_page_statement(statement, keyset, has_cursor=bool(key))
    rows = session.exec(page_statement, params=parameters).all()
    page_rows = rows[: page_request.limit]
    has_next_page = len(rows) > page_request.limit
    return page_rows, keyset.encode_cursor(page_rows[-1]) if has_next_page else None
