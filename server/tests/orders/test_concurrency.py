import asyncio
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from uuid import uuid4

from sqlalchemy import text

from tests.support.callers import create_owner
from tests.support.catalog import create_product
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


def test_one_request_id_sent_to_two_stores_places_one_order(server, customer, owner):
    request_id = str(uuid4())
    requests = [
        partial(
            place_order,
            customer,
            member,
            [create_line(create_product(member))],
            requestId=request_id,
        )
        for member in (owner, create_owner(server))
    ]

    assert len({order["id"] for order in run_concurrently(*requests)}) == 1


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


def test_store_archived_while_placement_waits_gets_no_order(server, customer, owner, product):
    list_blocked_backends = partial(
        server.execute_sql,
        "SELECT pid FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'",
    )

    async def archive_during_placement(session):
        await session.execute(text("SELECT FROM order_counters FOR UPDATE"))
        placement = executor.submit(post_order, customer, owner, [create_line(product)])
        await asyncio.to_thread(wait_until, list_blocked_backends)
        await session.execute(text("UPDATE stores SET archived_at = created_at"))
        return placement

    with ThreadPoolExecutor(1) as executor:
        response = server.run_transaction(archive_during_placement).result()

    assert response.status_code == 404
