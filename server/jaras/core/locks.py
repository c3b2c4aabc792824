from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.core.rows import fetch_rows

_ACQUIRE_LOCK = select(func.pg_advisory_xact_lock(func.hashtextextended(bindparam("key"), 0)))


async def acquire_advisory_lock(session: AsyncSession, key: str) -> None:
    """Wait for the lock named `key`, and hold it until the transaction ends."""
    await fetch_rows(session, _ACQUIRE_LOCK, key=key)
