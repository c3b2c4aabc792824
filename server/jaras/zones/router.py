from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy import select

from jaras.auth.dependencies import SettingsMember
from jaras.core.context import DatabaseSession
from jaras.core.pagination import PageQuery, fetch_page
from jaras.core.schemas import apply_changes
from jaras.stores.events import publish_store_updated
from jaras.stores.models import Store
from jaras.zones.creation import insert_zone
from jaras.zones.dependencies import LockedZone
from jaras.zones.matching import find_delivery_zone, get_effective_min_order
from jaras.zones.models import DeliveryZone
from jaras.zones.polygons import validate_polygon
from jaras.zones.schemas import (
    DeliveryQuote,
    DeliveryQuoteQuery,
    UndeliverableReason,
    ZoneCreate,
    ZonePage,
    ZoneRead,
    ZoneUpdate,
)

router = APIRouter(tags=["zones"])


@router.get("/stores/{store_id}/zones")
async def list_zones(
    query: Annotated[PageQuery, Query()], member: SettingsMember, session: DatabaseSession
) -> ZonePage:
    """List the zones, oldest first."""
    statement = select(DeliveryZone).where(DeliveryZone.store_id == member.store_id)
    sort_key = (DeliveryZone.created_at, DeliveryZone.id)
    rows, cursor = await fetch_page(session, statement, query, sort_key)
    return ZonePage(items=[ZoneRead.model_validate(row[0]) for row in rows], next_cursor=cursor)


@router.post("/stores/{store_id}/zones")
async def create_zone(
    body: ZoneCreate, member: SettingsMember, session: DatabaseSession
) -> ZoneRead:
    zone = await insert_zone(session, member.store_id, body)
    publish_store_updated(session, zone.store_id)
    return ZoneRead.model_validate(zone)


@router.patch("/zones/{zone_id}")
async def update_zone(body: ZoneUpdate, zone: LockedZone, session: DatabaseSession) -> ZoneRead:
    if body.polygon:
        validate_polygon(body.polygon.coordinates)
    apply_changes(zone, body)
    publish_store_updated(session, zone.store_id)
    return ZoneRead.model_validate(zone)


@router.delete("/zones/{zone_id}", status_code=204)
async def delete_zone(zone: LockedZone, session: DatabaseSession) -> None:
    await session.delete(zone)
    publish_store_updated(session, zone.store_id)


@router.get("/stores/{store_id}/delivery-quote")
async def get_delivery_quote(
    query: Annotated[DeliveryQuoteQuery, Query()], member: SettingsMember, session: DatabaseSession
) -> DeliveryQuote:
    """Return the zone, fee and minimum that a delivery order to this point would get."""
    zone = await find_delivery_zone(session, member.store_id, query.lat, query.lng)
    if zone is None:
        return DeliveryQuote(
            is_deliverable=False, undeliverable_reason=UndeliverableReason.OUTSIDE_ZONES
        )
    store = await session.get_one(Store, member.store_id)
    is_enabled = store.self_delivery_enabled
    return DeliveryQuote(
        is_deliverable=is_enabled,
        undeliverable_reason=None if is_enabled else UndeliverableReason.SELF_DELIVERY_DISABLED,
        zone_id=zone.id,
        zone_name=zone.name,
        fee=zone.fee,
        min_order=get_effective_min_order(store, zone),
    )
