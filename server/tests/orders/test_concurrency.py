import asyncio
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import text

from tests.support.catalog import create_product
from tests.support.client import read_error
from tests.support.concurrency import run_concurrently, wait_until
from tests.support.orders import (
    advance_order,
    create_line,
    get_order,
    get_stock,
    patch_item,
    place_order,
    post_cancellation,
    post_order,
    post_prep_time,
    post_transition,
)


def count_status_codes(*requests):
    """Send all `requests` concurrently, each on its own connection."""
    return Counter(response.status_code for response in run_concurrently(*requests))


def test_concurrent_accepts_apply_once(owner, product, order):
    accept_order = partial(post_transition, owner, order, "preparing")

    assert count_status_codes(accept_order, accept_order) == {200: 1, 409: 1}
    assert get_stock(owner, product) == (3, 3)
    assert len(get_order(owner, order)["events"]) == 1


def test_concurrent_replays_of_an_accept_all_succeed(owner, product, order):
    accept_order = partial(post_transition, owner, order, "preparing", requestId=str(uuid4()))

    assert count_status_codes(*[accept_order] * 4) == {200: 4}
    assert get_stock(owner, product) == (3, 3)


def test_last_unit_is_sold_once(customer, owner):
    product = create_product(owner, trackStock=True, stockQty=1)
    send_order = partial(post_order, customer, owner, [create_line(product)])

    assert count_status_codes(*[send_order] * 4) == {200: 1, 409: 3}


def test_concurrent_replays_of_a_placement_return_one_order(customer, owner, product):
    lines = [create_line(product, 5)]
    send_order = partial(place_order, customer, owner, lines, requestId=str(uuid4()))

    assert len({order["id"] for order in run_concurrently(*[send_order] * 6)}) == 1


def test_accept_and_customer_cancellation_exclude_each_other(customer, owner, product, order):
    status_codes = count_status_codes(
        partial(post_transition, owner, order, "preparing"),
        partial(post_cancellation, customer, order),
    )

    expected_stock = {"preparing": (3, 3), "cancelled": (5, 5)}[get_order(owner, order)["stage"]]
    assert status_codes == {200: 1, 409: 1}
    assert get_stock(owner, product) == expected_stock


def test_concurrent_dispatches_apply_once(owner, delivery_order):
    ready = advance_order(owner, delivery_order, "ready")
    dispatch_order = partial(post_transition, owner, ready, "out_for_delivery")

    assert count_status_codes(dispatch_order, dispatch_order) == {200: 1, 409: 1}


def test_concurrent_prep_time_changes_apply_once(owner, preparing_order):
    add_time = partial(post_prep_time, owner, preparing_order, 5)

    assert count_status_codes(add_time, add_time) == {200: 1, 409: 1}


def test_concurrent_removals_leave_one_line(customer, owner, product):
    order = place_order(customer, owner, [create_line(product)] * 2)
    removals = [partial(patch_item, owner, order, 0, line_index) for line_index in (0, 1)]

    assert count_status_codes(*removals) == {200: 1, 409: 1}


def test_opposite_line_orders_do_not_deadlock(customer, owner):
    products = [create_product(owner, trackStock=True, stockQty=20) for _ in range(3)]
    lines = [create_line(product) for product in products]
    requests = []
    for items in [lines, lines[::-1]] * 4:
        order = place_order(customer, owner, items)
        requests.append(partial(post_transition, owner, order, "preparing"))
        requests.append(partial(post_order, customer, owner, items))

    assert count_status_codes(*requests) == {200: 16}
    assert {get_stock(owner, product) for product in products} == {(12, 4)}


@pytest.mark.parametrize(
    ("assignment", "expected_error"),
    [("archived_at = now()", (404, "not_found")), ("status = 'closed'", (409, "store_closed"))],
)
def test_placement_rechecks_the_store_after_waiting(
    server, customer, owner, product, assignment, expected_error
):
    list_blocked_backends = partial(
        server.execute_sql,
        "SELECT pid FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'",
    )

    async def update_store_during_placement(session):
        await session.execute(text("SELECT FROM order_counters FOR UPDATE"))
        placement = executor.submit(post_order, customer, owner, [create_line(product)])
        await asyncio.to_thread(wait_until, list_blocked_backends)
        await session.execute(text(f"UPDATE stores SET {assignment}"))
        return placement

    with ThreadPoolExecutor(1) as executor:
        response = server.run_transaction(update_store_during_placement).result()

    assert read_error(response) == expected_error


def test_placements_and_edits_of_store_and_product_do_not_deadlock(customer, owner):
    product = create_product(owner)
    requests = [
        partial(post_order, customer, owner, [create_line(product)]),
        partial(owner.patch, owner.store_path, name="Renamed"),
        partial(owner.patch, f"/products/{product['id']}", name="Renamed"),
    ]

    assert count_status_codes(*requests * 5) == {200: 15}
