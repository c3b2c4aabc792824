"""Changes to a locked order that keep its stage: the promised time and item quantities."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.catalog.quick_actions import switch_availability
from jaras.catalog.schemas import ProductAvailabilityUpdate
from jaras.core.clock import get_current_time
from jaras.core.errors import NotFoundError
from jaras.orders.deadlines import shift_ready_by
from jaras.orders.errors import (
    LastItemError,
    QuantityNotLoweredError,
    StaleReadyByError,
    StaleStatusError,
)
from jaras.orders.events import is_replay, record_order_change
from jaras.orders.models import Order, OrderEvent, OrderStage
from jaras.orders.requests import OrderItemUpdate, PrepTimeUpdate, UnavailablePeriod
from jaras.orders.schemas import ItemChangeDetails, PrepTimeChangeDetails
from jaras.orders.stock import load_items, lock_products, publish_stock_change, release_stock
from jaras.orders.totals import update_totals


async def apply_prep_time_update(
    session: AsyncSession, order: Order, request: PrepTimeUpdate, user_id: UUID
) -> None:
    if await is_replay(session, order, user_id, request.request_id):
        return
    if order.stage is not OrderStage.PREPARING:
        raise StaleStatusError(order.stage)
    if order.ready_by != request.expected_ready_by:
        raise StaleReadyByError(order.ready_by)
    now = get_current_time()
    order.ready_by = shift_ready_by(request.expected_ready_by, request.delta_minutes, now)
    details = PrepTimeChangeDetails(
        delta_minutes=request.delta_minutes,
        previous_ready_by=request.expected_ready_by,
        ready_by=order.ready_by,
    )
    record_order_change(
        session, order, details, now, user_id=user_id, request_id=request.request_id
    )


async def apply_item_update(
    session: AsyncSession, order: Order, item_id: UUID, request: OrderItemUpdate, user_id: UUID
) -> None:
    if await is_replay(session, order, user_id, request.request_id):
        return
    if order.stage not in (OrderStage.NEW, OrderStage.PREPARING):
        raise StaleStatusError(order.stage)
    items = await load_items(session, order.id)
    item = next((item for item in items if item.id == item_id), None)
    if item is None:
        was_removed = await _has_item_event(session, order, item_id)
        raise QuantityNotLoweredError(0) if was_removed else NotFoundError()
    if request.qty >= item.qty:
        raise QuantityNotLoweredError(item.qty)
    if request.qty == 0 and len(items) == 1:
        raise LastItemError("An order must keep at least 1 unit; reject or cancel it instead")

    now = get_current_time()
    products = await lock_products(session, order.store_id, [item.product_id])
    if request.mark_unavailable and item.product_id in products:
        rest_of_today = request.mark_unavailable is UnavailablePeriod.REST_OF_TODAY
        change = ProductAvailabilityUpdate(available=False, rest_of_today=rest_of_today)
        await switch_availability(session, products[item.product_id], change)
    release_stock([item], products, kept_qty=request.qty)
    publish_stock_change(session, order.store_id, products)

    details = ItemChangeDetails(
        item_id=item.id, name=item.name_snapshot, previous_qty=item.qty, qty=request.qty
    )
    item.qty = request.qty
    update_totals(order, items)
    if item.qty == 0:
        await session.delete(item)
    record_order_change(
        session, order, details, now, user_id=user_id, request_id=request.request_id
    )


async def _has_item_event(session: AsyncSession, order: Order, item_id: UUID) -> bool:
    has_event = exists().where(
        OrderEvent.order_id == order.id, OrderEvent.details["itemId"].astext == str(item_id)
    )
    return bool(await session.scalar(select(has_event)))
