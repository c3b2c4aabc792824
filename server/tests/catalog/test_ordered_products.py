import pytest

from tests.support.catalog import (
    adjust_stock,
    create_product,
    get_product,
    list_product_names,
    patch_product,
)
from tests.support.client import read_json
from tests.support.orders import advance_order, create_line, get_stock, place_order


@pytest.fixture
def product(owner):
    return create_product(owner, trackStock=True, stockQty=6)


def test_reserved_units_count_towards_low_stock(owner, customer, product):
    place_order(customer, owner, [create_line(product, 6)])

    expected = {"stockQty": 6, "reservedQty": 6, "availableQty": 0, "stockLevel": "low"}
    assert expected.items() <= get_product(owner, product).items()
    assert list_product_names(owner, filter="low_stock") == [product["name"]]


def test_accepting_the_last_unit_sells_the_product_out(owner, customer):
    product = create_product(owner, trackStock=True, stockQty=1)

    advance_order(owner, place_order(customer, owner, [create_line(product)]), "preparing")

    assert get_product(owner, product)["soldOut"] is True


def test_saving_a_description_keeps_the_stock_after_a_sale(owner, customer, product):
    advance_order(owner, place_order(customer, owner, [create_line(product)]), "preparing")

    assert read_json(patch_product(owner, product, description="Spicy"))["stockQty"] == 5


def test_available_quantity_is_never_negative(owner, customer, product):
    place_order(customer, owner, [create_line(product, 4)])

    adjust_stock(owner, product, -5)

    assert get_stock(owner, product) == (1, 0)


@pytest.mark.parametrize(
    ("stage_at_deletion", "final_stage"),
    [("new", "picked_up"), ("new", "rejected"), ("preparing", "cancelled")],
)
def test_order_stays_workable_after_its_product_is_deleted(
    owner, customer, product, stage_at_deletion, final_stage
):
    order = place_order(customer, owner, [create_line(product)])
    advance_order(owner, order, stage_at_deletion)
    read_json(owner.delete(f"/products/{product['id']}"))

    order = advance_order(owner, order, final_stage)

    assert (order["stage"], order["items"][0]["nameSnapshot"]) == (final_stage, product["name"])
