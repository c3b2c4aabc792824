"""A store as staff and customers read it. The status is always the effective one."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.catalog.models import Product
from jaras.core.clock import get_current_time
from jaras.hours.schedules import load_availability
from jaras.hours.weekly_hours import load_weekly_hours
from jaras.orders.models import OrderCounter
from jaras.stores.models import Store
from jaras.stores.schemas import CustomerStoreRead, PublicStoreDetails, SetupProgress, StoreRead
from jaras.zones.models import DeliveryZone


def serialize_store(store: Store) -> StoreRead:
    status_fields = _get_status_fields(store, get_current_time())
    return StoreRead.model_validate(store).model_copy(update=status_fields)


async def load_customer_store(session: AsyncSession, store: Store) -> CustomerStoreRead:
    now = get_current_time()
    return CustomerStoreRead.model_validate(
        {
            **dict(PublicStoreDetails.model_validate(store)),
            **_get_status_fields(store, now),
            "availability": await load_availability(session, store, now),
            "hours": await load_weekly_hours(session, store.id),
        }
    )


async def load_setup_progress(session: AsyncSession, store_id: UUID) -> SetupProgress:
    statement = (
        select(
            Store.hours_saved_at.is_not(None).label("has_saved_hours"),
            exists().where(Product.store_id == store_id).label("has_product"),
            exists().where(DeliveryZone.store_id == store_id).label("has_zone"),
            (OrderCounter.last_number > 0).label("has_order"),
        )
        .join_from(Store, OrderCounter)
        .where(Store.id == store_id)
    )
    return SetupProgress.model_validate((await session.execute(statement)).one())


def _get_status_fields(store: Store, now: datetime) -> dict[str, Any]:
    return {
        "status": store.get_effective_status(now),
        "status_until": store.get_effective_status_until(now),
    }
