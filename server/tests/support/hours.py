"""Factories for working hours. A day is written as "11:00-13:00 18:00-02:00"; "" is closed."""

from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from tests.support.callers import STORE_DETAILS
from tests.support.client import read_json

ALL_DAY = "00:00-00:00"
WEEKDAYS = ["sunday", "monday", "tuesday", "wednesday", "thursday", "friday", "saturday"]


def parse_local_time(text):
    """Return the UTC instant of `text`, a wall-clock time in the default store's time zone."""
    timezone = ZoneInfo(STORE_DETAILS["timezone"])
    return datetime.fromisoformat(text).replace(tzinfo=timezone).astimezone(UTC)


def format_timestamp(text):
    """Return the wall-clock time `text` as the API writes it."""
    return parse_local_time(text).strftime("%Y-%m-%dT%H:%M:%SZ")


def build_day(hours):
    intervals = [
        {"opens": opens, "closes": closes, "overnight": closes <= opens}
        for opens, closes in (interval.split("-") for interval in hours.split())
    ]
    return {"closedAllDay": not intervals, "intervals": intervals}


def build_week(default_hours="", **hours_by_weekday):
    return [
        {"weekday": weekday, **build_day(hours_by_weekday.get(name, default_hours))}
        for weekday, name in enumerate(WEEKDAYS)
    ]


def set_weekly_hours(owner, default_hours="", **hours_by_weekday):
    days = build_week(default_hours, **hours_by_weekday)
    return read_json(owner.put(f"{owner.store_path}/hours", days=days))


def post_special_hours(owner, start_date, end_date=None, hours="", name="Eid"):
    fields = {"name": name, "startDate": start_date, "endDate": end_date or start_date}
    return owner.post(f"{owner.store_path}/special-hours", **fields, **build_day(hours))


def create_special_hours(owner, *arguments, **options):
    return read_json(post_special_hours(owner, *arguments, **options))


def set_status(member, status, **fields):
    return read_json(member.put(f"{member.store_path}/status", status=status, **fields))


def get_availability(member, local_time=None):
    query = {"at": format_timestamp(local_time)} if local_time else {}
    return read_json(member.get(f"{member.store_path}/availability", **query))
