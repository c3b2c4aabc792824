from uuid import uuid4

import pytest

from tests.support.callers import create_staff
from tests.support.catalog import create_product, get_product, patch_product
from tests.support.client import read_error, read_json
from tests.support.orders import (
    DELIVERY_FIELDS,
    advance_order,
    create_line,
    get_order,
    get_stock,
    patch_item,
    place_order,
)
from tests.support.zones import create_zone


@pytest.fixture
def two_line_order(customer, owner, product):
    lines = [create_line(product, 2), create_line(create_product(owner, name="Tea", price="3"))]
    return place_order(customer, owner, lines)


def test_edit_uses_stored_prices_and_ignores_minimums(customer, owner):
    create_zone(owner, fee="5", minOrder="20")
    product = create_product(owner, price="10", discountType="fixed", discountValue="2")
    order = place_order(customer, owner, [create_line(product, 3)], **DELIVERY_FIELDS)
    read_json(patch_product(owner, product, price="99"))

    edited = read_json(patch_item(owner, order, 1))

    assert (edited["subtotal"], edited["discount"], edited["total"]) == ("10.00", "2.00", "13.00")


@pytest.mark.parametrize(("stage", "expected_stock"), [("new", (5, 4)), ("preparing", (4, 4))])
def test_edit_returns_the_removed_units(owner, product, order, stage, expected_stock):
    read_json(patch_item(owner, advance_order(owner, order, stage), 1))

    assert get_stock(owner, product) == expected_stock


def test_zero_removes_the_line(owner, two_line_order):
    edited = read_json(patch_item(owner, two_line_order, 0))

    assert [item["nameSnapshot"] for item in edited["items"]] == ["Tea"]
    assert (edited["itemCount"], edited["total"]) == (1, "3.00")


def test_timeline_names_the_removed_item(owner, two_line_order):
    details = read_json(patch_item(owner, two_line_order, 0))["events"][0]["details"]

    assert (details["name"], details["previousQty"], details["qty"]) == ("Shawarma", 2, 0)


def test_replayed_removal_succeeds(owner, two_line_order):
    request_id = str(uuid4())
    edited = read_json(patch_item(owner, two_line_order, 0, requestId=request_id))

    assert read_json(patch_item(owner, two_line_order, 0, requestId=request_id)) == edited


@pytest.mark.parametrize("qty", [0, 1])
def test_same_edit_from_a_second_device_conflicts(owner, two_line_order, qty):
    read_json(patch_item(owner, two_line_order, qty))

    assert read_error(patch_item(owner, two_line_order, qty)) == (409, "quantity_not_lowered")


def test_quantity_cannot_be_raised(owner, order):
    assert read_error(patch_item(owner, order, 3)) == (409, "quantity_not_lowered")


def test_last_line_cannot_be_removed(owner, order):
    assert read_error(patch_item(owner, order, 0)) == (409, "last_item")


def test_ready_order_refuses_an_edit(owner, order):
    ready = advance_order(owner, order, "ready")

    assert read_error(patch_item(owner, ready, 1)) == (409, "stale_status")


def test_item_of_another_order_is_not_found(owner, order, two_line_order):
    assert patch_item(owner, order | {"items": two_line_order["items"]}, 1).status_code == 404


@pytest.mark.parametrize(
    ("period", "expected_until"),
    [("until_changed", None), ("rest_of_today", "2027-01-11T21:00:00Z")],
)
def test_edit_marks_the_product_unavailable(owner, product, order, period, expected_until):
    read_json(patch_item(owner, order, 1, markUnavailable=period))

    current = get_product(owner, product)
    assert (current["available"], current["unavailableUntil"]) == (False, expected_until)


def test_marking_unavailable_requires_the_products_permission(server, owner, order):
    staff = create_staff(server, owner, ["orders"])

    assert patch_item(staff, order, 1, markUnavailable="until_changed").status_code == 403
    assert get_order(staff, order)["itemCount"] == 2
