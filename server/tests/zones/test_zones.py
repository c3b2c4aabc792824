from functools import partial
from math import cos, sin, tau

import pytest

from jaras.zones.creation import MAX_ZONES
from tests.support.callers import create_owner, create_staff
from tests.support.client import read_error, read_json
from tests.support.concurrency import run_concurrently
from tests.support.zones import TRIANGLE, ZONE_DETAILS, create_polygon, create_zone

SELF_INTERSECTING = create_polygon([0, 0], [1, 1], [1, 0], [0, 1])


def create_regular_polygon(vertex_count):
    angles = (tau * index / vertex_count for index in range(vertex_count))
    return create_polygon(*([round(cos(angle), 6), round(sin(angle), 6)] for angle in angles))


def post_zone(member, **overrides):
    return member.post(f"{member.store_path}/zones", **ZONE_DETAILS | overrides)


def list_zones(owner):
    return read_json(owner.get(f"{owner.store_path}/zones"))["items"]


def test_zones_are_listed_oldest_first(owner):
    zones = [create_zone(owner, name=name) for name in ["النخيل", "Olaya", "Malaz"]]

    assert list_zones(owner) == zones


def test_fee_defaults_to_the_store_fee(owner):
    read_json(owner.patch(owner.store_path, selfDeliveryFee="7.50"))

    zone = read_json(owner.post(f"{owner.store_path}/zones", name="Olaya", polygon=TRIANGLE))

    assert (zone["fee"], zone["minOrder"]) == ("7.50", "0.00")


def test_zero_fee_overrides_the_store_fee(owner):
    read_json(owner.patch(owner.store_path, selfDeliveryFee="7.50"))

    assert create_zone(owner, fee="٠")["fee"] == "0.00"


@pytest.mark.parametrize(
    "polygon",
    [
        pytest.param(create_regular_polygon(50), id="maximum_vertices"),
        pytest.param(create_polygon([0, 0], [0, 1], [1, 0]), id="clockwise"),
        pytest.param(create_polygon([0, 0], [2, 1], [4, 0], [2, 4]), id="concave"),
        pytest.param(create_polygon([0, 0], [1, 0], [1, 0], [0, 1]), id="repeated_vertex"),
    ],
)
def test_valid_polygon_is_stored_unchanged(owner, polygon):
    create_zone(owner, polygon=polygon)

    assert list_zones(owner)[0]["polygon"] == polygon


@pytest.mark.parametrize(
    ("polygon", "expected_code"),
    [
        (TRIANGLE | {"coordinates": []}, "polygon_ring_count"),
        (TRIANGLE | {"coordinates": TRIANGLE["coordinates"] * 2}, "polygon_ring_count"),
        (TRIANGLE | {"coordinates": [[[0, 0], [1, 0], [1, 1], [0, 1]]]}, "polygon_not_closed"),
        (TRIANGLE | {"coordinates": [[]]}, "polygon_vertex_count"),
        (create_polygon([0, 0], [1, 1]), "polygon_vertex_count"),
        (create_regular_polygon(51), "polygon_vertex_count"),
        (create_polygon([46.6, 24.6], [46.7, 24.7], [46.8, 24.8]), "polygon_zero_area"),
        (create_polygon([1, 1], [1, 1], [1, 1]), "polygon_zero_area"),
        (SELF_INTERSECTING, "polygon_self_intersection"),
        (create_polygon([0, 0], [4, 0], [4, 4], [2, 0], [0, 4]), "polygon_self_intersection"),
        (create_polygon([0, 0], [1, 0], [0, 91]), "invalid_input"),
        (TRIANGLE | {"type": "MultiPolygon"}, "invalid_input"),
    ],
)
def test_invalid_polygon_is_refused(owner, polygon, expected_code):
    assert read_error(post_zone(owner, polygon=polygon)) == (422, expected_code)


@pytest.mark.parametrize(("field", "value"), [("name", " "), ("fee", "-1"), ("minOrder", "1.005")])
def test_invalid_field_is_named(owner, field, value):
    assert list(post_zone(owner, **{field: value}).json()["details"]["fields"]) == [field]


@pytest.mark.parametrize("changes", [{"fee": "9.00"}, {"polygon": create_regular_polygon(5)}])
def test_update_changes_only_the_fields_sent(owner, changes):
    zone = create_zone(owner)

    read_json(owner.patch(f"/zones/{zone['id']}", **changes))

    assert list_zones(owner) == [zone | changes]


def test_update_with_invalid_polygon_changes_nothing(owner):
    zone = create_zone(owner)

    response = owner.patch(f"/zones/{zone['id']}", name="Malaz", polygon=SELF_INTERSECTING)

    assert read_error(response) == (422, "polygon_self_intersection")
    assert list_zones(owner) == [zone]


def test_deleted_zone_is_not_listed(owner):
    read_json(owner.delete(f"/zones/{create_zone(owner)['id']}"))

    assert list_zones(owner) == []


def test_concurrent_requests_cannot_exceed_the_limit(owner):
    for _ in range(MAX_ZONES - 1):
        create_zone(owner)

    responses = run_concurrently(*[partial(post_zone, owner)] * 3)

    assert sorted(map(read_error, responses)) == [(200, None), *[(422, "limit_exceeded")] * 2]


def test_zones_require_settings_permission(server, owner):
    zone_path = f"/zones/{create_zone(owner)['id']}"
    staff = create_staff(server, owner, ["orders"])

    assert post_zone(staff).status_code == 403
    assert staff.patch(zone_path, fee="1").status_code == 403
    assert staff.delete(zone_path).status_code == 403


def test_zone_is_hidden_from_another_store(server, owner):
    zone = create_zone(create_owner(server))

    assert list_zones(owner) == []
    assert read_error(owner.delete(f"/zones/{zone['id']}")) == (404, "not_found")
