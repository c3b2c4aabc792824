import pytest

from tests.support.callers import STORE_DETAILS, create_owner, register_user
from tests.support.client import read_error, read_json


def test_creator_becomes_owner_with_every_permission(owner):
    [membership] = read_json(owner.get("/me"))["memberships"]

    assert membership["role"] == "owner"
    assert membership["permissions"] == ["orders", "products", "settings", "finance", "reviews"]


def test_new_store_offers_pickup_and_delivery(owner):
    store = read_json(owner.get(owner.store_path))

    assert (store["pickupEnabled"], store["selfDeliveryEnabled"]) == (True, True)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "  "),
        ("name", "a\x00b"),
        ("phone", "call me"),
        ("lat", 91),
        ("currency", "ABC"),
        ("timezone", "Mars/Olympus"),
    ],
)
def test_invalid_field_is_named(server, field, value):
    response = register_user(server).post("/stores", **STORE_DETAILS | {field: value})

    assert list(response.json()["details"]["fields"]) == [field]


def test_store_is_hidden_from_non_member(server, owner):
    assert read_error(create_owner(server).get(owner.store_path)) == (404, "not_found")
