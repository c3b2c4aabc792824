from functools import partial

import pytest

from tests.support.callers import create_staff
from tests.support.client import read_error, read_json
from tests.support.concurrency import run_concurrently
from tests.support.hours import ALL_DAY, WEEKDAYS, build_day, build_week, set_weekly_hours


def get_days(owner):
    return read_json(owner.get(f"{owner.store_path}/hours"))["days"]


def put_days(member, days):
    return member.put(f"{member.store_path}/hours", days=days)


def put_sunday(owner, **fields):
    return put_days(owner, [{"weekday": 0, **fields}, *build_week()[1:]])


def test_new_store_is_open_all_day(owner):
    assert get_days(owner) == build_week(ALL_DAY)


def test_saved_week_is_returned(owner):
    days = build_week("11:00-02:00", friday="08:00-11:30 13:30-02:00", sunday="")

    assert read_json(put_days(owner, days))["days"] == days
    assert get_days(owner) == days


def test_days_and_intervals_are_sorted(owner):
    read_json(put_days(owner, build_week(monday="18:00-02:00 09:00-13:00")[::-1]))

    assert get_days(owner) == build_week(monday="09:00-13:00 18:00-02:00")


@pytest.mark.parametrize("opens", ["٩:٠٠", "۰۹:۰۰", " 9:00 ", "\u200f٩٫٠٠", "9.00", "09:00:00"])
def test_typed_time_is_normalized(owner, opens):
    read_json(put_sunday(owner, intervals=[{"opens": opens, "closes": "١٧:٣٠"}]))

    assert get_days(owner) == build_week(sunday="09:00-17:30")


@pytest.mark.parametrize("opens", ["24:00", "09:60", "9", "9.5", "09:00:30", "9:00 PM", "", 900])
def test_invalid_time_is_named(owner, opens):
    response = put_sunday(owner, intervals=[{"opens": opens, "closes": "17:00"}])

    assert list(response.json()["details"]["fields"]) == ["days.0.intervals.0.opens"]


@pytest.mark.parametrize(
    "day",
    [
        {"intervals": [{"opens": "18:00", "closes": "02:00", "overnight": False}]},
        {"intervals": [{"opens": "09:00", "closes": "09:00", "overnight": False}]},
        {"intervals": [{"opens": "09:00", "closes": "17:00", "overnight": True}]},
        {"closedAllDay": False, "intervals": []},
        build_day("09:00-17:00") | {"closedAllDay": True},
        build_day("01:00-02:00 03:00-04:00 05:00-06:00 07:00-08:00 09:00-10:00"),
        build_day("") | {"weekday": 1},
        build_day("") | {"weekday": 7},
    ],
)
def test_inconsistent_day_is_refused(owner, day):
    assert read_error(put_sunday(owner, **day)) == (422, "invalid_input")


def test_incomplete_week_is_refused(owner):
    assert read_error(put_days(owner, build_week()[:6])) == (422, "invalid_input")


@pytest.mark.parametrize(
    ("hours_by_weekday", "later", "earlier"),
    [
        ({"monday": "09:00-13:00 12:59-18:00"}, (1, 1), (1, 0)),
        ({"monday": "12:00-13:00 06:00-07:00 09:00-18:00"}, (1, 0), (1, 2)),
        ({"monday": "09:00-13:00 09:00-13:00"}, (1, 1), (1, 0)),
        ({"monday": "08:00-09:00 18:00-02:00", "tuesday": "01:00-05:00"}, (2, 0), (1, 1)),
        ({"saturday": "18:00-02:00", "sunday": "09:00-10:00 01:00-05:00"}, (0, 1), (6, 0)),
    ],
)
def test_overlap_names_both_intervals(owner, hours_by_weekday, later, earlier):
    response = put_days(owner, build_week(**hours_by_weekday))

    details = response.json()["details"]
    assert read_error(response) == (422, "hours_overlap")
    assert (details["weekday"], details["intervalIndex"]) == later
    assert (details["otherWeekday"], details["otherIntervalIndex"]) == earlier


def test_refused_week_changes_no_day(owner):
    put_days(owner, build_week("09:00-17:00", saturday="18:00-10:00"))

    assert get_days(owner) == build_week(ALL_DAY)


def test_concurrent_saves_do_not_mix_days(owner):
    run_concurrently(*(partial(set_weekly_hours, owner, ALL_DAY, **{day: ""}) for day in WEEKDAYS))

    assert sum(day["closedAllDay"] for day in get_days(owner)) == 1


def test_saving_requires_settings_permission(server, owner):
    staff = create_staff(server, owner, ["orders"])

    assert read_error(put_days(staff, build_week())) == (403, "forbidden")
