from sqlalchemy.ext.asyncio import AsyncSession

from jaras.stores.models import Store
from jaras.zones.matching import find_delivery_zone, get_effective_min_order
from jaras.zones.schemas import DeliveryQuote, DeliveryQuoteQuery, UndeliverableReason


async def load_delivery_quote(
    session: AsyncSession, store: Store, point: DeliveryQuoteQuery
) -> DeliveryQuote:
    zone = await find_delivery_zone(session, store.id, point.lat, point.lng)
    if zone is None:
        return DeliveryQuote(
            is_deliverable=False, undeliverable_reason=UndeliverableReason.OUTSIDE_ZONES
        )
    is_enabled = store.self_delivery_enabled
    return DeliveryQuote(
        is_deliverable=is_enabled,
        undeliverable_reason=None if is_enabled else UndeliverableReason.SELF_DELIVERY_DISABLED,
        zone_id=zone.id,
        zone_name=zone.name,
        fee=zone.fee,
        min_order=get_effective_min_order(store, zone),
    )
