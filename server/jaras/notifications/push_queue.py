"""The durable queue of pushes. Delivery is at least once."""

from collections.abc import Collection, Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import DateTime, Select, bindparam, delete, func, literal, null, select, update
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.core.clock import get_current_time
from jaras.core.senders import MAX_PUSH_BATCH_SIZE, PUSH_TIMEOUT_SECONDS
from jaras.notifications.models import PushDelivery

# Doubles with each attempt. It exceeds the timeout, so no worker claims a push that is in flight.
FIRST_RETRY_DELAY = timedelta(seconds=PUSH_TIMEOUT_SECONDS + 5)
# The last attempt is about 8 minutes after the first, before an order's reminder is due.
MAX_ATTEMPT_COUNT = 6

CURRENT_TIME = bindparam("now", callable_=get_current_time, type_=DateTime(timezone=True))

_DUE_DELIVERIES = (
    select(PushDelivery.id)
    .where(PushDelivery.next_attempt_at <= CURRENT_TIME)
    .order_by(PushDelivery.next_attempt_at)
    .limit(MAX_PUSH_BATCH_SIZE)
    .with_for_update(skip_locked=True)
    .cte("due_deliveries")
)
_CLAIM_DELIVERIES = (
    update(PushDelivery)
    .where(PushDelivery.id == _DUE_DELIVERIES.c.id)
    .values(
        attempt_count=PushDelivery.attempt_count + 1,
        next_attempt_at=CURRENT_TIME
        + literal(FIRST_RETRY_DELAY).op("*")(func.power(2, PushDelivery.attempt_count)),
    )
    .returning(PushDelivery.id)
    .execution_options(synchronize_session=False)
)


def build_enqueue_statement(targets: Select[Any, Any]) -> Insert:
    """Build the INSERT that queues a push for each `(session_id, notification_id)` of `targets`.

    A push that is already queued is replaced under a new id, so a worker that is sending the
    previous version does not delete the new one.
    """
    statement = insert(PushDelivery).from_select(
        ["session_id", "notification_id", "id", "attempt_count", "next_attempt_at"],
        targets.add_columns(func.gen_random_uuid(), literal(0), CURRENT_TIME),
    )
    return statement.on_conflict_do_update(
        index_elements=["session_id", "notification_id"],
        set_={"id": statement.excluded.id, "attempt_count": 0, "next_attempt_at": CURRENT_TIME},
    )


async def enqueue_test_alert(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(build_enqueue_statement(select(literal(session_id), null())))


async def claim_deliveries(session: AsyncSession) -> Sequence[UUID]:
    """Return a batch of due ids and schedule their retries, which also covers a worker's crash."""
    return (await session.scalars(_CLAIM_DELIVERIES)).all()


async def delete_deliveries(session: AsyncSession, delivery_ids: Collection[UUID]) -> None:
    # A locked row is being replaced by a request, and waiting for it could deadlock.
    unlocked_ids = (
        select(PushDelivery.id)
        .where(PushDelivery.id.in_(delivery_ids))
        .with_for_update(skip_locked=True)
    )
    await session.execute(delete(PushDelivery).where(PushDelivery.id.in_(unlocked_ids)))
