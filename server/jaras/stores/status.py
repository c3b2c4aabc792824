"""The open, busy and closed status that staff set."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from jaras.core.clock import get_current_time
from jaras.hours.schedules import load_next_business_day_start
from jaras.stores.errors import StatusUntilInPastError
from jaras.stores.locking import lock_store
from jaras.stores.models import Store
from jaras.stores.schemas import StatusDuration, StoreStatusUpdate


async def save_status(session: AsyncSession, store_id: UUID, change: StoreStatusUpdate) -> Store:
    store = await lock_store(session, store_id)
    store.status_until = await _resolve_status_until(session, store, change)
    store.status = change.status
    return store


async def _resolve_status_until(
    session: AsyncSession, store: Store, change: StoreStatusUpdate
) -> datetime | None:
    now = get_current_time()
    match change.duration:
        case StatusDuration.THIRTY_MINUTES:
            return now + timedelta(minutes=30)
        case StatusDuration.ONE_HOUR:
            return now + timedelta(hours=1)
        case StatusDuration.REST_OF_TODAY:
            return await load_next_business_day_start(session, store, now)
        case None:
            if change.status_until and change.status_until <= now:
                raise StatusUntilInPastError("statusUntil must be in the future")
            return change.status_until
