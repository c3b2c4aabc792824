"""Keyset pagination: a cursor holds the sort key of the last row of the previous page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import date, datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Select, bindparam, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from jaras.core.errors import InvalidInputError
from jaras.core.rows import ColumnRow, fetch_rows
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


class Paginator:
    """Reads the columns of `statement` page by page. `sort_key` must be non-null and unique.

    A frequent list keeps one instance and binds `parameters`, which saves building its SQL again.
    """

    def __init__(
        self, statement: Select[*tuple[Any, ...]], sort_key: SortKey, *, descending: bool = False
    ) -> None:
        self._sort_key = sort_key
        self._descending = descending
        self._statement = (
            statement.add_columns(
                *(column.label(f"sort_key_{index}") for index, column in enumerate(sort_key))
            )
            .order_by(*(column.desc() if descending else column for column in sort_key))
            .limit(bindparam("row_limit"))
        )

    async def fetch_page(
        self, session: AsyncSession, query: PageQuery, **parameters: object
    ) -> tuple[Sequence[ColumnRow], str | None]:
        """Return one page of rows and the cursor of the next page."""
        statement = self._statement
        if query.cursor is not None:
            columns = tuple_(*self._sort_key)
            values = tuple_(*_decode_cursor(query.cursor, self._sort_key))
            statement = statement.where(columns < values if self._descending else columns > values)
        rows = await fetch_rows(session, statement, row_limit=query.limit + 1, **parameters)
        if len(rows) <= query.limit:
            return rows, None
        last_values = rows[query.limit - 1][-len(self._sort_key) :]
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
