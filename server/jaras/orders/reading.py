"""Order responses. One statement reads an order with its items and events, in one snapshot."""

from collections.abc import Sequence
from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy import (
    JSON,
    ColumnElement,
    Label,
    Text,
    bindparam,
    case,
    cast,
    func,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from jaras.auth.models import User
from jaras.chat.models import Message, SenderType
from jaras.core.errors import NotFoundError
from jaras.core.rows import ColumnRow, convert_rows, fetch_rows
from jaras.orders.deadlines import AUTO_REJECT_AT, ESTIMATED_DELIVERY_AT
from jaras.orders.models import (
    Order,
    OrderActor,
    OrderEvent,
    OrderItem,
    OrderStage,
    OrderStatus,
    get_stage,
)
from jaras.orders.schemas import CustomerOrder, OrderDetail
from jaras.preparation.suggestions import get_order_size, load_prep_suggestions
from jaras.stores.models import Store


def _aggregate_json(
    *columns: InstrumentedAttribute[Any] | Label[Any], order_by: InstrumentedAttribute[int]
) -> ColumnElement[Any]:
    """Return an aggregate that builds a JSON array with one object of `columns` for each row."""
    pairs = ((literal_column(f"'{column.key}'", Text), column) for column in columns)
    json_object = func.json_build_object(*chain.from_iterable(pairs))
    json_array = func.json_agg(aggregate_order_by(json_object, order_by))
    return func.coalesce(json_array, func.json_build_array(), type_=JSON)


_ITEMS = select(
    _aggregate_json(
        OrderItem.id,
        OrderItem.order_id,
        OrderItem.product_id,
        OrderItem.name_snapshot,
        # As JSON numbers, amounts would be parsed into floats.
        cast(OrderItem.unit_price, Text).label("unit_price"),
        cast(OrderItem.unit_discount, Text).label("unit_discount"),
        OrderItem.qty,
        OrderItem.note,
        order_by=OrderItem.line_index,
    )
).where(OrderItem.order_id == Order.id)

_EVENT_ACTOR = case(
    (OrderEvent.by_user_id.is_not(None), OrderActor.STAFF.value),
    (OrderEvent.to_status == OrderStage.CANCELLED, OrderActor.CUSTOMER.value),
    else_=OrderActor.SYSTEM.value,
)
_EVENTS = (
    select(
        _aggregate_json(
            OrderEvent.id,
            OrderEvent.order_id,
            OrderEvent.type,
            _EVENT_ACTOR.label("actor"),
            OrderEvent.by_user_id,
            User.display_name.label("by_user_name"),
            OrderEvent.from_status,
            OrderEvent.to_status,
            OrderEvent.details,
            OrderEvent.at,
            order_by=OrderEvent.order_version,
        )
    )
    .outerjoin_from(OrderEvent, User)
    .where(OrderEvent.order_id == Order.id)
)

_UNREAD_MESSAGE_COUNT = select(func.count()).where(
    Message.order_id == Order.id,
    Message.sender_type == SenderType.CUSTOMER,
    Message.read_at.is_(None),
)

SELECT_ORDERS = select(
    *(column for column in Order.__table__.columns if column.name in OrderDetail.model_fields),
    Store.currency,
    AUTO_REJECT_AT.label("auto_reject_at"),
    ESTIMATED_DELIVERY_AT.label("estimated_delivery_at"),
    _ITEMS.label("items"),
    _UNREAD_MESSAGE_COUNT.label("unread_message_count"),
).join_from(Order, Store)

_SELECT_ORDER_WITH_EVENTS = SELECT_ORDERS.add_columns(
    Order.customer_id, _EVENTS.label("events")
).where(Order.id == bindparam("order_id"))


async def load_order_row(session: AsyncSession, order_id: UUID) -> ColumnRow:
    await session.flush()
    rows = await fetch_rows(session, _SELECT_ORDER_WITH_EVENTS, order_id=order_id)
    if not rows:
        raise NotFoundError
    return rows[0]


async def load_order_detail(session: AsyncSession, order_id: UUID) -> OrderDetail:
    return await build_order_detail(session, await load_order_row(session, order_id))


async def load_customer_order(session: AsyncSession, order_id: UUID) -> CustomerOrder:
    return build_customer_order(await load_order_row(session, order_id))


async def build_order_detail(session: AsyncSession, row: ColumnRow) -> OrderDetail:
    [fields] = await build_staff_fields(session, row.store_id, [row])
    return OrderDetail.model_validate(fields)


def build_customer_order(row: ColumnRow) -> CustomerOrder:
    return CustomerOrder.model_validate(_build_fields([row])[0])


async def build_staff_fields(
    session: AsyncSession, store_id: UUID, rows: Sequence[ColumnRow]
) -> list[dict[str, Any]]:
    """Return the fields of `OrderRead` for each of `rows`, which `SELECT_ORDERS` produced."""
    orders = _build_fields(rows)
    has_new_order = any(order["status"] is OrderStatus.NEW for order in orders)
    suggestions = await load_prep_suggestions(session, store_id) if has_new_order else {}
    for order in orders:
        order["size"] = get_order_size(order["item_count"])
        suggestion = suggestions[order["size"]] if order["status"] is OrderStatus.NEW else None
        order["prep_suggestion"] = suggestion
        order["suggested_prep_minutes"] = suggestion.minutes if suggestion else None
    return orders


def _build_fields(rows: Sequence[ColumnRow]) -> list[dict[str, Any]]:
    orders = convert_rows(rows)
    for order in orders:
        order["stage"] = get_stage(order["status"], order["delivery_status"])
    return orders
