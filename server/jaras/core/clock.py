"""The server's clock. Timestamps come from here and never from SQL `now()`."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_local_date(instant: datetime, timezone: str) -> date:
    return instant.astimezone(ZoneInfo(timezone)).date()


def get_day_start(day: date, timezone: str) -> datetime:
    """Return the first instant of `day` in `timezone`, in UTC."""
    return datetime.combine(day, time.min, ZoneInfo(timezone)).astimezone(UTC)
