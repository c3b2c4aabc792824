from uuid import uuid4

import pytest

from tests.support.callers import create_owner
from tests.support.catalog import create_product
from tests.support.client import read_error, read_json
from tests.support.hours import set_status
from tests.support.orders import DELIVERY_FIELDS, create_line, get_stock, place_order, post_order
from tests.support.zones import create_zone


def test_closed_store_refuses_orders(customer, owner):
    set_status(owner, "closed")

    assert read_error(post_order(customer, owner)) == (409, "store_closed")


def test_archived_store_is_indistinguishable_from_an_unknown_one(server, customer, owner, product):
    server.execute_sql("UPDATE stores SET archived_at = created_at, status = 'closed'")
    archived_response = post_order(customer, owner, [create_line(product)])
    owner.store_id = uuid4()

    assert archived_response.status_code == 404
    assert archived_response.json() == post_order(customer, owner, [create_line(product)]).json()


@pytest.mark.parametrize(
    ("setting", "fields"), [("pickupEnabled", {}), ("selfDeliveryEnabled", DELIVERY_FIELDS)]
)
def test_disabled_fulfilment_is_refused(customer, owner, setting, fields):
    read_json(owner.patch(owner.store_path, **{setting: False}))

    assert read_error(post_order(customer, owner, **fields)) == (409, "fulfilment_unavailable")


def test_point_outside_all_zones_is_undeliverable(customer, owner):
    create_zone(owner)

    response = post_order(customer, owner, **DELIVERY_FIELDS | {"lat": 21.5})

    assert read_error(response) == (409, "undeliverable")


@pytest.mark.parametrize(("zone_minimum", "store_minimum"), [("45", "10"), ("10", "45")])
def test_discounted_subtotal_must_reach_both_minimums(customer, owner, zone_minimum, store_minimum):
    create_zone(owner, minOrder=zone_minimum)
    read_json(owner.patch(owner.store_path, selfDeliveryMinOrder=store_minimum))
    product = create_product(owner, price="50", discountType="fixed", discountValue="10")

    response = post_order(customer, owner, [create_line(product)], **DELIVERY_FIELDS)

    assert read_error(response) == (409, "below_minimum_order")
    assert response.json()["details"] == {"minOrder": "45.00"}


def test_order_equal_to_the_minimum_is_placed(customer, owner, product):
    create_zone(owner, minOrder="10")

    assert place_order(customer, owner, [create_line(product)], **DELIVERY_FIELDS)["stage"] == "new"


def test_refusal_names_every_unavailable_product(server, customer, owner, product):
    disabled_product = create_product(owner, name="Falafel", available=False)
    foreign_product = create_product(create_owner(server))
    products = [product, disabled_product, disabled_product, foreign_product]

    response = post_order(customer, owner, [create_line(item) for item in products])

    assert read_error(response) == (409, "product_unavailable")
    assert response.json()["details"]["products"] == [
        {"productId": disabled_product["id"], "name": "Falafel"},
        {"productId": foreign_product["id"], "name": None},
    ]


def test_refusal_names_every_stock_shortage(customer, owner, product):
    sold_out = create_product(owner, name="Falafel", trackStock=True, stockQty=0)

    response = post_order(customer, owner, [create_line(product, 6), create_line(sold_out)])

    assert read_error(response) == (409, "insufficient_stock")
    assert response.json()["details"]["products"] == [
        {"productId": product["id"], "name": "Shawarma", "requestedQty": 6, "availableQty": 5},
        {"productId": sold_out["id"], "name": "Falafel", "requestedQty": 1, "availableQty": 0},
    ]


def test_duplicate_lines_are_summed_against_stock(customer, owner, product):
    response = post_order(customer, owner, [create_line(product, 3)] * 2)

    assert read_error(response) == (409, "insufficient_stock")
    assert get_stock(owner, product) == (5, 5)
