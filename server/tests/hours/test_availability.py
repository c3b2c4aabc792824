"""2027-01-11 is a Monday."""

import pytest

from jaras.core.clock import get_current_time
from jaras.hours.schedules import load_availability
from jaras.stores.models import Store
from tests.support.callers import create_owner, create_staff
from tests.support.client import read_error
from tests.support.hours import (
    ALL_DAY,
    create_special_hours,
    format_timestamp,
    get_availability,
    set_weekly_hours,
)


def test_split_day_is_closed_between_its_intervals(owner):
    set_weekly_hours(owner, "11:00-13:00 18:00-20:00")

    assert get_availability(owner, "2027-01-11 13:00") == {
        "isOpen": False,
        "closedReason": "outside_hours",
        "opensAt": format_timestamp("2027-01-11 18:00"),
        "closesAt": None,
        "specialHoursName": None,
        "status": "open",
        "statusUntil": None,
        "restOfTodayEndsAt": format_timestamp("2027-01-12 11:00"),
    }


def test_interval_includes_its_opening_time(owner):
    set_weekly_hours(owner, "11:00-13:00")

    availability = get_availability(owner, "2027-01-11 11:00")

    assert (availability["isOpen"], availability["opensAt"]) == (True, None)
    assert availability["closesAt"] == format_timestamp("2027-01-11 13:00")


def test_overnight_interval_belongs_to_the_day_on_which_it_starts(owner):
    set_weekly_hours(owner, monday="18:00-02:00")

    assert get_availability(owner, "2027-01-12 01:00")["isOpen"]
    assert not get_availability(owner, "2027-01-11 01:00")["isOpen"]


@pytest.mark.parametrize("hours", [ALL_DAY, "06:00-06:00", "08:00-20:00 20:00-08:00"])
def test_always_open_store_has_no_closing_time(owner, hours):
    set_weekly_hours(owner, hours)

    availability = get_availability(owner, "2027-01-11 23:59:30")

    assert (availability["isOpen"], availability["closesAt"]) == (True, None)


def test_always_closed_store_has_no_opening_time(owner):
    set_weekly_hours(owner, "")

    availability = get_availability(owner)

    assert (availability["isOpen"], availability["opensAt"]) == (False, None)


def test_touching_intervals_are_one_opening_across_the_end_of_the_week(owner):
    set_weekly_hours(owner, saturday="09:00-18:00 18:00-02:00", sunday="02:00-05:00")

    closes_at = get_availability(owner, "2027-01-16 10:00")["closesAt"]

    assert closes_at == format_timestamp("2027-01-17 05:00")


@pytest.mark.parametrize("closure_date", ["2027-09-23", "2099-12-31"])
def test_always_open_store_closes_at_a_distant_closure(owner, closure_date):
    create_special_hours(owner, closure_date)

    assert get_availability(owner)["closesAt"] == format_timestamp(f"{closure_date} 00:00")


def test_store_reopens_after_a_closure_of_several_months(owner):
    set_weekly_hours(owner, "09:00-22:00")
    create_special_hours(owner, "2027-01-01", "2028-03-31", name="Renovation")

    availability = get_availability(owner)

    assert availability["closedReason"] == "special_hours"
    assert availability["specialHoursName"] == "Renovation"
    assert availability["opensAt"] == format_timestamp("2028-04-01 09:00")


def test_shortest_special_range_applies_then_the_newest(owner):
    create_special_hours(owner, "2027-02-19", "2027-02-20", name="Older")
    create_special_hours(owner, "2027-02-20", "2027-02-21", "10:00-14:00", name="Newer")
    create_special_hours(owner, "2027-02-08", "2027-03-08", "17:00-03:00", name="Ramadan")

    availability = get_availability(owner, "2027-02-20 12:00")

    assert (availability["isOpen"], availability["specialHoursName"]) == (True, "Newer")


def test_closure_does_not_shorten_the_previous_overnight_interval(owner):
    create_special_hours(owner, "2027-02-08", "2027-03-08", "17:00-03:00", name="Ramadan")
    create_special_hours(owner, "2027-03-09", "2027-03-11", name="Eid")

    availability = get_availability(owner, "2027-03-09 01:00")

    assert availability["closesAt"] == format_timestamp("2027-03-09 03:00")
    assert availability["specialHoursName"] == "Ramadan"


def test_special_hours_of_another_store_do_not_apply(server, owner):
    create_special_hours(create_owner(server), "2027-01-11")

    assert get_availability(owner)["isOpen"]


@pytest.mark.parametrize("resource", ["availability", "hours", "special-hours"])
def test_member_without_settings_permission_can_read(server, owner, resource):
    staff = create_staff(server, owner, ["reviews"])

    assert staff.get(f"{staff.store_path}/{resource}").status_code == 200


@pytest.mark.parametrize("at", ["tomorrow", "2027-01-11T12:00:00", "9999-12-31T23:59:59Z"])
def test_invalid_instant_is_refused(owner, at):
    response = owner.get(f"{owner.store_path}/availability", at=at)

    assert read_error(response) == (422, "invalid_input")


def test_availability_is_loaded_in_one_statement(server, owner):
    create_special_hours(owner, "2027-03-09")
    store = server.run_transaction(lambda session: session.get_one(Store, owner.store_id))

    with server.record_statements() as statements:
        server.run_transaction(
            lambda session: load_availability(session, store, get_current_time())
        )

    assert len(statements) == 1
