"""Selections of columns, read without the cost of the ORM."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Executable, Row
from sqlalchemy.ext.asyncio import AsyncSession

ColumnRow = Row[*tuple[Any, ...]]


async def fetch_rows(
    session: AsyncSession, statement: Executable, **parameters: object
) -> Sequence[ColumnRow]:
    """Run `statement` on the connection of `session`, without flushing its pending changes."""
    return await session.run_sync(
        lambda sync_session: sync_session.connection().execute(statement, parameters).all()
    )


def convert_rows(rows: Sequence[ColumnRow]) -> list[dict[str, Any]]:
    """Return `rows` as dictionaries, several times faster than `Row._asdict`."""
    names = rows[0]._fields if rows else ()
    return [dict(zip(names, row, strict=True)) for row in rows]
