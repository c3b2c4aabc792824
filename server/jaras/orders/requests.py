"""The request bodies and query parameters of the order routes."""

from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from jaras.core.pagination import PageQuery
from jaras.core.schemas import TYPED_INPUT, Latitude, Longitude, Schema, Text, Timestamp
from jaras.orders.models import Fulfilment, OrderStage

MAX_LINE_COUNT = 100
MAX_QTY = 999


def _validate_nonzero(value: int) -> int:
    if value == 0:
        raise ValueError("must not be 0")
    return value


class OrderItemCreate(Schema):
    product_id: UUID
    qty: Annotated[int, Field(ge=1, le=MAX_QTY), TYPED_INPUT]
    note: Annotated[Text, Field(max_length=200)] | None = None


class OrderCreate(Schema):
    request_id: UUID
    fulfilment: Fulfilment
    items: list[OrderItemCreate] = Field(min_length=1, max_length=MAX_LINE_COUNT)
    notes: Annotated[Text, Field(max_length=1000)] | None = None
    address_text: Annotated[Text, Field(max_length=300)] | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def discard_pickup_address(self) -> Self:
        """A store does not need the location of a customer who collects the order."""
        if self.fulfilment is Fulfilment.PICKUP:
            self.address_text = self.lat = self.lng = None
        return self


class OrderTransition(Schema):
    from_status: OrderStage
    to_status: OrderStage
    prep_minutes: Annotated[int, Field(ge=5, le=120), TYPED_INPUT] | None = None
    reason: Annotated[Text, Field(min_length=3, max_length=200)] | None = None
    request_id: UUID | None = None


class PrepTimeUpdate(Schema):
    delta_minutes: Annotated[
        int, Field(ge=-120, le=120), TYPED_INPUT, AfterValidator(_validate_nonzero)
    ]
    expected_ready_by: Timestamp
    request_id: UUID | None = None


class UnavailablePeriod(StrEnum):
    REST_OF_TODAY = "rest_of_today"
    UNTIL_CHANGED = "until_changed"


class OrderItemUpdate(Schema):
    qty: Annotated[int, Field(ge=0, le=MAX_QTY), TYPED_INPUT]
    mark_unavailable: UnavailablePeriod | None = None
    request_id: UUID | None = None


class OrderTab(StrEnum):
    NEW = "new"
    PREPARING = "preparing"
    READY = "ready"
    OPEN = "open"
    CLOSED = "closed"


class OrderOutcome(StrEnum):
    COMPLETED = "completed"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


class OrderQuery(PageQuery):
    tab: OrderTab | None = None
    search: Annotated[Text, Field(max_length=100)] = ""
    outcome: OrderOutcome | None = None
