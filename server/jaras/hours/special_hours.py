"""Named date ranges that replace the weekly hours."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.core.clock import get_current_time, get_local_date
from jaras.core.errors import InvalidInputError, LimitExceededError
from jaras.hours.errors import HoursOverlapError
from jaras.hours.intervals import find_overlap, parse_intervals
from jaras.hours.models import SpecialHours
from jaras.hours.openings import ONE_DAY, get_business_day_end
from jaras.hours.schemas import SpecialHoursCreate, SpecialHoursUpdate
from jaras.stores.locking import lock_store
from jaras.stores.models import Store

MAX_SPECIAL_HOURS = 100


async def load_unexpired_condition(
    session: AsyncSession, store_id: UUID, timezone: str
) -> ColumnElement[bool]:
    """Match ranges that end today or later, or whose last overnight interval has not closed."""
    now = get_current_time()
    yesterday = get_local_date(now, timezone) - ONE_DAY
    rows = await session.scalars(
        select(SpecialHours).filter_by(store_id=store_id, end_date=yesterday)
    )
    overnight_ids = [
        row.id
        for row in rows
        if now < get_business_day_end(yesterday, parse_intervals(row.intervals), timezone)
    ]
    return or_(SpecialHours.end_date > yesterday, SpecialHours.id.in_(overnight_ids))


async def insert_special_hours(
    session: AsyncSession, store_id: UUID, details: SpecialHoursCreate
) -> SpecialHours:
    store = await lock_store(session, store_id)
    special_hours_id = details.derive_resource_id(store_id)
    if existing_hours := await session.get(SpecialHours, special_hours_id):
        return existing_hours
    special_hours = SpecialHours(id=special_hours_id, store_id=store_id)
    apply_special_hours_changes(special_hours, details)
    await _enforce_limit(session, store)
    session.add(special_hours)
    await session.flush()
    return special_hours


def apply_special_hours_changes(
    special_hours: SpecialHours, changes: SpecialHoursCreate | SpecialHoursUpdate
) -> None:
    """Copy the fields that were sent, and raise a 422 error if the result is invalid."""
    special_hours.name = changes.name or special_hours.name
    special_hours.start_date = changes.start_date or special_hours.start_date
    special_hours.end_date = changes.end_date or special_hours.end_date
    if special_hours.end_date < special_hours.start_date:
        raise InvalidInputError({"endDate": "must not be before startDate"})

    if changes.has_hours:
        special_hours.intervals = changes.dump_sorted_intervals()
        intervals = changes.parse_intervals()
    else:
        intervals = parse_intervals(special_hours.intervals)
    # Only in a range of several dates can an overnight interval reach the same hours again.
    day_count = 1 if special_hours.start_date == special_hours.end_date else 2
    if overlap := find_overlap([intervals] * day_count):
        raise HoursOverlapError(*overlap, is_weekly=False)


async def _enforce_limit(session: AsyncSession, store: Store) -> None:
    """At the limit, delete the expired ranges, which staff cannot list; raise if there are none."""
    belongs_to_store = SpecialHours.store_id == store.id
    row_count = (await session.scalars(select(func.count()).where(belongs_to_store))).one()
    if row_count < MAX_SPECIAL_HOURS:
        return
    is_unexpired = await load_unexpired_condition(session, store.id, store.timezone)
    deleted_ids = await session.scalars(
        delete(SpecialHours).where(belongs_to_store, ~is_unexpired).returning(SpecialHours.id)
    )
    if not deleted_ids.all():
        raise LimitExceededError("special hours", MAX_SPECIAL_HOURS)
