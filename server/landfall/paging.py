"""Cursor paging over `(created_at, id)`, newest first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import lru_cache
from typing import Annotated, Any, TypeVar, cast
from uuid import UUID

from fastapi import Depends, Query
from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import Row, Select, SQLColumnExpression, tuple_

from landfall.errors import InvalidFieldError

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])
RowT = TypeVar("RowT", bound=Row[*tuple[Any, ...]])

sort_key_adapter = TypeAdapter(tuple[AwareDatetime, UUID])


@dataclass(frozen=True)
class PageRequest:
    limit: int = DEFAULT_PAGE_SIZE
    after: tuple[datetime, UUID] | None = None


async def parse_page_request(
    cursor: Annotated[str | None, Query(max_length=200)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    if not cursor:
        return PageRequest(limit)
    try:
        return PageRequest(limit, sort_key_adapter.validate_json(urlsafe_b64decode(cursor)))
    except ValueError:
        raise InvalidFieldError("cursor", "must be the nextCursor of an earlier page") from None


PageDep = Annotated[PageRequest, Depends(parse_page_request)]


def apply_page(
    statement: SelectT,
    page: PageRequest,
    created_at_column: SQLColumnExpression[datetime],
    id_column: SQLColumnExpression[UUID],
) -> SelectT:
    """Select the page and one more row, which tells `split_page` whether another page follows."""
    if page.after:
        statement = statement.where(tuple_(created_at_column, id_column) < page.after)
    return cast(SelectT, _select_newest(statement, page.limit + 1, created_at_column, id_column))


# Returning the same object for a module-level statement lets SQLAlchemy reuse its cache key.
@lru_cache
def _select_newest(
    statement: Select[*tuple[Any, ...]],
    row_count: int,
    created_at_column: SQLColumnExpression[datetime],
    id_column: SQLColumnExpression[UUID],
) -> Select[*tuple[Any, ...]]:
    return statement.order_by(created_at_column.desc(), id_column.desc()).limit(row_count)


def split_page(rows: Sequence[RowT], page: PageRequest) -> tuple[Sequence[RowT], str | None]:
    """Return the page's rows and the next cursor. Rows need `created_at` and `id` columns."""
    if len(rows) <= page.limit:
        return rows, None
    last_row = rows[page.limit - 1]
    cursor = urlsafe_b64encode(sort_key_adapter.dump_json((last_row.created_at, last_row.id)))
    return rows[: page.limit], cursor.decode()
