import pytest

from tests.support.callers import create_owner
from tests.support.client import read_error, read_json
from tests.support.zones import create_zone


def get_quote(owner, lat=24.7, lng=46.7):
    return read_json(owner.get(f"{owner.store_path}/delivery-quote", lat=lat, lng=lng))


def test_point_inside_zone_gets_its_fee(owner):
    zone = create_zone(owner, fee="5", minOrder="20")

    assert get_quote(owner) == {
        "isDeliverable": True,
        "undeliverableReason": None,
        "zoneId": zone["id"],
        "zoneName": zone["name"],
        "fee": "5.00",
        "minOrder": "20.00",
    }


@pytest.mark.parametrize(("lat", "lng"), [(24.79, 46.61), (24.59999, 46.7), (46.7, 24.7)])
def test_point_outside_all_zones_is_undeliverable(owner, lat, lng):
    create_zone(owner)

    quote = get_quote(owner, lat, lng)

    assert (quote["isDeliverable"], quote["undeliverableReason"]) == (False, "outside_zones")


@pytest.mark.parametrize(
    ("lat", "lng"), [(24.6, 46.6), (24.6, 46.7), (24.7, 46.65), (24.7, 46.75), (24.62, 46.61)]
)
def test_boundary_point_is_inside(owner, lat, lng):
    create_zone(owner)

    assert get_quote(owner, lat, lng)["isDeliverable"]


def test_lowest_fee_applies_then_lowest_minimum(owner):
    create_zone(owner, fee="10", minOrder="0")
    create_zone(owner, fee="4", minOrder="50")
    expected_zone = create_zone(owner, fee="4", minOrder="30")

    assert get_quote(owner)["zoneId"] == expected_zone["id"]


@pytest.mark.parametrize(("store_minimum", "expected"), [("10", "30.00"), ("45", "45.00")])
def test_minimum_is_the_higher_of_zone_and_store(owner, store_minimum, expected):
    create_zone(owner, minOrder="30")
    read_json(owner.patch(owner.store_path, selfDeliveryMinOrder=store_minimum))

    assert get_quote(owner)["minOrder"] == expected


def test_disabled_self_delivery_is_reported_with_the_zone(owner):
    zone = create_zone(owner)
    read_json(owner.patch(owner.store_path, selfDeliveryEnabled=False))

    quote = get_quote(owner)

    assert (quote["isDeliverable"], quote["zoneId"]) == (False, zone["id"])
    assert quote["undeliverableReason"] == "self_delivery_disabled"


def test_zone_of_another_store_does_not_apply(server, owner):
    create_zone(create_owner(server))

    assert not get_quote(owner)["isDeliverable"]


@pytest.mark.parametrize("lat", ["91", "nan", "north"])
def test_invalid_latitude_is_refused(owner, lat):
    response = owner.get(f"{owner.store_path}/delivery-quote", lat=lat, lng=46.7)

    assert read_error(response) == (422, "invalid_input")


def test_customer_gets_the_same_quote_as_staff(owner, customer):
    create_zone(owner, fee="5", minOrder="45")

    response = customer.get(f"/customer{owner.store_path}/delivery-quote", lat=24.7, lng=46.7)

    assert read_json(response) == get_quote(owner)
