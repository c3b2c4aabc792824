from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from jaras.auth.dependencies import CurrentUser, OrdersMember
from jaras.core.context import Context, DatabaseSession
from jaras.core.pagination import PageQuery
from jaras.core.permissions import Permission
from jaras.orders.access import authorize_order
from jaras.orders.dependencies import LockedStaffOrder
from jaras.orders.edits import apply_item_update, apply_prep_time_update
from jaras.orders.listing import load_order_counts, load_order_page, load_unanswered_orders
from jaras.orders.reading import build_order_detail, load_order_detail, load_order_row
from jaras.orders.requests import OrderItemUpdate, OrderQuery, OrderTransition, PrepTimeUpdate
from jaras.orders.schemas import OrderCounts, OrderDetail, OrderPage, UnansweredOrderPage
from jaras.orders.transitions import apply_staff_transition

router = APIRouter(tags=["orders"])


@router.get("/stores/{store_id}/orders")
async def list_orders(
    member: OrdersMember, query: Annotated[OrderQuery, Query()], session: DatabaseSession
) -> OrderPage:
    """List the orders of `tab`, or without it all orders, newest first.

    `open` is `new`, `preparing` and `ready` together. `search` is an order number or part of a
    customer's name.
    """
    return await load_order_page(session, member.store_id, query)


@router.get("/stores/{store_id}/order-counts")
async def get_order_counts(member: OrdersMember, session: DatabaseSession) -> OrderCounts:
    """Count each tab. `closed` counts the orders closed today in the store's time zone."""
    return await load_order_counts(session, member)


@router.get("/me/unanswered-orders")
async def list_unanswered_orders(
    user: CurrentUser, query: Annotated[PageQuery, Query()], session: DatabaseSession
) -> UnansweredOrderPage:
    """List the new orders of every store in which the user has `orders`, oldest first."""
    return await load_unanswered_orders(session, user, query)


@router.get("/orders/{order_id}")
async def get_order(order_id: UUID, user: CurrentUser, session: DatabaseSession) -> OrderDetail:
    row = await load_order_row(session, order_id)
    authorize_order(user, row)
    return await build_order_detail(session, row)


@router.post("/orders/{order_id}/transition")
async def transition_order(
    order: LockedStaffOrder,
    body: OrderTransition,
    user: CurrentUser,
    session: DatabaseSession,
    context: Context,
) -> OrderDetail:
    """Move the order to `toStatus`. If `fromStatus` is not its stage, 409 `stale_status`."""
    await apply_staff_transition(session, order, body, user.id, context.settings.commission_percent)
    return await load_order_detail(session, order.id)


@router.post("/orders/{order_id}/prep-time")
async def change_prep_time(
    order: LockedStaffOrder, body: PrepTimeUpdate, user: CurrentUser, session: DatabaseSession
) -> OrderDetail:
    """Move the `readyBy` of a preparing order. Time added to an overdue order counts from now."""
    await apply_prep_time_update(session, order, body, user.id)
    return await load_order_detail(session, order.id)


@router.patch("/orders/{order_id}/items/{item_id}")
async def update_order_item(
    order: LockedStaffOrder,
    item_id: UUID,
    body: OrderItemUpdate,
    user: CurrentUser,
    session: DatabaseSession,
) -> OrderDetail:
    """Lower an item's quantity; 0 removes the line. `markUnavailable` requires `products`."""
    if body.mark_unavailable:
        user.authorize_store(order.store_id, Permission.PRODUCTS)
    await apply_item_update(session, order, item_id, body, user.id)
    return await load_order_detail(session, order.id)
