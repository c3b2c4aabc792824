"""Pure rules: whether a store takes orders at an instant, and when that changes."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from jaras.core.clock import get_day_start, get_local_date
from jaras.hours.intervals import is_continuous
from jaras.hours.openings import (
    MAX_INSTANT,
    ONE_DAY,
    Opening,
    Schedule,
    get_business_day_end,
    iterate_openings,
)
from jaras.stores.models import StoreStatus

# The history needed to determine whether the current opening lasts 24 hours or more.
LOOKBACK = 2 * ONE_DAY


class ClosedReason(StrEnum):
    STATUS_CLOSED = "status_closed"
    SPECIAL_HOURS = "special_hours"
    OUTSIDE_HOURS = "outside_hours"


@dataclass(frozen=True, kw_only=True)
class Availability:
    is_open: bool
    special_hours_name: str | None
    closed_reason: ClosedReason | None = None
    # Set only while closed; None if no opening is scheduled.
    opens_at: datetime | None = None
    # Set only while open; None if no closing is scheduled.
    closes_at: datetime | None = None


def calculate_availability(
    schedule: Schedule, status: StoreStatus, status_until: datetime | None, at: datetime
) -> Availability:
    """Combine `schedule` with the stored `status`, which applies until `status_until`."""
    special_hours_name = _find_special_hours_name(schedule, at)
    resumes_at = max(at, status_until or MAX_INSTANT) if status is StoreStatus.CLOSED else at
    opening = None if resumes_at == MAX_INSTANT else _find_opening(schedule, resumes_at)

    if resumes_at > at:
        closed_reason = ClosedReason.STATUS_CLOSED
    elif opening and opening.opens_at <= at:
        return Availability(
            is_open=True,
            special_hours_name=special_hours_name,
            closes_at=None if opening.closes_at == MAX_INSTANT else opening.closes_at,
        )
    elif special_hours_name:
        closed_reason = ClosedReason.SPECIAL_HOURS
    else:
        closed_reason = ClosedReason.OUTSIDE_HOURS
    return Availability(
        is_open=False,
        special_hours_name=special_hours_name,
        closed_reason=closed_reason,
        opens_at=max(opening.opens_at, resumes_at) if opening else None,
    )


def find_next_business_day_start(schedule: Schedule, at: datetime) -> datetime:
    """Return the end of "the rest of today": the first opening of the next business day.

    For a store that never closes or never opens, it is the next local midnight.
    """
    today = get_local_date(at, schedule.timezone)
    today_start = get_day_start(today, schedule.timezone)
    tomorrow_start = get_day_start(today + ONE_DAY, schedule.timezone)
    if is_continuous(schedule.get_cycle(today)):
        next_opening = _find_opening(schedule, tomorrow_start)
        return max(next_opening.opens_at, tomorrow_start) if next_opening else tomorrow_start

    earliest_start = tomorrow_start
    for opening in iterate_openings(schedule, today - LOOKBACK):
        shift_starts = _get_shift_starts(opening)
        has_shift_today = any(today_start <= start <= at for start in shift_starts)
        if opening.opens_at <= at < opening.closes_at and not has_shift_today:
            # The business day is still yesterday's, so the next one can start today.
            earliest_start = at
        for start in shift_starts:
            if start >= earliest_start:
                return start
    return tomorrow_start


def _get_shift_starts(opening: Opening) -> list[datetime]:
    """Treat an opening under 24 hours as one shift, even if entered as two parts at midnight."""
    is_single_shift = opening.closes_at - opening.opens_at < ONE_DAY
    return [opening.opens_at] if is_single_shift else opening.interval_starts


def _find_opening(schedule: Schedule, at: datetime) -> Opening | None:
    """Return the opening that includes `at`, or else the next one."""
    yesterday = get_local_date(at, schedule.timezone) - ONE_DAY
    openings = iterate_openings(schedule, yesterday)
    return next((opening for opening in openings if opening.closes_at > at), None)


def _find_special_hours_name(schedule: Schedule, at: datetime) -> str | None:
    today = get_local_date(at, schedule.timezone)
    yesterday = today - ONE_DAY
    intervals = schedule.get_intervals(yesterday)
    is_overnight = at < get_business_day_end(yesterday, intervals, schedule.timezone)
    special_range = schedule.find_special_range(yesterday if is_overnight else today)
    return special_range.name if special_range else None
