"""Limits on failed attempts, per account and per client address, shared by all workers."""

import hashlib
import math
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.errors import RateLimitedError
from jaras.auth.models import AuthAttempt
from jaras.core.clock import get_current_time
from jaras.core.locks import acquire_advisory_lock

ATTEMPT_WINDOW = timedelta(minutes=15)
MAX_ATTEMPTS_PER_ACCOUNT = 10
MAX_ATTEMPTS_PER_ADDRESS = 50


async def record_attempt(
    session: AsyncSession, action: str, account: str, client_address: str
) -> list[UUID]:
    """Count one attempt, or raise 429 if a limit is reached. Return the ids of the new rows.

    This commits `session`, so that the rollback of a refused request does not erase the attempt.
    Call it before the request writes anything else.
    """
    limits_by_key = {
        _hash_key(f"{action}:account:{account}"): MAX_ATTEMPTS_PER_ACCOUNT,
        _hash_key(f"{action}:address:{client_address}"): MAX_ATTEMPTS_PER_ADDRESS,
    }
    for key, limit in limits_by_key.items():
        await _check_limit(session, key, limit)
    attempts = [AuthAttempt(id=uuid4(), key=key) for key in limits_by_key]
    session.add_all(attempts)
    await session.commit()
    return [attempt.id for attempt in attempts]


@asynccontextmanager
async def limit_failures(
    session: AsyncSession, action: str, account: str, client_address: str
) -> AsyncIterator[None]:
    """Count the block as an attempt before it runs, and remove the count if it succeeds."""
    attempt_ids = await record_attempt(session, action, account, client_address)
    yield
    await session.execute(delete(AuthAttempt).where(AuthAttempt.id.in_(attempt_ids)))


async def _check_limit(session: AsyncSession, key: str, limit: int) -> None:
    # The lock keeps concurrent attempts from all passing the same check.
    await acquire_advisory_lock(session, key)
    window_start = get_current_time() - ATTEMPT_WINDOW
    oldest_counted_at = await session.scalar(
        select(AuthAttempt.at)
        .where(AuthAttempt.key == key, AuthAttempt.at > window_start)
        .order_by(AuthAttempt.at.desc())
        .offset(limit - 1)
        .limit(1)
    )
    if oldest_counted_at is not None:
        raise RateLimitedError(math.ceil((oldest_counted_at - window_start).total_seconds()))


def _hash_key(key: str) -> str:
    return hashlib.sha256(key.encode()).hexdigest()
