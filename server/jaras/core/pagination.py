"""Keyset pagination: a cursor holds the sort key of the last row of the previous page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import date, datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Row, Select, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from jaras.core.errors import InvalidInputError
from jaras.core.schemas import CalendarDate, Schema, Text, Timestamp

ItemT = TypeVar("ItemT")
SortKey = Sequence[ColumnElement[Any] | InstrumentedAttribute[Any]]

_CURSOR_ADAPTER = TypeAdapter(list[str | int])
_VALUE_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    str: TypeAdapter(Text),
    int: TypeAdapter(Annotated[int, Field(ge=-(2**31), lt=2**31)]),
    date: TypeAdapter(CalendarDate),
    datetime: TypeAdapter(Timestamp),
    UUID: TypeAdapter(UUID),
}


class PageQuery(Schema):
    """Use as `Annotated[PageQuery, Query()]`; subclass it to add filters."""

    limit: int = Field(default=50, ge=1, le=100)
    cursor: str | None = Field(default=None, max_length=4000)


class Page(Schema, Generic[ItemT]):
    """Subclass it, as in `class OrderPage(Page[OrderRead])`, to give the schema a plain name."""

    items: list[ItemT]
    next_cursor: str | None = None


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    query: PageQuery,
    sort_key: SortKey,
    *,
    descending: bool = False,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of the rows of `statement` and the cursor of the next page.

    The columns of `sort_key` must be non-null and unique together.
    """
    if query.cursor is not None:
        columns, values = tuple_(*sort_key), tuple_(*_decode_cursor(query.cursor, sort_key))
        statement = statement.where(columns < values if descending else columns > values)
    statement = (
        statement.add_columns(
            *(column.label(f"sort_key_{index}") for index, column in enumerate(sort_key))
        )
        .order_by(*(column.desc() if descending else column for column in sort_key))
        .limit(query.limit + 1)
    )
    rows = (await session.execute(statement)).all()
    if len(rows) <= query.limit:
        return rows, None
    last_values = rows[query.limit - 1][-len(sort_key) :]
    return rows[: query.limit], urlsafe_b64encode(to_json(last_values)).decode()


def _decode_cursor(cursor: str, sort_key: SortKey) -> list[ColumnElement[Any]]:
    try:
        values = _CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
        return [
            literal(_VALUE_ADAPTERS[column.type.python_type].validate_python(value), column.type)
            for column, value in zip(sort_key, values, strict=True)
        ]
    except ValueError:
        raise InvalidInputError({"cursor": "must be a nextCursor of this list"}) from None
