from uuid import uuid4

import pytest

from jaras.catalog.jobs import REQUEST_ID_RETENTION, prune_stock_adjustments
from tests.support.catalog import adjust_stock, create_product, get_product
from tests.support.client import read_error, read_json
from tests.support.concurrency import run_concurrently


@pytest.fixture
def product(owner):
    return create_product(owner, trackStock=True, stockQty=2)


@pytest.mark.parametrize(
    ("delta", "expected_level"), [(-2, "sold_out"), (-1, "low"), (3, "low"), (4, "in_stock")]
)
def test_stock_level_follows_the_adjusted_quantity(owner, product, delta, expected_level):
    adjusted = read_json(adjust_stock(owner, product, delta))

    assert (adjusted["stockQty"], adjusted["stockLevel"]) == (2 + delta, expected_level)


def test_concurrent_deltas_are_all_applied(owner, product):
    run_concurrently(*[lambda: adjust_stock(owner, product, 1, requestId=str(uuid4()))] * 5)

    assert get_product(owner, product)["stockQty"] == 7


def test_repeated_request_id_is_applied_once(owner, product):
    request_id = str(uuid4())

    responses = run_concurrently(
        *[lambda: adjust_stock(owner, product, -2, requestId=request_id)] * 2
    )

    assert [read_json(response)["stockQty"] for response in responses] == [0, 0]


def test_refused_request_id_can_be_retried(owner, product):
    request_id = str(uuid4())
    adjust_stock(owner, product, -3, requestId=request_id)
    adjust_stock(owner, product, 1)

    assert read_json(adjust_stock(owner, product, -3, requestId=request_id))["stockQty"] == 0


@pytest.mark.parametrize(
    ("delta", "expected"), [(-3, (409, "negative_stock")), (999_999, (422, "limit_exceeded"))]
)
def test_delta_out_of_range_changes_nothing(owner, product, delta, expected):
    assert read_error(adjust_stock(owner, product, delta)) == expected
    assert get_product(owner, product) == product


def test_untracked_product_refuses_a_delta(owner):
    assert read_error(adjust_stock(owner, create_product(owner), 1)) == (409, "stock_not_tracked")


def test_adjusted_product_can_be_deleted(owner, product):
    read_json(adjust_stock(owner, product, 1, requestId=str(uuid4())))

    assert owner.delete(f"/products/{product['id']}").status_code == 204


def test_request_ids_are_pruned_after_their_retention(server, owner, clock):
    path = f"/products/{create_product(owner, trackStock=True)['id']}/stock-adjustments"
    for _ in range(2):
        read_json(owner.post(path, delta=1, requestId=str(uuid4())))
        clock.shift(REQUEST_ID_RETENTION / 2)

    server.run_job(prune_stock_adjustments)

    assert len(server.execute_sql("SELECT id FROM stock_adjustments")) == 1
