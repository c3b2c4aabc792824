from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row


def convert_rows(rows: Sequence[Row[*tuple[Any, ...]]]) -> list[dict[str, Any]]:
    """Return `rows` as dictionaries, several times faster than `Row._asdict`."""
    names = rows[0]._fields if rows else ()
    return [dict(zip(names, row, strict=True)) for row in rows]
