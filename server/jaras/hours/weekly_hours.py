from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.core.clock import get_current_time
from jaras.hours.errors import HoursOverlapError
from jaras.hours.intervals import find_overlap
from jaras.hours.models import OpeningHours
from jaras.hours.schemas import WeeklyHoursUpdate
from jaras.stores.locking import lock_store


async def load_weekly_hours(session: AsyncSession, store_id: UUID) -> Sequence[OpeningHours]:
    statement = select(OpeningHours).where(OpeningHours.store_id == store_id)
    return (await session.scalars(statement.order_by(OpeningHours.weekday))).all()


async def save_weekly_hours(
    session: AsyncSession, store_id: UUID, hours: WeeklyHoursUpdate
) -> Sequence[OpeningHours]:
    week = [day.parse_intervals() for day in hours.days]
    # Sunday is repeated, because Saturday's overnight interval ends on it.
    if overlap := find_overlap([*week, week[0]]):
        raise HoursOverlapError(*overlap, is_weekly=True)
    # Without the lock, two concurrent saves could each write some of the days.
    store = await lock_store(session, store_id)
    store.hours_saved_at = get_current_time()
    rows = await load_weekly_hours(session, store_id)
    for row, day in zip(rows, hours.days, strict=True):
        row.intervals = day.dump_sorted_intervals()
    return rows
