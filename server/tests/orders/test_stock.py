import pytest

from tests.support.catalog import get_product, patch_product
from tests.support.client import read_error, read_json
from tests.support.orders import (
    advance_order,
    complete_order,
    create_line,
    get_order,
    get_stock,
    patch_item,
    place_order,
    post_cancellation,
    post_transition,
)


def set_tracking(owner, product, track_stock):
    read_json(patch_product(owner, product, trackStock=track_stock))


def test_new_order_reserves_stock(owner, product, order):
    assert get_stock(owner, product) == (5, 3)


def test_accept_decrements_stock(owner, product, preparing_order):
    assert get_stock(owner, product) == (3, 3)


def test_accepting_the_last_units_marks_the_product_sold_out(customer, owner, product):
    advance_order(owner, place_order(customer, owner, [create_line(product, 5)]), "preparing")

    assert get_product(owner, product)["soldOut"]


@pytest.mark.parametrize("stage", ["rejected", "cancelled"])
def test_unfulfilled_order_returns_its_stock(owner, product, order, stage):
    advance_order(owner, order, stage)

    assert get_stock(owner, product) == (5, 5)


def test_customer_cancellation_releases_the_reservation(customer, owner, product, order):
    read_json(post_cancellation(customer, order))

    assert get_stock(owner, product) == (5, 5)


def test_undoing_ready_does_not_decrement_again(owner, product, order):
    read_json(post_transition(owner, advance_order(owner, order, "ready"), "preparing"))

    assert get_stock(owner, product) == (3, 3)


def test_accept_fails_after_stock_was_lowered(owner, product, order):
    read_json(patch_product(owner, product, stockQty=1))

    response = post_transition(owner, order, "preparing")

    assert read_error(response) == (409, "insufficient_stock")
    assert response.json()["details"]["products"][0]["name"] == "Shawarma"
    assert (get_order(owner, order)["stage"], get_stock(owner, product)) == ("new", (1, 0))


def test_saving_a_description_keeps_the_decrement(owner, product, preparing_order):
    assert read_json(patch_product(owner, product, description="With garlic"))["stockQty"] == 3


def test_enabling_tracking_counts_orders_that_are_already_new(customer, owner, product):
    set_tracking(owner, product, False)
    place_order(customer, owner, [create_line(product, 2)])
    set_tracking(owner, product, True)

    assert get_stock(owner, product) == (5, 3)


def test_order_accepted_while_untracked_returns_nothing(owner, product, order):
    set_tracking(owner, product, False)
    advance_order(owner, order, "preparing")
    set_tracking(owner, product, True)

    advance_order(owner, order, "cancelled")

    assert get_stock(owner, product) == (5, 5)


def test_decrement_is_returned_while_untracked(owner, product, preparing_order):
    set_tracking(owner, product, False)
    advance_order(owner, preparing_order, "cancelled")
    set_tracking(owner, product, True)

    assert get_stock(owner, product) == (5, 5)


def test_order_of_a_deleted_product_can_be_edited_and_completed(owner, product, order):
    read_json(owner.delete(f"/products/{product['id']}"))

    read_json(patch_item(owner, order, 1, markUnavailable="until_changed"))

    [item] = complete_order(owner, order)["items"]
    assert (item["nameSnapshot"], item["qty"]) == ("Shawarma", 1)


def test_order_of_a_deleted_product_can_be_cancelled(owner, product, preparing_order):
    read_json(owner.delete(f"/products/{product['id']}"))

    assert advance_order(owner, preparing_order, "cancelled")["stage"] == "cancelled"
