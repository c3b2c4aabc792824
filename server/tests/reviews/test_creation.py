from functools import partial

import pytest

from tests.support.client import read_error, read_json
from tests.support.concurrency import run_concurrently
from tests.support.orders import complete_order, place_order, post_cancellation
from tests.support.reviews import get_review_summary, post_review


@pytest.fixture
def order(owner, customer):
    return complete_order(owner, place_order(customer, owner))


def test_review_has_the_order_number_and_first_name(owner, customer, order):
    review = read_json(post_review(customer, order["id"]))

    assert (review["orderNumber"], review["customerName"]) == (order["number"], "Layla")
    assert read_json(owner.get(f"/reviews/{review['id']}")) == review


def test_open_order_cannot_be_reviewed(owner, customer):
    order_id = place_order(customer, owner)["id"]

    assert read_error(post_review(customer, order_id)) == (409, "order_not_completed")
    assert customer.get(f"/customer/orders/{order_id}/review").status_code == 404


def test_cancelled_order_cannot_be_reviewed(owner, customer):
    order_id = read_json(post_cancellation(customer, place_order(customer, owner)))["id"]

    assert read_error(post_review(customer, order_id)) == (409, "order_not_completed")


def test_concurrent_reviews_of_one_order_store_one(owner, customer, order):
    responses = run_concurrently(*[partial(post_review, customer, order["id"])] * 2)

    assert sorted(map(read_error, responses)) == [(200, None), (409, "already_reviewed")]
    assert get_review_summary(owner)["reviewCount"] == 1


@pytest.mark.parametrize(
    "fields", [{"rating": 0}, {"rating": 6}, {"rating": 2.5}, {"comment": "a" * 1001}]
)
def test_invalid_review_is_refused(customer, order, fields):
    assert read_error(post_review(customer, order["id"], **fields)) == (422, "invalid_input")


@pytest.mark.parametrize("comment", ["", "\x01" * 1000], ids=["empty", "largest"])
def test_review_raises_an_alert(owner, customer, order, comment):
    with owner.open_socket() as socket:
        review = read_json(post_review(customer, order["id"], comment=comment))
        alert = socket.receive_frame("notification")

    assert (alert["type"], alert["refId"]) == ("review", review["id"])


def test_review_is_published_to_the_store(owner, customer, order):
    with owner.open_socket() as socket:
        review = read_json(post_review(customer, order["id"]))
        change = socket.receive_frame("review.updated")

    assert change == {"id": review["id"], "storeId": owner.store_id, "orderId": order["id"]}


def test_null_comment_is_stored_as_empty(customer, order):
    assert read_json(post_review(customer, order["id"], comment=None))["comment"] == ""
