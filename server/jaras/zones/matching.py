"""The zone and the minimum order that apply to a delivery address."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.stores.models import Store
from jaras.zones.models import DeliveryZone
from jaras.zones.polygons import covers_point

_SELECT_ZONES_BY_PRECEDENCE = (
    select(DeliveryZone)
    .where(DeliveryZone.store_id == bindparam("store_id"))
    .order_by(DeliveryZone.fee, DeliveryZone.min_order, DeliveryZone.created_at)
)


async def find_delivery_zone(
    session: AsyncSession, store_id: UUID, lat: float, lng: float
) -> DeliveryZone | None:
    """Return the zone that covers the point with the lowest fee, then the lowest minimum."""
    for zone in await session.scalars(_SELECT_ZONES_BY_PRECEDENCE, {"store_id": store_id}):
        if covers_point(zone.polygon["coordinates"][0], lat, lng):
            return zone
    return None


def get_effective_min_order(store: Store, zone: DeliveryZone) -> Decimal:
    return max(store.self_delivery_min_order, zone.min_order)
