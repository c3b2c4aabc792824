from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy import select

from jaras.auth.dependencies import SettingsMember
from jaras.core.context import DatabaseSession
from jaras.core.pagination import PageQuery, Paginator
from jaras.core.schemas import apply_changes
from jaras.stores.dependencies import PublicStore
from jaras.stores.events import publish_store_updated
from jaras.stores.models import Store
from jaras.zones.creation import insert_zone
from jaras.zones.dependencies import LockedZone
from jaras.zones.models import DeliveryZone
from jaras.zones.polygons import validate_polygon
from jaras.zones.quotes import load_delivery_quote
from jaras.zones.schemas import (
    DeliveryQuote,
    DeliveryQuoteQuery,
    ZoneCreate,
    ZonePage,
    ZoneRead,
    ZoneUpdate,
)

staff_router = APIRouter(tags=["zones"])
customer_router = APIRouter(tags=["customer"])


@staff_router.get("/stores/{store_id}/zones")
async def list_zones(
    query: Annotated[PageQuery, Query()], member: SettingsMember, session: DatabaseSession
) -> ZonePage:
    """List the zones, oldest first."""
    statement = select(DeliveryZone.__table__).where(DeliveryZone.store_id == member.store_id)
    sort_key = (DeliveryZone.created_at, DeliveryZone.id)
    rows, cursor = await Paginator(statement, sort_key).fetch_page(session, query)
    return ZonePage.model_validate({"items": rows, "next_cursor": cursor})


@staff_router.post("/stores/{store_id}/zones")
async def create_zone(
    body: ZoneCreate, member: SettingsMember, session: DatabaseSession
) -> ZoneRead:
    zone = await insert_zone(session, member.store_id, body)
    publish_store_updated(session, zone.store_id)
    return ZoneRead.model_validate(zone)


@staff_router.patch("/zones/{zone_id}")
async def update_zone(body: ZoneUpdate, zone: LockedZone, session: DatabaseSession) -> ZoneRead:
    if body.polygon:
        validate_polygon(body.polygon.coordinates)
    apply_changes(zone, body)
    publish_store_updated(session, zone.store_id)
    return ZoneRead.model_validate(zone)


@staff_router.delete("/zones/{zone_id}", status_code=204)
async def delete_zone(zone: LockedZone, session: DatabaseSession) -> None:
    await session.delete(zone)
    publish_store_updated(session, zone.store_id)


@staff_router.get("/stores/{store_id}/delivery-quote")
async def get_delivery_quote(
    query: Annotated[DeliveryQuoteQuery, Query()], member: SettingsMember, session: DatabaseSession
) -> DeliveryQuote:
    """Return the zone, fee and minimum that a delivery order to this point would get."""
    return await load_delivery_quote(session, await session.get_one(Store, member.store_id), query)


@customer_router.get("/customer/stores/{store_id}/delivery-quote")
async def get_customer_delivery_quote(
    query: Annotated[DeliveryQuoteQuery, Query()], store: PublicStore, session: DatabaseSession
) -> DeliveryQuote:
    """Return the fee and minimum to show before the customer places a delivery order."""
    return await load_delivery_quote(session, store, query)


router = APIRouter()
router.include_router(staff_router)
router.include_router(customer_router)
