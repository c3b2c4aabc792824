"""Past orders, built in memory and inserted in bulk. They leave stock unchanged."""

from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import uuid4

import time_machine

from jaras.catalog.pricing import calculate_discounted_price
from jaras.core.clock import get_day_start, get_local_date
from jaras.core.money import ZERO
from jaras.core.text import create_search_key
from jaras.customers.identity import get_first_name, mask_phone
from jaras.finance.ledger import record_order_sale
from jaras.orders.models import (
    DeliveryStatus,
    Fulfilment,
    Order,
    OrderCounter,
    OrderItem,
    OrderStatus,
)
from jaras.orders.totals import update_totals
from jaras.zones.matching import find_delivery_zone, get_effective_min_order
from jaras.zones.models import DeliveryZone
from jaras_dev.customers import ADDRESSES, CUSTOMERS, Address, choose_address, choose_notes
from jaras_dev.seed.context import TIMEZONE, SeedContext, SeededStore
from jaras_dev.seed.menu import CAFE_MENU, RESTAURANT_MENU, Menu
from jaras_dev.seed.timelines import TimelineBuilder

# Longer than any generated timeline, so every past order is closed by now.
_MIN_ORDER_AGE = timedelta(minutes=75)
_UNIT_COUNTS = [1, 2, 2, 2, 3, 3, 3, 4, 4, 5, 6, 8]
_MAX_LOAD_MINUTES = 4


@dataclass(frozen=True)
class Demand:
    menu: Menu
    # Mean orders a day, from Sunday.
    daily_order_counts: list[int]
    # The relative frequency of orders in each local hour, from midnight.
    hour_weights: list[int]


RESTAURANT_DEMAND = Demand(
    RESTAURANT_MENU,
    daily_order_counts=[20, 19, 21, 23, 32, 35, 26],
    hour_weights=[5, 3, 2, 1, 1, 1, 1, 2, 2, 2, 2, 4, 9, 12, 9, 4, 3, 4, 6, 10, 14, 14, 11, 7],
)
CAFE_DEMAND = Demand(
    CAFE_MENU,
    daily_order_counts=[2, 0, 2, 2, 4, 4, 3],
    hour_weights=[0] * 16 + [2, 3, 2, 2, 3, 4, 3, 1],
)


async def insert_history(seed: SeedContext, seeded: SeededStore, demand: Demand) -> list[Order]:
    """Insert orders since the store's creation, and return the completed ones, oldest first."""
    session, store = seed.session, seeded.store
    zones = {
        address: await find_delivery_zone(session, store.id, address.lat, address.lng)
        for address in ADDRESSES
    }
    counter = await session.get_one(OrderCounter, store.id)
    orders, items, events = [], [], []
    for created_at, load_minutes in sorted(_generate_arrivals(seed, demand, store.created_at)):
        counter.last_number += 1
        order = _create_pickup_order(seed, counter, created_at)
        order_items = _create_items(seed, seeded, demand.menu, order)
        update_totals(order, order_items)
        address = choose_address(seed.random)
        if (
            address
            and (zone := zones[address])
            and order.total >= get_effective_min_order(store, zone)
        ):
            _set_delivery(order, address, zone)
            update_totals(order, order_items)
        orders.append(order)
        items += order_items
        events += TimelineBuilder(order, seeded.users, seed.random).close_order(load_minutes)

    session.add_all(orders)
    await session.flush()
    session.add_all([*items, *events])
    completed_orders = [order for order in orders if order.status is OrderStatus.COMPLETED]
    with time_machine.travel(seed.now, tick=False) as clock:
        for order in completed_orders:
            clock.move_to(order.updated_at.timestamp())
            record_order_sale(session, order, seed.settings.commission_percent)
    await session.flush()
    return completed_orders


def _generate_arrivals(
    seed: SeedContext, demand: Demand, start: datetime
) -> Iterator[tuple[datetime, int]]:
    """Yield each order's creation time and load minutes, from the day after `start`."""
    day = get_local_date(start, TIMEZONE)
    while (day := day + timedelta(days=1)) <= seed.today:
        mean_count = demand.daily_order_counts[day.isoweekday() % 7]
        order_count = round(mean_count * seed.random.uniform(0.8, 1.2))
        for hour in seed.random.choices(range(24), demand.hour_weights, k=order_count):
            time_of_day = timedelta(hours=hour, seconds=seed.random.randrange(3600))
            created_at = get_day_start(day, TIMEZONE) + time_of_day
            load_ratio = demand.hour_weights[hour] / max(demand.hour_weights)
            if created_at <= seed.now - _MIN_ORDER_AGE:
                yield created_at, round(_MAX_LOAD_MINUTES * load_ratio)


def _create_pickup_order(seed: SeedContext, counter: OrderCounter, created_at: datetime) -> Order:
    customer = seed.random.choice(CUSTOMERS)
    first_name = get_first_name(customer.name)
    return Order(
        id=uuid4(),
        store_id=counter.store_id,
        number=counter.last_number,
        version=1,
        request_id=uuid4(),
        customer_id=customer.id,
        customer_name=first_name,
        customer_search_key=create_search_key(first_name),
        customer_phone_masked=mask_phone(customer.phone),
        fulfilment=Fulfilment.PICKUP,
        delivery_fee=ZERO,
        notes=choose_notes(seed.random),
        status=OrderStatus.NEW,
        delivery_status=DeliveryStatus.NONE,
        created_at=created_at,
        updated_at=created_at,
    )


def _create_items(
    seed: SeedContext, seeded: SeededStore, menu: Menu, order: Order
) -> list[OrderItem]:
    weights = {item.slug: item.popularity for items in menu.values() for item in items}
    unit_count = seed.random.choice(_UNIT_COUNTS)
    quantities = Counter(seed.random.choices(list(weights), list(weights.values()), k=unit_count))
    local_date = get_local_date(order.created_at, TIMEZONE)
    items = []
    for line_index, (slug, qty) in enumerate(quantities.items()):
        product = seeded.products[slug]
        items.append(
            OrderItem(
                order_id=order.id,
                line_index=line_index,
                product_id=product.id,
                name_snapshot=product.name,
                unit_price=product.price,
                unit_discount=product.price - calculate_discounted_price(product, local_date),
                qty=qty,
                note="",
            )
        )
    return items


def _set_delivery(order: Order, address: Address, zone: DeliveryZone) -> None:
    order.fulfilment = Fulfilment.DELIVERY
    order.address_text, order.lat, order.lng = address.text, address.lat, address.lng
    order.zone_id, order.zone_name, order.delivery_fee = zone.id, zone.name, zone.fee
