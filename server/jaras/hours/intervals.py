"""Wall-clock intervals, and the rules for a sequence of days that repeats."""

from collections.abc import Iterable, Mapping, Sequence
from itertools import pairwise
from typing import Any, NamedTuple

MINUTES_PER_DAY = 24 * 60


class Interval(NamedTuple):
    """Minutes from the midnight that starts the interval's day; `closes` is exclusive."""

    opens: int
    closes: int


class IntervalIndex(NamedTuple):
    day_index: int
    interval_index: int


DayIntervals = Sequence[Interval]


def parse_intervals(intervals: Iterable[Mapping[str, Any]]) -> list[Interval]:
    """Convert validated `{opens, closes, overnight}` objects, keeping their order."""
    return [
        Interval(
            _parse_minutes(interval["opens"]),
            _parse_minutes(interval["closes"]) + (MINUTES_PER_DAY if interval["overnight"] else 0),
        )
        for interval in intervals
    ]


def find_overlap(days: Sequence[DayIntervals]) -> tuple[IntervalIndex, IntervalIndex] | None:
    """Return the first two intervals of consecutive `days` that overlap, in order of opening."""
    for (earlier, earlier_index), (later, later_index) in pairwise(_flatten_days(days)):
        if later.opens < earlier.closes:
            return earlier_index, later_index
    return None


def is_continuous(cycle: Sequence[DayIntervals]) -> bool:
    """Return whether a store that repeats the days of `cycle` never closes."""
    return all(cycle) and all(
        earlier.closes >= later.opens
        for (earlier, _), (later, _) in pairwise(_flatten_days([*cycle, cycle[0]]))
    )


def _flatten_days(days: Sequence[DayIntervals]) -> list[tuple[Interval, IntervalIndex]]:
    """Return all intervals in minutes from the start of the first day, sorted by opening."""
    intervals = []
    for day_index, day in enumerate(days):
        offset = day_index * MINUTES_PER_DAY
        for interval_index, (opens, closes) in enumerate(day):
            index = IntervalIndex(day_index, interval_index)
            intervals.append((Interval(opens + offset, closes + offset), index))
    return sorted(intervals)


def _parse_minutes(time_of_day: str) -> int:
    hours, minutes = time_of_day.split(":")
    return int(hours) * 60 + int(minutes)
