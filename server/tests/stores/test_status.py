from datetime import datetime, timedelta

import pytest

from tests.support.callers import create_staff
from tests.support.client import read_error, read_json
from tests.support.hours import (
    format_timestamp,
    get_availability,
    parse_local_time,
    set_status,
    set_weekly_hours,
)

FUTURE_TIMESTAMP = format_timestamp("2027-01-11 15:00")


def test_busy_for_30_minutes_ends_with_no_further_action(owner, customer, clock):
    clock.move_to(parse_local_time("2027-01-11 13:00"), tick=False)
    assert set_status(owner, "busy", duration="thirty_minutes")["status"] == "busy"

    clock.move_to(parse_local_time("2027-01-11 13:30"))

    for body in [
        read_json(owner.get(owner.store_path)),
        read_json(customer.get(f"/customer{owner.store_path}")),
        get_availability(owner),
    ]:
        assert (body["status"], body["statusUntil"]) == ("open", None)


@pytest.mark.parametrize(("duration", "minutes"), [("thirty_minutes", 30), ("one_hour", 60)])
def test_duration_is_resolved_on_the_server_clock(owner, clock, duration, minutes):
    now = parse_local_time("2027-01-11 13:00")
    clock.move_to(now, tick=False)

    store = set_status(owner, "closed", duration=duration)

    assert datetime.fromisoformat(store["statusUntil"]) == now + timedelta(minutes=minutes)


def test_closed_for_today_reopens_at_the_next_opening(owner, clock):
    set_weekly_hours(owner, "09:00-22:00")
    clock.move_to(parse_local_time("2027-01-11 20:00"))

    store = set_status(owner, "closed", duration="rest_of_today")

    assert store["statusUntil"] == format_timestamp("2027-01-12 09:00")
    assert get_availability(owner)["opensAt"] == store["statusUntil"]
    assert get_availability(owner, "2027-01-12 09:00")["isOpen"]


def test_closed_until_changed_has_no_opening_time(owner):
    set_status(owner, "closed")

    availability = get_availability(owner)

    assert (availability["closedReason"], availability["opensAt"]) == ("status_closed", None)


def test_status_that_ends_outside_the_hours_reopens_with_the_hours(owner):
    set_weekly_hours(owner, "09:00-14:00")

    set_status(owner, "closed", statusUntil=FUTURE_TIMESTAMP)

    availability = get_availability(owner)
    assert availability["statusUntil"] == FUTURE_TIMESTAMP
    assert availability["opensAt"] == format_timestamp("2027-01-12 09:00")


def test_busy_store_is_open(owner):
    set_status(owner, "busy")

    availability = get_availability(owner)

    assert (availability["isOpen"], availability["status"]) == (True, "busy")


def test_open_status_does_not_override_the_hours(owner):
    set_weekly_hours(owner, "18:00-22:00")

    set_status(owner, "open")

    assert get_availability(owner)["closedReason"] == "outside_hours"


def test_new_status_clears_the_previous_end_time(owner):
    set_status(owner, "busy", duration="one_hour")

    assert set_status(owner, "closed")["statusUntil"] is None


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"statusUntil": format_timestamp("2027-01-11 11:00")}, "status_until_in_past"),
        ({"statusUntil": FUTURE_TIMESTAMP, "duration": "one_hour"}, "invalid_input"),
        ({"status": "open", "duration": "one_hour"}, "invalid_input"),
        ({"status": "paused"}, "invalid_input"),
    ],
)
def test_invalid_status_change_is_refused(owner, fields, expected_code):
    response = owner.put(f"{owner.store_path}/status", **{"status": "closed"} | fields)

    assert read_error(response) == (422, expected_code)


@pytest.mark.parametrize(
    ("permission", "expected_status"), [("orders", 200), ("settings", 200), ("products", 403)]
)
def test_status_requires_orders_or_settings_permission(server, owner, permission, expected_status):
    staff = create_staff(server, owner, [permission])

    assert staff.put(f"{staff.store_path}/status", status="busy").status_code == expected_status
