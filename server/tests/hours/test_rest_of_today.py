"""2027-01-11 is a Monday."""

import pytest

from tests.support.hours import (
    ALL_DAY,
    create_special_hours,
    format_timestamp,
    get_availability,
    set_weekly_hours,
)


def get_end_time(owner, local_time):
    return get_availability(owner, local_time)["restOfTodayEndsAt"]


@pytest.mark.parametrize(
    ("hours", "time_of_day", "expected"),
    [
        pytest.param("09:00-22:00", "07:00", "2027-01-12 09:00", id="before_opening"),
        pytest.param("09:00-22:00", "23:00", "2027-01-12 09:00", id="after_closing"),
        pytest.param("09:00-13:00 18:00-22:00", "10:00", "2027-01-12 09:00", id="split_day"),
        pytest.param("11:00-02:00", "23:00", "2027-01-12 11:00", id="overnight_before_midnight"),
        pytest.param("11:00-02:00", "01:00", "2027-01-11 11:00", id="overnight_after_midnight"),
        pytest.param("11:00-02:00", "02:00", "2027-01-12 11:00", id="overnight_at_closing"),
        pytest.param("00:00-02:00 11:00-00:00", "23:00", "2027-01-12 11:00", id="first_part"),
        pytest.param("00:00-02:00 11:00-00:00", "01:00", "2027-01-11 11:00", id="second_part"),
        pytest.param("00:00-08:00", "00:00", "2027-01-12 00:00", id="opens_at_midnight"),
        pytest.param(ALL_DAY, "00:00", "2027-01-12 00:00", id="always_open"),
        pytest.param("06:00-06:00", "03:00", "2027-01-12 00:00", id="always_open_overnight"),
        pytest.param("", "12:00", "2027-01-12 00:00", id="always_closed"),
    ],
)
def test_rest_of_today_ends_when_the_next_business_day_opens(owner, hours, time_of_day, expected):
    set_weekly_hours(owner, hours)

    assert get_end_time(owner, f"2027-01-11 {time_of_day}") == format_timestamp(expected)


def test_closed_weekdays_and_special_closures_are_skipped(owner):
    set_weekly_hours(owner, "09:00-22:00", tuesday="")
    create_special_hours(owner, "2027-01-13", "2027-01-14")

    assert get_end_time(owner, "2027-01-11 12:00") == format_timestamp("2027-01-15 09:00")


def test_always_open_store_skips_a_closure_that_starts_tomorrow(owner):
    create_special_hours(owner, "2027-01-12")

    assert get_end_time(owner, "2027-01-11 12:00") == format_timestamp("2027-01-13 00:00")


def test_distant_closure_does_not_affect_an_always_open_store(owner):
    create_special_hours(owner, "2027-09-23")

    assert get_end_time(owner, "2027-01-11 12:00") == format_timestamp("2027-01-12 00:00")


def test_day_ends_at_midnight_in_a_store_that_closes_only_for_friday_prayer(owner):
    set_weekly_hours(owner, ALL_DAY, friday="00:00-11:30 13:00-00:00")

    assert get_end_time(owner, "2027-01-14 20:00") == format_timestamp("2027-01-15 00:00")
    assert get_end_time(owner, "2027-01-15 09:00") == format_timestamp("2027-01-16 00:00")
