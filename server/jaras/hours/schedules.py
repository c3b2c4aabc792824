"""Loading of a store's schedule for the pure availability rules."""

from datetime import datetime

from sqlalchemy import Executable, bindparam, desc, null, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.core.clock import get_local_date
from jaras.hours.availability import (
    LOOKBACK,
    Availability,
    calculate_availability,
    find_next_business_day_start,
)
from jaras.hours.intervals import parse_intervals
from jaras.hours.models import OpeningHours, SpecialHours
from jaras.hours.openings import Schedule, SpecialRange
from jaras.stores.models import Store

# The 7 weekdays in order, then the special hours (null weekday), newest first.
_SELECT_SCHEDULE: Executable = union_all(
    select(
        null().label("weekday"),
        SpecialHours.intervals,
        SpecialHours.name,
        SpecialHours.start_date,
        SpecialHours.end_date,
        SpecialHours.created_at,
    ).where(
        SpecialHours.store_id == bindparam("store_id"),
        SpecialHours.end_date >= bindparam("first_day"),
    ),
    select(OpeningHours.weekday, OpeningHours.intervals, null(), null(), null(), null()).where(
        OpeningHours.store_id == bindparam("store_id")
    ),
).order_by("weekday", desc("created_at"))


async def load_schedule(session: AsyncSession, store: Store, at: datetime) -> Schedule:
    """Load, in one statement, the hours that can affect `at` or any later instant."""
    first_day = get_local_date(at, store.timezone) - LOOKBACK
    rows = await session.execute(_SELECT_SCHEDULE, {"store_id": store.id, "first_day": first_day})
    week, special_ranges = [], []
    for weekday, stored_intervals, name, start_date, end_date, _ in rows:
        intervals = parse_intervals(stored_intervals)
        if weekday is None:
            special_ranges.append(SpecialRange(name, start_date, end_date, intervals))
        else:
            week.append(intervals)
    return Schedule(store.timezone, week, special_ranges)


async def load_availability(session: AsyncSession, store: Store, at: datetime) -> Availability:
    schedule = await load_schedule(session, store, at)
    return calculate_availability(schedule, store.status, store.status_until, at)


async def load_next_business_day_start(
    session: AsyncSession, store: Store, at: datetime
) -> datetime:
    """Return the instant at which "the rest of today" ends, as seen from `at`."""
    return find_next_business_day_start(await load_schedule(session, store, at), at)
