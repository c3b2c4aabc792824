from uuid import uuid4

import pytest

from tests.support.callers import create_customer, create_owner, create_staff
from tests.support.client import read_error
from tests.support.media import JPEG_CONTENT, post_image, upload_image
from tests.support.orders import place_order


@pytest.fixture
def order_id(owner, customer):
    return place_order(customer, owner)["id"]


@pytest.fixture
def expected_status_by_caller(server, owner, customer):
    return {
        customer: 200,
        create_staff(server, owner, ["orders"]): 200,
        server.anonymous: 401,
        create_staff(server, owner, ["products"]): 403,
        create_customer(server): 404,
        create_owner(server): 404,
    }


def test_only_the_parties_to_the_order_can_upload(order_id, expected_status_by_caller):
    for caller, expected_status in expected_status_by_caller.items():
        assert post_image(caller, "chat", orderId=order_id).status_code == expected_status


@pytest.mark.parametrize("size", ["full", "thumbnail"])
def test_only_the_parties_to_the_order_can_read(owner, order_id, expected_status_by_caller, size):
    url = upload_image(owner, "chat", orderId=order_id)

    for caller, expected_status in expected_status_by_caller.items():
        assert caller.get(url, size=size).status_code == expected_status


def test_upload_for_an_unknown_order_is_not_found(owner):
    assert read_error(post_image(owner, "chat", orderId=str(uuid4()))) == (404, "not_found")


def test_photo_is_cached_privately(customer, order_id):
    headers = customer.get(upload_image(customer, "chat", orderId=order_id)).headers

    assert headers["Cache-Control"].startswith("private")
    assert headers["Vary"] == "Authorization"


def test_photo_is_not_served_by_the_public_route(customer, order_id):
    url = upload_image(customer, "chat", orderId=order_id)

    assert customer.get(url.replace("/chat/", "/public/")).status_code == 404


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413)])
def test_photo_limit_is_10_megabytes(customer, order_id, excess_bytes, expected_status):
    content = JPEG_CONTENT.ljust(10 * 1024 * 1024 + excess_bytes, b"\0")

    assert post_image(customer, "chat", content, orderId=order_id).status_code == expected_status
