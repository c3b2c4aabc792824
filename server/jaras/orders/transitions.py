"""The effects of a transition on the order, stock, the ledger and alerts."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from jaras.core.clock import get_current_time
from jaras.finance.ledger import record_order_sale
from jaras.notifications.alerts import (
    notify_order_auto_rejected,
    notify_order_cancelled,
    resolve_order_alerts,
)
from jaras.orders.deadlines import calculate_ready_by
from jaras.orders.events import is_replay, record_order_change
from jaras.orders.models import Order, OrderActor, OrderStage, OrderStatus
from jaras.orders.requests import OrderTransition
from jaras.orders.schemas import TransitionDetails
from jaras.orders.stock import (
    StockOperation,
    deduct_stock,
    load_items,
    lock_products,
    publish_stock_change,
    release_stock,
)
from jaras.orders.transition_table import get_statuses, validate_transition
from jaras.preparation.suggestions import load_extra_minutes


async def apply_staff_transition(
    session: AsyncSession,
    order: Order,
    request: OrderTransition,
    user_id: UUID,
    commission_percent: Decimal,
) -> None:
    if await is_replay(session, order, user_id, request.request_id):
        return
    await _apply_transition(session, order, request, OrderActor.STAFF, user_id)
    if order.status is OrderStatus.COMPLETED:
        record_order_sale(session, order, commission_percent)


async def apply_customer_cancellation(session: AsyncSession, order: Order) -> None:
    # Only the customer can cancel before acceptance, so this is a retry of their own request.
    if order.status is OrderStatus.CANCELLED and order.accepted_at is None:
        return
    request = OrderTransition(from_status=OrderStage.NEW, to_status=OrderStage.CANCELLED)
    await _apply_transition(session, order, request, OrderActor.CUSTOMER)
    await notify_order_cancelled(session, order)


async def apply_automatic_rejection(session: AsyncSession, order: Order) -> None:
    request = OrderTransition(from_status=OrderStage.NEW, to_status=OrderStage.REJECTED)
    await _apply_transition(session, order, request, OrderActor.SYSTEM)
    await notify_order_auto_rejected(session, order)


async def _apply_transition(
    session: AsyncSession,
    order: Order,
    request: OrderTransition,
    actor: OrderActor,
    user_id: UUID | None = None,
) -> None:
    """Apply `request` to `order`, which the caller has locked."""
    rule = validate_transition(order.stage, order.fulfilment, actor, request)
    details = TransitionDetails(
        prep_minutes=request.prep_minutes if rule.requires_prep_minutes else None,
        reason=request.reason if rule.requires_reason else None,
    )
    now = get_current_time()
    if details.prep_minutes is not None:
        await _accept_order(session, order, details.prep_minutes, now)
    elif request.to_status in (OrderStage.REJECTED, OrderStage.CANCELLED):
        await _update_stock(session, order, release_stock)
        order.reject_reason = details.reason
    _set_stage(order, request.to_status, now)
    record_order_change(
        session,
        order,
        details,
        now,
        user_id=user_id,
        request_id=request.request_id,
        previous_stage=request.from_status,
    )
    if request.from_status is OrderStage.NEW:
        await resolve_order_alerts(session, order)


async def _accept_order(
    session: AsyncSession, order: Order, prep_minutes: int, now: datetime
) -> None:
    load_minutes, busy_minutes = await load_extra_minutes(session, order.store_id)
    await _update_stock(session, order, deduct_stock)
    order.load_minutes = load_minutes
    order.busy_minutes = busy_minutes
    order.prep_minutes = prep_minutes
    order.accepted_at = now
    order.ready_by = order.promised_ready_by = calculate_ready_by(now, prep_minutes)


async def _update_stock(session: AsyncSession, order: Order, operation: StockOperation) -> None:
    items = await load_items(session, order.id)
    products = await lock_products(session, order.store_id, (item.product_id for item in items))
    operation(items, products)
    publish_stock_change(session, order.store_id, products)


def _set_stage(order: Order, stage: OrderStage, now: datetime) -> None:
    order.status, order.delivery_status = get_statuses(stage, order.delivery_status)
    order.remind_at = None
    if stage is OrderStage.READY:
        order.ready_at = now
    elif stage is OrderStage.PREPARING:
        order.ready_at = None
    elif order.status in (OrderStatus.COMPLETED, OrderStatus.REJECTED, OrderStatus.CANCELLED):
        order.closed_at = now
