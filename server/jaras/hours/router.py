from dataclasses import asdict
from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy import select

from jaras.auth.dependencies import SettingsMember, StoreMember
from jaras.core.clock import get_current_time
from jaras.core.context import DatabaseSession
from jaras.core.pagination import PageQuery, Paginator
from jaras.hours.availability import calculate_availability, find_next_business_day_start
from jaras.hours.dependencies import LockedSpecialHours
from jaras.hours.models import SpecialHours
from jaras.hours.schedules import load_schedule
from jaras.hours.schemas import (
    AvailabilityQuery,
    AvailabilityRead,
    SpecialHoursCreate,
    SpecialHoursPage,
    SpecialHoursRead,
    SpecialHoursUpdate,
    WeeklyHoursRead,
    WeeklyHoursUpdate,
)
from jaras.hours.special_hours import (
    apply_special_hours_changes,
    insert_special_hours,
    load_unexpired_condition,
)
from jaras.hours.weekly_hours import load_weekly_hours, save_weekly_hours
from jaras.stores.events import publish_store_updated
from jaras.stores.models import Store

router = APIRouter(tags=["hours"])


@router.get("/stores/{store_id}/availability")
async def get_availability(
    query: Annotated[AvailabilityQuery, Query()], member: StoreMember, session: DatabaseSession
) -> AvailabilityRead:
    """Return whether customers can order at `at` (default now), and when that changes."""
    at = query.at or get_current_time()
    store = await session.get_one(Store, member.store_id)
    schedule = await load_schedule(session, store, at)
    return AvailabilityRead(
        **asdict(calculate_availability(schedule, store.status, store.status_until, at)),
        status=store.get_effective_status(at),
        status_until=store.get_effective_status_until(at),
        rest_of_today_ends_at=find_next_business_day_start(schedule, at),
    )


@router.get("/stores/{store_id}/hours")
async def get_weekly_hours(member: StoreMember, session: DatabaseSession) -> WeeklyHoursRead:
    days = await load_weekly_hours(session, member.store_id)
    return WeeklyHoursRead.model_validate({"days": days})


@router.put("/stores/{store_id}/hours")
async def update_weekly_hours(
    body: WeeklyHoursUpdate, member: SettingsMember, session: DatabaseSession
) -> WeeklyHoursRead:
    """Replace all 7 days, or none.

    The details of `hours_overlap` name the interval that opens later (`weekday`, `intervalIndex`)
    and the one that it overlaps (`otherWeekday`, `otherIntervalIndex`).
    """
    days = await save_weekly_hours(session, member.store_id, body)
    publish_store_updated(session, member.store_id)
    return WeeklyHoursRead.model_validate({"days": days})


@router.get("/stores/{store_id}/special-hours")
async def list_special_hours(
    query: Annotated[PageQuery, Query()], member: StoreMember, session: DatabaseSession
) -> SpecialHoursPage:
    """List the current and future special hours by start date."""
    is_unexpired = await load_unexpired_condition(session, member.store_id, member.store_timezone)
    statement = select(SpecialHours.__table__).where(
        SpecialHours.store_id == member.store_id, is_unexpired
    )
    sort_key = (SpecialHours.start_date, SpecialHours.created_at, SpecialHours.id)
    rows, cursor = await Paginator(statement, sort_key).fetch_page(session, query)
    return SpecialHoursPage.model_validate({"items": rows, "next_cursor": cursor})


@router.post("/stores/{store_id}/special-hours")
async def create_special_hours(
    body: SpecialHoursCreate, member: SettingsMember, session: DatabaseSession
) -> SpecialHoursRead:
    """Where date ranges overlap, the shortest applies, then the newest."""
    special_hours = await insert_special_hours(session, member.store_id, body)
    publish_store_updated(session, member.store_id)
    return SpecialHoursRead.model_validate(special_hours)


@router.patch("/special-hours/{special_hours_id}")
async def update_special_hours(
    body: SpecialHoursUpdate, special_hours: LockedSpecialHours, session: DatabaseSession
) -> SpecialHoursRead:
    apply_special_hours_changes(special_hours, body)
    publish_store_updated(session, special_hours.store_id)
    return SpecialHoursRead.model_validate(special_hours)


@router.delete("/special-hours/{special_hours_id}", status_code=204)
async def delete_special_hours(special_hours: LockedSpecialHours, session: DatabaseSession) -> None:
    await session.delete(special_hours)
    publish_store_updated(session, special_hours.store_id)
