import pytest

from jaras.hours.special_hours import MAX_SPECIAL_HOURS
from tests.support.callers import create_owner, create_staff
from tests.support.client import read_error, read_json
from tests.support.hours import (
    build_day,
    create_special_hours,
    get_availability,
    parse_local_time,
    post_special_hours,
)


def get_page(owner, **query):
    return read_json(owner.get(f"{owner.store_path}/special-hours", **query))


def list_names(owner, **query):
    return [item["name"] for item in get_page(owner, **query)["items"]]


def get_path(special_hours):
    return f"/special-hours/{special_hours['id']}"


@pytest.fixture
def ramadan(owner):
    return create_special_hours(owner, "2027-02-08", "2027-03-08", "17:00-03:00", name="رمضان")


def test_created_special_hours_are_listed(owner, ramadan):
    assert get_page(owner)["items"] == [
        {
            "id": ramadan["id"],
            "storeId": owner.store_id,
            "name": "رمضان",
            "startDate": "2027-02-08",
            "endDate": "2027-03-08",
            **build_day("17:00-03:00"),
        }
    ]


def test_list_is_paginated_by_start_date(owner):
    for name, start_date in [("C", "2027-09-23"), ("A", "2027-02-22"), ("B", "2027-03-09")]:
        create_special_hours(owner, start_date, name=name)

    assert list_names(owner, limit=2) == ["A", "B"]
    assert list_names(owner, cursor=get_page(owner, limit=2)["nextCursor"]) == ["C"]


@pytest.mark.parametrize(
    ("local_time", "expected_names"),
    [
        ("2027-01-11 23:59", ["Closed", "Daytime", "Overnight"]),
        ("2027-01-12 00:00", ["Overnight"]),
        ("2027-01-12 02:59", ["Overnight"]),
        ("2027-01-12 03:00", []),
    ],
)
def test_range_is_listed_until_its_last_business_day_ends(owner, clock, local_time, expected_names):
    for name, hours in [("Closed", ""), ("Daytime", "09:00-14:00"), ("Overnight", "17:00-03:00")]:
        create_special_hours(owner, "2027-01-11", hours=hours, name=name)

    clock.move_to(parse_local_time(local_time))

    assert list_names(owner) == expected_names


def test_end_date_before_start_date_is_named(owner):
    response = post_special_hours(owner, "2027-03-09", "2027-03-08")

    assert list(response.json()["details"]["fields"]) == ["endDate"]


def test_overlap_names_both_intervals(owner):
    response = post_special_hours(owner, "2027-03-09", hours="12:00-18:00 09:00-13:00")

    assert read_error(response) == (422, "hours_overlap")
    assert response.json()["details"] == {"intervalIndex": 0, "otherIntervalIndex": 1}


def test_extending_a_single_date_checks_the_overnight_overlap(owner):
    single_date = create_special_hours(owner, "2027-03-09", hours="01:00-05:00 18:00-02:00")

    response = owner.patch(get_path(single_date), endDate="2027-03-10")

    assert read_error(response) == (422, "hours_overlap")
    assert get_page(owner)["items"] == [single_date]


@pytest.mark.parametrize(
    "changes", [{"name": "Ramadan"}, {"endDate": "2027-03-09"}, build_day("16:00-02:00")]
)
def test_update_changes_only_the_fields_sent(owner, ramadan, changes):
    read_json(owner.patch(get_path(ramadan), **changes))

    assert get_page(owner)["items"] == [ramadan | changes]


def test_closed_all_day_removes_the_intervals(owner, ramadan):
    assert read_json(owner.patch(get_path(ramadan), closedAllDay=True)) == ramadan | build_day("")


def test_update_compares_a_date_with_the_stored_one(owner, ramadan):
    response = owner.patch(get_path(ramadan), startDate="2027-03-09")

    assert read_error(response) == (422, "invalid_input")


def test_deleting_a_closure_restores_the_weekly_hours(owner):
    closure = create_special_hours(owner, "2027-01-11")

    assert owner.delete(get_path(closure)).status_code == 204
    assert get_availability(owner)["isOpen"]


def test_limit_counts_only_unexpired_ranges(owner, clock, ramadan):
    for _ in range(MAX_SPECIAL_HOURS - 1):
        create_special_hours(owner, "2027-01-11")
    assert read_error(post_special_hours(owner, "2027-03-09")) == (422, "limit_exceeded")

    clock.move_to(parse_local_time("2027-01-12 00:00"))
    eid = create_special_hours(owner, "2027-03-09")

    assert get_page(owner)["items"] == [ramadan, eid]


def test_changes_require_settings_permission(server, owner, ramadan):
    staff = create_staff(server, owner, ["orders"])

    assert post_special_hours(staff, "2027-03-09").status_code == 403
    assert staff.patch(get_path(ramadan), name="Eid").status_code == 403
    assert staff.delete(get_path(ramadan)).status_code == 403


def test_special_hours_are_hidden_from_another_store(server, ramadan):
    other_owner = create_owner(server)

    assert list_names(other_owner) == []
    assert read_error(other_owner.delete(get_path(ramadan))) == (404, "not_found")
