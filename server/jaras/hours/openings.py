"""Expansion of a store's wall-clock schedule into the periods of real time when it is open."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from jaras.core.clock import get_day_start
from jaras.hours.intervals import DayIntervals, is_continuous

ONE_DAY = timedelta(days=1)
# The end of a period that is unbounded.
MAX_INSTANT = datetime.max.replace(tzinfo=UTC)


@dataclass(frozen=True)
class SpecialRange:
    name: str
    start_date: date
    end_date: date
    intervals: DayIntervals


@dataclass(frozen=True)
class Schedule:
    """Each day's intervals are sorted by opening time."""

    timezone: str
    # Index 0 is Sunday.
    week: Sequence[DayIntervals]
    # Newest first.
    special_ranges: Sequence[SpecialRange]

    def find_special_range(self, day: date) -> SpecialRange | None:
        """Return the shortest range that includes `day`; of equal lengths, the newest."""
        ranges = (item for item in self.special_ranges if item.start_date <= day <= item.end_date)
        return min(ranges, key=lambda item: item.end_date - item.start_date, default=None)

    def get_cycle(self, day: date) -> Sequence[DayIntervals]:
        """Return the repeating days in force on `day`: a special range's one, or the week's 7."""
        special_range = self.find_special_range(day)
        return [special_range.intervals] if special_range else self.week

    def get_intervals(self, day: date) -> DayIntervals:
        cycle = self.get_cycle(day)
        return cycle[day.isoweekday() % len(cycle)]


@dataclass
class Opening:
    """One continuous open period, merged from intervals that touch or overlap."""

    opens_at: datetime
    closes_at: datetime
    # The start of each merged interval. Consecutive days of a continuous cycle count as one.
    interval_starts: list[datetime]


def iterate_openings(schedule: Schedule, first_day: date) -> Iterator[Opening]:
    """Lazily yield, in order, the openings made of intervals that start from `first_day` on."""
    opening = None
    for opens_at, closes_at in _iterate_periods(schedule, first_day):
        # A daylight-saving change can skip a whole interval.
        if opens_at == closes_at:
            continue
        if opening and opens_at <= opening.closes_at:
            opening.closes_at = max(opening.closes_at, closes_at)
            opening.interval_starts.append(opens_at)
            continue
        if opening:
            yield opening
        opening = Opening(opens_at, closes_at, [opens_at])
    if opening:
        yield opening


def get_business_day_end(day: date, intervals: DayIntervals, timezone: str) -> datetime:
    """Return the midnight that ends `day`, or the closing of its overnight interval if later."""
    closings = [_resolve_closing(day, interval.closes, timezone) for interval in intervals]
    return max([get_day_start(day + ONE_DAY, timezone), *closings])


def _iterate_periods(schedule: Schedule, first_day: date) -> Iterator[tuple[datetime, datetime]]:
    """Yield unmerged open periods. An always-open or always-closed segment takes one step."""
    timezone = schedule.timezone
    for start_date, end_date in _iterate_segments(schedule, first_day):
        cycle = schedule.get_cycle(start_date)
        if is_continuous(cycle):
            opens = schedule.get_intervals(start_date)[0].opens
            closes = schedule.get_intervals(end_date)[-1].closes
            is_unbounded = end_date == date.max
            closes_at = (
                MAX_INSTANT if is_unbounded else _resolve_closing(end_date, closes, timezone)
            )
            yield _resolve_opening(start_date, opens, timezone), closes_at
        elif any(cycle):
            for ordinal in range(start_date.toordinal(), end_date.toordinal() + 1):
                day = date.fromordinal(ordinal)
                for opens, closes in schedule.get_intervals(day):
                    opens_at = _resolve_opening(day, opens, timezone)
                    yield opens_at, _resolve_closing(day, closes, timezone)


def _iterate_segments(schedule: Schedule, first_day: date) -> Iterator[tuple[date, date]]:
    """Split the dates from `first_day` on into inclusive ranges that each follow one cycle."""
    end_dates = {item.end_date for item in schedule.special_ranges}
    end_dates |= {item.start_date - ONE_DAY for item in schedule.special_ranges}
    start_date = first_day
    for end_date in sorted(end_dates):
        if end_date >= start_date:
            yield start_date, end_date
            start_date = end_date + ONE_DAY
    yield start_date, date.max


def _resolve_opening(day: date, minutes: int, timezone: str) -> datetime:
    return min(_find_occurrences(day, minutes, timezone))


def _resolve_closing(day: date, minutes: int, timezone: str) -> datetime:
    return max(_find_occurrences(day, minutes, timezone))


def _find_occurrences(day: date, minutes: int, timezone: str) -> tuple[datetime, datetime]:
    """Return the first and last UTC instants of a wall-clock time, or of the next valid one."""
    local_time = datetime.combine(day, time.min, ZoneInfo(timezone)) + timedelta(minutes=minutes)
    while True:
        first, last = local_time.astimezone(UTC), local_time.replace(fold=1).astimezone(UTC)
        # The two folds of a skipped time are in reverse order (PEP 495).
        if first <= last:
            return first, last
        local_time += timedelta(minutes=1)
