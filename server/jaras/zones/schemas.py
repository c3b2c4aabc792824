from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from jaras.core.idempotency import CreateRequest
from jaras.core.money import Money
from jaras.core.pagination import Page
from jaras.core.schemas import OMITTED, Latitude, Longitude, Schema, Text
from jaras.stores.schemas import DeliveryAmount

ZoneName = Annotated[Text, Field(min_length=1, max_length=60)]
# The list maximums only bound the input; `validate_polygon` applies the zone rules.
PolygonRing = Annotated[list[tuple[Longitude, Latitude]], Field(max_length=1000)]


class ZonePolygon(Schema):
    """A GeoJSON Polygon with one closed ring of 3 to 50 vertices. Positions are [lng, lat]."""

    type: Literal["Polygon"]
    coordinates: list[PolygonRing] = Field(max_length=10)


class ZoneCreate(CreateRequest):
    """`fee` defaults to the store's `selfDeliveryFee`, and `minOrder` to 0."""

    name: ZoneName
    polygon: ZonePolygon
    fee: DeliveryAmount = OMITTED
    min_order: DeliveryAmount = OMITTED


class ZoneUpdate(Schema):
    name: ZoneName = OMITTED
    polygon: ZonePolygon = OMITTED
    fee: DeliveryAmount = OMITTED
    min_order: DeliveryAmount = OMITTED


class ZoneRead(Schema):
    id: UUID
    store_id: UUID
    name: str
    polygon: ZonePolygon
    fee: Money
    min_order: Money


class ZonePage(Page[ZoneRead]):
    pass


class DeliveryQuoteQuery(Schema):
    lat: Latitude
    lng: Longitude


class UndeliverableReason(StrEnum):
    OUTSIDE_ZONES = "outside_zones"
    SELF_DELIVERY_DISABLED = "self_delivery_disabled"


class DeliveryQuote(Schema):
    """The zone fields are set whenever a zone covers the point, even with self-delivery off."""

    is_deliverable: bool
    undeliverable_reason: UndeliverableReason | None
    zone_id: UUID | None = None
    zone_name: str | None = None
    fee: Money | None = None
    # The higher of the zone's minimum and the store's.
    min_order: Money | None = None
