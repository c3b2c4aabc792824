import json
from datetime import date, datetime
from pathlib import Path

import pytest

from jaras.catalog.pricing import calculate_discounted_price
from jaras.catalog.schemas import ProductCreate
from tests.support.catalog import (
    create_product,
    get_product,
    list_product_names,
    patch_product,
    post_product,
)
from tests.support.client import read_error, read_json
from tests.support.concurrency import run_concurrently

DISCOUNT_CASES_PATH = Path(__file__).parents[3] / "test-data" / "discount-cases.json"


@pytest.mark.parametrize("case", json.loads(DISCOUNT_CASES_PATH.read_text()))
def test_discounted_price_matches_the_shared_table(case):
    product = ProductCreate(name="Tea", **case)

    assert str(calculate_discounted_price(product, date(2027, 1, 11))) == case["expected"]


def test_percent_discount_lowers_the_price(owner):
    response = patch_product(
        owner, create_product(owner), discountType="percent", discountValue="20"
    )

    assert read_json(response)["discountedPrice"] == "40.00"


@pytest.mark.parametrize(
    ("discount_type", "value", "expected"), [("percent", "90", "5.00"), ("fixed", "49.99", "0.01")]
)
def test_largest_discount_is_accepted(owner, discount_type, value, expected):
    product = create_product(owner, discountType=discount_type, discountValue=value)

    assert product["discountedPrice"] == expected


@pytest.mark.parametrize(
    ("fields", "code"),
    [
        ({"discountType": "percent", "discountValue": "95"}, "discount_percent_too_high"),
        ({"discountType": "percent", "discountValue": "90.01"}, "discount_percent_too_high"),
        ({"discountType": "fixed", "discountValue": "50"}, "discount_not_below_price"),
        (
            {"discountStart": "2027-01-02", "discountEnd": "2027-01-01"},
            "discount_ends_before_start",
        ),
    ],
)
def test_invalid_discount_is_refused(owner, fields, code):
    assert read_error(post_product(owner, **fields)) == (422, code)


@pytest.mark.parametrize(
    ("changes", "code"),
    [
        ({"price": "95"}, "discount_not_below_price"),
        ({"discountType": "percent"}, "discount_percent_too_high"),
        ({"discountStart": "2027-02-02"}, "discount_ends_before_start"),
    ],
)
def test_update_validates_the_merged_discount(owner, changes, code):
    product = create_product(
        owner, price="100", discountType="fixed", discountValue="95", discountEnd="2027-02-01"
    )

    assert read_error(patch_product(owner, product, **changes)) == (422, code)
    assert get_product(owner, product) == product


def test_concurrent_updates_cannot_combine_into_an_invalid_discount(owner):
    product = create_product(owner, discountType="fixed", discountValue="5")

    responses = run_concurrently(
        lambda: patch_product(owner, product, price="10"),
        lambda: patch_product(owner, product, discountValue="20"),
    )

    assert sorted(response.status_code for response in responses) == [200, 422]


@pytest.mark.parametrize(
    ("instant", "expected_state", "expected_price"),
    [
        ("2027-01-11T23:59+03:00", "scheduled", "50.00"),
        ("2027-01-12T00:00+03:00", "running", "40.00"),
        ("2027-01-13T23:59+03:00", "running", "40.00"),
        ("2027-01-14T00:00+03:00", "over", "50.00"),
    ],
)
def test_discount_dates_are_inclusive_in_the_store_time_zone(
    owner, clock, instant, expected_state, expected_price
):
    dates = {"discountStart": "2027-01-12", "discountEnd": "2027-01-13"}
    product = create_product(owner, discountType="fixed", discountValue="10", **dates)
    clock.move_to(datetime.fromisoformat(instant))

    product = get_product(owner, product)

    assert (product["discountState"], product["discountedPrice"]) == (
        expected_state,
        expected_price,
    )
    assert bool(list_product_names(owner, filter="on_offer")) == (expected_state == "running")


def test_zero_discount_is_not_an_offer(owner):
    product = create_product(owner, discountType="percent", discountValue="0")

    assert product["discountState"] == "none"
    assert list_product_names(owner, filter="on_offer") == []
