"""Order placement.

The counter lock serializes the placements of one store, so it is taken last.
"""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.catalog.availability import is_product_available
from jaras.catalog.pricing import calculate_discounted_price
from jaras.core.clock import get_current_time, get_local_date
from jaras.core.errors import InvalidInputError, NotFoundError
from jaras.core.locks import acquire_advisory_lock
from jaras.core.money import ZERO
from jaras.core.rows import fetch_rows
from jaras.core.text import create_search_key
from jaras.customers.models import Customer
from jaras.hours.schedules import load_availability
from jaras.notifications.alerts import notify_new_order
from jaras.orders.deadlines import REMINDER_INTERVAL
from jaras.orders.errors import (
    BelowMinimumOrderError,
    FulfilmentUnavailableError,
    ProductUnavailableError,
    StoreClosedError,
    UnavailableProduct,
    UndeliverableError,
)
from jaras.orders.events import publish_order
from jaras.orders.models import Fulfilment, Order, OrderCounter, OrderItem
from jaras.orders.requests import OrderCreate, OrderItemCreate
from jaras.orders.stock import ProductsById, lock_products, publish_stock_change, reserve_stock
from jaras.orders.totals import update_totals
from jaras.stores.models import Store, StoreStatus, resolve_status
from jaras.zones.matching import find_delivery_zone, get_effective_min_order
from jaras.zones.models import DeliveryZone

_PLACED_ORDER_ID = select(Order.id).where(
    Order.store_id == Store.id,
    Order.customer_id == Customer.id,
    Order.request_id == bindparam("request_id"),
)
_SELECT_PLACEMENT_INPUTS = (
    select(Store, Customer, _PLACED_ORDER_ID.scalar_subquery())
    .join(Customer, Customer.id == bindparam("customer_id"))
    .where(Store.id == bindparam("store_id"), Store.archived_at.is_(None))
)
_INCREMENT_COUNTER = (
    update(OrderCounter)
    .where(OrderCounter.store_id == bindparam("counter_store_id"))
    .values(last_number=OrderCounter.last_number + 1)
    .returning(OrderCounter.last_number)
    .execution_options(dml_strategy="core_only")
)
_SELECT_STATUS = select(Store.archived_at, Store.status, Store.status_until).where(
    Store.id == bindparam("store_id")
)


async def submit_order(
    session: AsyncSession, customer_id: UUID, store_id: UUID, request: OrderCreate
) -> UUID:
    """Place the order and return its id. A repeated `request_id` returns the first order's id."""
    # A concurrent retry waits here, and then finds the order.
    await acquire_advisory_lock(session, f"order:{customer_id}:{request.request_id}")
    parameters = {
        "store_id": store_id,
        "customer_id": customer_id,
        "request_id": request.request_id,
    }
    row = (await session.execute(_SELECT_PLACEMENT_INPUTS, parameters)).first()
    if row is None:
        raise NotFoundError
    store, customer, placed_order_id = row
    if placed_order_id is not None:
        return placed_order_id

    await _require_open_store(session, store, request.fulfilment)
    zone = await _resolve_zone(session, store, request)
    products = await lock_products(session, store.id, (line.product_id for line in request.items))
    _require_available_products(request.items, products, get_current_time())
    order = _create_order(store, customer, zone, request)
    items = _create_items(order, request.items, products, store.timezone)
    reserve_stock(items, products)
    update_totals(order, items)
    min_order = get_effective_min_order(store, zone) if zone else ZERO
    if order.subtotal - order.discount < min_order:
        raise BelowMinimumOrderError(min_order)

    await _insert_order(session, order, items)
    publish_order(session, order, "order.new")
    publish_stock_change(session, store.id, products)
    await notify_new_order(session, order)
    return order.id


async def _require_open_store(session: AsyncSession, store: Store, fulfilment: Fulfilment) -> None:
    if not (await load_availability(session, store, get_current_time())).is_open:
        raise StoreClosedError("The store is closed")
    is_pickup = fulfilment is Fulfilment.PICKUP
    if not (store.pickup_enabled if is_pickup else store.self_delivery_enabled):
        raise FulfilmentUnavailableError(f"The store has disabled the fulfilment {fulfilment}")


async def _resolve_zone(
    session: AsyncSession, store: Store, request: OrderCreate
) -> DeliveryZone | None:
    if request.fulfilment is Fulfilment.PICKUP:
        return None
    if request.lat is None or request.lng is None:
        raise InvalidInputError(dict.fromkeys(("lat", "lng"), "is required for delivery"))
    zone = await find_delivery_zone(session, store.id, request.lat, request.lng)
    if zone is None:
        raise UndeliverableError("lat and lng are outside all delivery zones")
    return zone


async def _insert_order(session: AsyncSession, order: Order, items: list[OrderItem]) -> None:
    numbers = await session.scalars(_INCREMENT_COUNTER, {"counter_store_id": order.store_id})
    order.number = numbers.one()
    order.created_at = order.updated_at = get_current_time()
    order.remind_at = order.created_at + REMINDER_INTERVAL
    # The store may have been archived or closed while this transaction waited for its locks.
    [store] = await fetch_rows(session, _SELECT_STATUS, store_id=order.store_id)
    if store.archived_at is not None:
        raise NotFoundError
    if resolve_status(store.status, store.status_until, order.created_at) is StoreStatus.CLOSED:
        raise StoreClosedError("The store is closed")
    session.add(order)
    await session.flush()
    session.add_all(items)


def _require_available_products(
    lines: list[OrderItemCreate], products: ProductsById, now: datetime
) -> None:
    unavailable_products = [
        UnavailableProduct(product_id=product_id, name=product.name if product else None)
        for product_id in dict.fromkeys(line.product_id for line in lines)
        if not (product := products.get(product_id)) or not is_product_available(product, now)
    ]
    if unavailable_products:
        raise ProductUnavailableError(unavailable_products)


def _create_order(
    store: Store, customer: Customer, zone: DeliveryZone | None, request: OrderCreate
) -> Order:
    return Order(
        id=uuid4(),
        store_id=store.id,
        request_id=request.request_id,
        customer_id=customer.id,
        customer_name=customer.first_name,
        customer_search_key=create_search_key(customer.first_name),
        customer_phone_masked=customer.phone_masked,
        fulfilment=request.fulfilment,
        address_text=request.address_text,
        lat=request.lat,
        lng=request.lng,
        zone_id=zone.id if zone else None,
        zone_name=zone.name if zone else None,
        delivery_fee=zone.fee if zone else ZERO,
        notes=request.notes or "",
    )


def _create_items(
    order: Order, lines: list[OrderItemCreate], products: ProductsById, timezone: str
) -> list[OrderItem]:
    local_date = get_local_date(get_current_time(), timezone)
    items = []
    for line_index, line in enumerate(lines):
        product = products[line.product_id]
        items.append(
            OrderItem(
                order_id=order.id,
                line_index=line_index,
                product_id=product.id,
                name_snapshot=product.name,
                unit_price=product.price,
                unit_discount=product.price - calculate_discounted_price(product, local_date),
                qty=line.qty,
                note=line.note or "",
            )
        )
    return items
