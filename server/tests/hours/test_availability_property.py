"""Compares `calculate_availability` with a reference that evaluates every minute.

The reference converts only from UTC to wall-clock time and shares no code with the product.
"""

from bisect import bisect_left
from datetime import UTC, datetime, time, timedelta
from itertools import accumulate
from random import Random
from zoneinfo import ZoneInfo

import pytest

from jaras.hours.availability import calculate_availability
from jaras.hours.intervals import Interval
from jaras.hours.openings import Schedule, SpecialRange
from jaras.stores.models import StoreStatus

DAY = 24 * 60
# The transition is on day 5, samples end on day 9 and special hours by day 14. The remaining days
# include a full week, so a state that lasts to the end of the timeline lasts forever.
TRANSITION_DAY = 5
TIMELINE_DAYS = 25
SCHEDULE_COUNT = 150
SAMPLE_COUNT = 20
# Weighted towards the hours in which clocks change.
TIMES_OF_DAY = [0, 1, 30, 59, 60, 90, 120, 135, 150, 180, 540, 780, 1080, 1380, 1395, 1410, 1439]


class Timeline:
    """Consecutive UTC minutes, and the wall-clock time of each."""

    def __init__(self, timezone, transition_date):
        self.timezone = timezone
        transition = datetime.fromisoformat(transition_date).replace(tzinfo=UTC)
        start = transition - timedelta(days=TRANSITION_DAY)
        self.dates = [start.date() + timedelta(days=day) for day in range(-2, TIMELINE_DAYS + 1)]
        self.instants = [start + timedelta(minutes=index) for index in range(TIMELINE_DAYS * DAY)]
        zone = ZoneInfo(timezone)
        local_times = [instant.astimezone(zone).replace(tzinfo=None) for instant in self.instants]
        self.prefix_maximums = list(accumulate(local_times, max))
        self.last_indexes = {local_time: index for index, local_time in enumerate(local_times)}

    def find_first_index(self, local_time):
        """Return the first minute at which the clock shows `local_time` or later."""
        return bisect_left(self.prefix_maximums, local_time)

    def find_last_index(self, local_time):
        return self.last_indexes.get(local_time, self.find_first_index(local_time))

    def mark_open_minutes(self, schedule):
        flags = bytearray(len(self.instants))
        for day in self.dates:
            midnight = datetime.combine(day, time.min)
            for opens, closes in select_intervals(schedule, day):
                start = self.find_first_index(midnight + timedelta(minutes=opens))
                end = self.find_last_index(midnight + timedelta(minutes=closes))
                flags[start:end] = b"\x01" * (end - start)
        return flags

    def scan_minutes(self, flags, index):
        """Return `(is_open, opens_at, closes_at)` at the minute `index`."""
        is_open = bool(flags[index])
        change_index = flags.find(not is_open, index)
        changes_at = None if change_index == -1 else self.instants[change_index]
        return (True, None, changes_at) if is_open else (False, changes_at, None)


def select_intervals(schedule, day):
    intervals, shortest_length = schedule.week[int(day.strftime("%w"))], timedelta.max
    for special in reversed(schedule.special_ranges):
        length = special.end_date - special.start_date
        if special.start_date <= day <= special.end_date and length <= shortest_length:
            intervals, shortest_length = special.intervals, length
    return intervals


def generate_day(random):
    times = sorted(random.sample(TIMES_OF_DAY, random.randint(1, 4)))
    overnight_closes = DAY + random.choice([value for value in TIMES_OF_DAY if value <= times[0]])
    touching_intervals = list(map(Interval, times, [*times[1:], overnight_closes]))
    sparse_intervals = [interval for interval in touching_intervals if random.random() < 0.6]
    return random.choice([[], [Interval(0, DAY)], touching_intervals, *[sparse_intervals] * 3])


def generate_week(random):
    default_day, exception_rate = generate_day(random), random.choice([0, 0.2, 1])
    week = [
        generate_day(random) if random.random() < exception_rate else default_day for _ in range(7)
    ]
    # An overnight interval is cut at the next day's opening, since the API refuses overlaps.
    max_closings = [DAY + (day[0].opens if day else DAY) for day in [*week[1:], week[0]]]
    return [
        [Interval(opens, min(closes, max_closes)) for opens, closes in day]
        for day, max_closes in zip(week, max_closings, strict=True)
    ]


def generate_schedule(random, timeline):
    special_ranges = []
    for _ in range(random.randint(0, 4)):
        start_date = random.choice(timeline.dates[:11])
        end_date = start_date + timedelta(days=random.choice([0, 0, 1, 2, 6]))
        special_ranges.append(SpecialRange("Eid", start_date, end_date, generate_day(random)))
    return Schedule(timeline.timezone, generate_week(random), special_ranges)


def generate_sample_index(random, flags):
    """Return a random minute, or one adjacent to the next opening or closing."""
    index = random.randrange(2 * DAY, 7 * DAY)
    change_index = flags.find(not flags[index], index, 9 * DAY)
    return index if change_index == -1 else random.choice([index, change_index - 1, change_index])


@pytest.mark.parametrize(
    ("timezone", "transition_date"),
    [
        ("Asia/Riyadh", "2027-01-11"),
        ("Africa/Cairo", "2027-04-29"),
        ("Africa/Cairo", "2027-10-28"),
        ("Asia/Beirut", "2027-03-27"),
        ("Asia/Beirut", "2027-10-30"),
        ("America/New_York", "2027-03-14"),
        ("America/Havana", "2027-11-07"),
        ("Australia/Lord_Howe", "2027-10-02"),
    ],
)
def test_availability_matches_the_minute_by_minute_reference(timezone, transition_date):
    random = Random(f"{timezone} {transition_date}")
    timeline = Timeline(timezone, transition_date)
    for _ in range(SCHEDULE_COUNT):
        schedule = generate_schedule(random, timeline)
        scheduled_flags = timeline.mark_open_minutes(schedule)
        for _ in range(SAMPLE_COUNT):
            flags = scheduled_flags.copy()
            index = generate_sample_index(random, flags)
            status = random.choice(list(StoreStatus))
            until_index = random.choice([None, index, generate_sample_index(random, flags)])
            if status is StoreStatus.CLOSED:
                flags[:until_index] = bytes(until_index or len(flags))
            status_until = timeline.instants[until_index] if until_index else None
            at = timeline.instants[index] + timedelta(seconds=random.choice([0, 59]))

            actual = calculate_availability(schedule, status, status_until, at)

            expected = timeline.scan_minutes(flags, index)
            assert (actual.is_open, actual.opens_at, actual.closes_at) == expected, (
                f"{schedule=} {status=} {status_until=} {at=}"
            )
