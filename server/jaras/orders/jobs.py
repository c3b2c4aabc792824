"""The repeat alert and the automatic rejection of unanswered orders."""

from collections.abc import Awaitable, Callable
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.core.clock import get_current_time
from jaras.core.context import ServerContext
from jaras.core.scheduler import Job
from jaras.notifications.alerts import notify_order_reminder
from jaras.orders.deadlines import AUTO_REJECT_AT, IS_UNANSWERED, calculate_next_reminder
from jaras.orders.models import Order
from jaras.orders.transitions import apply_automatic_rejection
from jaras.stores.models import Store

_CLAIM_UNANSWERED_ORDER = (
    select(Order)
    .join(Store)
    .where(IS_UNANSWERED)
    .order_by(Order.remind_at)
    .limit(1)
    .with_for_update(of=Order, key_share=True, skip_locked=True)
)

logger = structlog.get_logger()


async def process_unanswered_orders(context: ServerContext) -> None:
    """Reject first, so that an order that is due for both raises no repeat alert."""
    now = get_current_time()
    await _process_due_orders(context, now >= AUTO_REJECT_AT, apply_automatic_rejection)
    await _process_due_orders(context, Order.remind_at <= now, _send_reminder)


async def _process_due_orders(
    context: ServerContext,
    is_due: ColumnElement[bool],
    process_order: Callable[[AsyncSession, Order], Awaitable[None]],
) -> None:
    """Use one transaction for each order: a batch would lock products out of key order."""
    failed_ids: list[UUID] = []
    while True:
        async with context.database.open_transaction() as session:
            order = await session.scalar(
                _CLAIM_UNANSWERED_ORDER.where(is_due, Order.id.not_in(failed_ids))
            )
            if order is None:
                return
            order_id = order.id
            try:
                async with session.begin_nested():
                    await process_order(session, order)
            except Exception:
                # The next run retries this order; the other due orders must not wait for it.
                logger.exception("due_order_failed", order_id=str(order_id))
                failed_ids.append(order_id)


async def _send_reminder(session: AsyncSession, order: Order) -> None:
    order.remind_at = calculate_next_reminder(order.created_at, get_current_time())
    await notify_order_reminder(session, order)


ORDERS_JOBS = [Job(process_unanswered_orders, interval_seconds=5)]
