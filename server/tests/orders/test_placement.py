from uuid import uuid4

import pytest

from tests.support.callers import create_customer, create_owner
from tests.support.catalog import create_product
from tests.support.client import read_error, read_json
from tests.support.hours import set_status
from tests.support.orders import DELIVERY_FIELDS, create_line, get_stock, place_order, post_order


def test_new_order_has_no_events(order):
    assert (order["stage"], order["version"], order["events"]) == ("new", 1, [])


def test_order_shows_only_the_first_name_and_masked_phone(order):
    assert (order["customerName"], order["customerPhoneMasked"]) == ("Layla", "••• ••• 4821")


def test_server_computes_prices_and_discounts(customer, owner):
    product = create_product(owner, price="10.05", discountType="percent", discountValue="50")

    order = place_order(customer, owner, [create_line(product, 3, unitPrice="0.01")], total="0.03")

    assert (order["subtotal"], order["discount"], order["total"]) == ("30.15", "15.06", "15.09")


def test_discount_ends_at_midnight_in_the_store_timezone(clock, customer, owner):
    product = create_product(
        owner, discountType="fixed", discountValue="5", discountEnd="2027-01-11"
    )
    clock.move_to("2027-01-11T21:00:00+00:00")

    assert place_order(customer, owner, [create_line(product)])["discount"] == "0.00"


def test_delivery_order_takes_the_zone_fee(delivery_order):
    assert (delivery_order["deliveryFee"], delivery_order["total"]) == ("5.00", "25.00")
    assert delivery_order["zoneName"] == "Olaya"


def test_pickup_order_does_not_store_the_customer_location(customer, owner):
    order = place_order(customer, owner, **DELIVERY_FIELDS | {"fulfilment": "pickup"})

    assert (order["addressText"], order["lat"], order["lng"]) == (None, None, None)


def test_numbers_are_sequential_per_store(server, customer, owner, order):
    assert place_order(customer, create_owner(server))["number"] == 1
    assert place_order(customer, owner)["number"] == 2


def test_refused_order_leaves_no_gap_in_numbers(customer, owner, product):
    assert post_order(customer, owner, [create_line(product, 6)]).status_code == 409

    assert place_order(customer, owner)["number"] == 1


def test_duplicate_lines_keep_their_notes(customer, owner, product):
    lines = [create_line(product, note="بدون ثوم"), create_line(product, "٢", note=" <b>Hot ")]

    items = place_order(customer, owner, lines)["items"]

    assert [(item["qty"], item["note"]) for item in items] == [(1, "بدون ثوم"), (2, "<b>Hot")]


def test_largest_order_keeps_exact_amounts(customer, owner):
    lines = [create_line(create_product(owner, price="999999999.99"), 999)] * 100

    assert place_order(customer, owner, lines)["total"] == "99899999999001.00"


def test_replay_returns_the_order_after_the_store_closes(customer, owner, product):
    lines, request_id = [create_line(product, 5)], str(uuid4())
    order = place_order(customer, owner, lines, requestId=request_id)
    set_status(owner, "closed")

    assert place_order(customer, owner, lines, requestId=request_id) == order
    assert get_stock(owner, product) == (5, 0)


def test_request_id_is_scoped_to_the_customer(server, customer, owner):
    request_id = str(uuid4())
    place_order(customer, owner, requestId=request_id)

    assert place_order(create_customer(server), owner, requestId=request_id)["number"] == 2


def test_statement_count_does_not_depend_on_line_count(server, customer, owner):
    lines = [create_line(create_product(owner, trackStock=True, stockQty=9)) for _ in range(4)]

    with server.record_statements() as single_line_statements:
        read_json(post_order(customer, owner, lines[:1]))
    with server.record_statements() as multiple_line_statements:
        read_json(post_order(customer, owner, lines))

    assert len(multiple_line_statements) == len(single_line_statements)


@pytest.mark.parametrize(
    "fields",
    [
        {"items": []},
        {"items": [create_line({"id": str(uuid4())}, 0)]},
        {"items": [create_line({"id": str(uuid4())}, 1000)]},
        {"items": [create_line({"id": str(uuid4())})] * 101},
        {"notes": "x" * 1001},
        {"notes": "\x00"},
        {"requestId": None},
        {"fulfilment": "delivery"},
    ],
)
def test_invalid_order_is_refused(customer, owner, fields):
    assert read_error(post_order(customer, owner, **fields)) == (422, "invalid_input")


def test_request_id_is_scoped_to_the_store(server, customer, owner):
    request_id = str(uuid4())
    place_order(customer, create_owner(server), requestId=request_id)

    assert place_order(customer, owner, requestId=request_id)["storeId"] == owner.store_id
