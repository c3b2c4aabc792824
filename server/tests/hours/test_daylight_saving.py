"""Cairo skips 00:00-01:00 on Friday 2027-04-30, and repeats 23:00-24:00 on Thursday 2027-10-28."""

import pytest

from tests.support.callers import create_owner
from tests.support.client import read_json
from tests.support.hours import ALL_DAY, set_weekly_hours


@pytest.fixture
def owner(server):
    return create_owner(server, timezone="Africa/Cairo")


def get_next_change(owner, at):
    availability = read_json(owner.get(f"{owner.store_path}/availability", at=at))
    return availability["closesAt" if availability["isOpen"] else "opensAt"]


def test_opening_follows_the_wall_clock(owner):
    set_weekly_hours(owner, "09:00-22:00")

    assert get_next_change(owner, "2027-04-29T03:00:00Z") == "2027-04-29T07:00:00Z"
    assert get_next_change(owner, "2027-04-30T03:00:00Z") == "2027-04-30T06:00:00Z"


@pytest.mark.parametrize("hours", ["00:30-05:00", "18:00-00:30"])
def test_skipped_time_moves_to_the_first_valid_instant(owner, hours):
    set_weekly_hours(owner, hours)

    assert get_next_change(owner, "2027-04-29T20:00:00Z") == "2027-04-29T22:00:00Z"


def test_fully_skipped_interval_does_not_open(owner):
    set_weekly_hours(owner, "00:10-00:50")

    assert get_next_change(owner, "2027-04-29T20:00:00Z") == "2027-04-30T21:10:00Z"


def test_repeated_time_opens_at_its_first_occurrence(owner):
    set_weekly_hours(owner, "23:30-04:00")

    assert get_next_change(owner, "2027-10-28T18:00:00Z") == "2027-10-28T20:30:00Z"


def test_repeated_time_closes_at_its_last_occurrence(owner):
    set_weekly_hours(owner, "18:00-23:30")

    assert get_next_change(owner, "2027-10-28T18:00:00Z") == "2027-10-28T21:30:00Z"


def test_consecutive_full_days_have_no_gap_at_a_transition(owner):
    set_weekly_hours(owner, thursday=ALL_DAY, friday=ALL_DAY)

    assert get_next_change(owner, "2027-04-29T12:00:00Z") == "2027-04-30T21:00:00Z"
    assert get_next_change(owner, "2027-10-28T12:00:00Z") == "2027-10-29T22:00:00Z"
