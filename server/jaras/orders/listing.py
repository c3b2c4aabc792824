"""Order lists, search and counts."""

import re
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.principals import Member, UserPrincipal
from jaras.core.clock import get_current_time, get_day_start, get_local_date
from jaras.core.pagination import PageQuery, Paginator, SortKey
from jaras.core.permissions import Permission
from jaras.core.text import create_search_key
from jaras.orders.models import Order, OrderStatus
from jaras.orders.reading import SELECT_ORDERS, build_staff_fields
from jaras.orders.requests import OrderQuery, OrderTab
from jaras.orders.schemas import OrderCounts, OrderPage, UnansweredOrderPage
from jaras.stores.models import Store


@dataclass(frozen=True)
class _TabDefinition:
    condition: ColumnElement[bool]
    sort_key: SortKey
    descending: bool = False


# Conditions name `closed_at` even where `status` implies it, to match the partial indexes.
_IS_OPEN = Order.closed_at.is_(None)
_IS_NEW = _IS_OPEN & (Order.status == OrderStatus.NEW)
_IS_PREPARING = _IS_OPEN & (Order.status == OrderStatus.PREPARING)
_IS_READY = _IS_OPEN & (Order.status == OrderStatus.READY)
_IS_CLOSED = Order.closed_at.is_not(None)

_TAB_DEFINITIONS = {
    OrderTab.NEW: _TabDefinition(_IS_NEW, [Order.created_at, Order.number]),
    OrderTab.PREPARING: _TabDefinition(_IS_PREPARING, [Order.ready_by, Order.number]),
    OrderTab.READY: _TabDefinition(_IS_READY, [Order.ready_at, Order.number]),
    OrderTab.OPEN: _TabDefinition(_IS_OPEN, [Order.created_at, Order.number]),
    OrderTab.CLOSED: _TabDefinition(_IS_CLOSED, [Order.closed_at, Order.id], descending=True),
    None: _TabDefinition(true(), [Order.number], descending=True),
}

# Nine digits always fit the integer column.
_ORDER_NUMBER = re.compile(r"#? ?([0-9]{1,9}) ?#?")

_CLOSED_TODAY_COUNT = select(func.count()).where(
    Order.store_id == bindparam("store_id"), Order.closed_at >= bindparam("day_start")
)
_SELECT_COUNTS = select(
    func.count().filter(_IS_NEW).label("new"),
    func.count().filter(_IS_PREPARING).label("preparing"),
    func.count().filter(_IS_READY).label("ready"),
    _CLOSED_TODAY_COUNT.correlate(None).label("closed"),
).where(Order.store_id == bindparam("store_id"), _IS_OPEN)


def _create_paginator(tab: OrderTab | None, *filters: ColumnElement[bool]) -> Paginator:
    definition = _TAB_DEFINITIONS[tab]
    statement = SELECT_ORDERS.where(
        Order.store_id == bindparam("store_id"), definition.condition, *filters
    )
    return Paginator(statement, definition.sort_key, descending=definition.descending)


_PAGINATORS = {tab: _create_paginator(tab) for tab in _TAB_DEFINITIONS}


async def load_order_page(session: AsyncSession, store_id: UUID, query: OrderQuery) -> OrderPage:
    filters: list[ColumnElement[bool]] = []
    if query.outcome:
        filters.append(_IS_CLOSED & (Order.status == OrderStatus(query.outcome)))
    if search_key := create_search_key(query.search):
        filters.append(_create_search_condition(search_key))
    paginator = _create_paginator(query.tab, *filters) if filters else _PAGINATORS[query.tab]
    rows, next_cursor = await paginator.fetch_page(session, query, store_id=store_id)
    items = await build_staff_fields(session, store_id, rows)
    return OrderPage.model_validate({"items": items, "next_cursor": next_cursor})


async def load_order_counts(session: AsyncSession, member: Member) -> OrderCounts:
    today = get_local_date(get_current_time(), member.store_timezone)
    day_start = get_day_start(today, member.store_timezone)
    parameters = {"store_id": member.store_id, "day_start": day_start}
    return OrderCounts.model_validate((await session.execute(_SELECT_COUNTS, parameters)).one())


async def load_unanswered_orders(
    session: AsyncSession, user: UserPrincipal, query: PageQuery
) -> UnansweredOrderPage:
    store_ids = [
        store_id
        for store_id, member in user.members_by_store_id.items()
        if Permission.ORDERS in member.permissions
    ]
    statement = (
        select(
            Order.id, Order.store_id, Store.name.label("store_name"), Order.number, Order.created_at
        )
        .join_from(Order, Store)
        .where(Order.store_id.in_(store_ids), _IS_NEW)
    )
    paginator = Paginator(statement, [Order.created_at, Order.id])
    rows, next_cursor = await paginator.fetch_page(session, query)
    return UnansweredOrderPage.model_validate({"items": rows, "next_cursor": next_cursor})


def _create_search_condition(search_key: str) -> ColumnElement[bool]:
    if match := _ORDER_NUMBER.fullmatch(search_key):
        return Order.number == int(match[1])
    return Order.customer_search_key.contains(search_key, autoescape=True)
