from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.core.errors import LimitExceededError
from jaras.core.money import ZERO
from jaras.core.schemas import apply_changes
from jaras.stores.locking import lock_store
from jaras.zones.models import DeliveryZone
from jaras.zones.polygons import validate_polygon
from jaras.zones.schemas import ZoneCreate

MAX_ZONES = 100


async def insert_zone(session: AsyncSession, store_id: UUID, details: ZoneCreate) -> DeliveryZone:
    validate_polygon(details.polygon.coordinates)
    store = await lock_store(session, store_id)
    zone_id = details.derive_resource_id(store_id)
    if existing_zone := await session.get(DeliveryZone, zone_id):
        return existing_zone
    counts = await session.scalars(select(func.count()).where(DeliveryZone.store_id == store_id))
    if counts.one() >= MAX_ZONES:
        raise LimitExceededError("zones", MAX_ZONES)
    zone = DeliveryZone(id=zone_id, store_id=store_id, fee=store.self_delivery_fee, min_order=ZERO)
    apply_changes(zone, details)
    session.add(zone)
    await session.flush()
    return zone
