"""The record of an order's changes: its timeline, request replay and realtime events."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.core.events import OrderChangedEvent, OrderFrameType, publish_event
from jaras.orders.models import Order, OrderEvent, OrderEventType, OrderStage
from jaras.orders.schemas import OrderEventDetails

_SELECT_IS_REPLAY = select(
    exists().where(
        OrderEvent.order_id == bindparam("order_id"),
        OrderEvent.by_user_id == bindparam("user_id"),
        OrderEvent.request_id == bindparam("request_id"),
    )
)


async def is_replay(
    session: AsyncSession, order: Order, user_id: UUID, request_id: UUID | None
) -> bool:
    """Return whether `user_id` already changed the locked `order` with `request_id`."""
    # Version 1 has no event to match.
    if request_id is None or order.version == 1:
        return False
    parameters = {"order_id": order.id, "user_id": user_id, "request_id": request_id}
    return bool(await session.scalar(_SELECT_IS_REPLAY, parameters))


def record_order_change(
    session: AsyncSession,
    order: Order,
    details: OrderEventDetails,
    now: datetime,
    *,
    user_id: UUID | None,
    request_id: UUID | None,
    previous_stage: OrderStage | None = None,
) -> None:
    """Increment the version of the changed `order`, append a timeline event and publish it."""
    order.version += 1
    order.updated_at = now
    session.add(
        OrderEvent(
            order_id=order.id,
            order_version=order.version,
            type=OrderEventType(details.type),
            by_user_id=user_id,
            request_id=request_id,
            from_status=previous_stage or order.stage,
            to_status=order.stage,
            details=details.model_dump(mode="json"),
            at=now,
        )
    )
    publish_order(session, order, "order.updated")


def publish_order(session: AsyncSession, order: Order, frame_type: OrderFrameType) -> None:
    event = OrderChangedEvent(
        frame_type=frame_type,
        order_id=order.id,
        store_id=order.store_id,
        customer_id=order.customer_id,
    )
    publish_event(session, event)
