"""The response bodies of the order routes."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from jaras.core.money import Money
from jaras.core.pagination import Page
from jaras.core.schemas import Schema, Timestamp
from jaras.orders.models import (
    DeliveryStatus,
    Fulfilment,
    OrderActor,
    OrderEventType,
    OrderStage,
    OrderStatus,
)
from jaras.preparation.models import OrderSize
from jaras.preparation.schemas import PrepSuggestion


class TransitionDetails(Schema):
    type: Literal["transition"] = "transition"
    prep_minutes: int | None
    reason: str | None


class PrepTimeChangeDetails(Schema):
    type: Literal["prep_time_changed"] = "prep_time_changed"
    delta_minutes: int
    previous_ready_by: datetime
    ready_by: datetime


class ItemChangeDetails(Schema):
    type: Literal["item_changed"] = "item_changed"
    item_id: UUID
    name: str
    previous_qty: int
    qty: int


OrderEventDetails = TransitionDetails | PrepTimeChangeDetails | ItemChangeDetails


class CustomerOrderEvent(Schema):
    id: UUID
    order_id: UUID
    type: OrderEventType
    actor: OrderActor
    from_status: OrderStage
    to_status: OrderStage
    details: Annotated[OrderEventDetails, Field(discriminator="type")]
    at: Timestamp


class OrderEventRead(CustomerOrderEvent):
    by_user_id: UUID | None
    by_user_name: str | None


class OrderItemRead(Schema):
    id: UUID
    order_id: UUID
    product_id: UUID
    name_snapshot: str
    unit_price: Money
    unit_discount: Money
    qty: int
    note: str


class OrderBase(Schema):
    """The fields that both the store and the customer may read."""

    id: UUID
    store_id: UUID
    number: int
    version: int
    customer_name: str
    customer_phone_masked: str
    fulfilment: Fulfilment
    address_text: str | None
    lat: float | None
    lng: float | None
    zone_id: UUID | None
    zone_name: str | None
    notes: str
    items: list[OrderItemRead]
    item_count: int
    subtotal: Money
    delivery_fee: Money
    discount: Money
    total: Money
    currency: str
    status: OrderStatus
    delivery_status: DeliveryStatus
    stage: OrderStage
    reject_reason: str | None = Field(
        description="The reason that staff gave for rejecting or cancelling. Null after an"
        " automatic rejection or a cancellation by the customer."
    )
    prep_minutes: int | None
    accepted_at: datetime | None
    ready_by: datetime | None
    ready_at: datetime | None
    estimated_delivery_at: datetime | None
    closed_at: datetime | None
    created_at: datetime
    updated_at: datetime


class CustomerOrder(OrderBase):
    events: list[CustomerOrderEvent]


class OrderRead(OrderBase):
    size: OrderSize
    promised_ready_by: datetime | None
    auto_reject_at: datetime | None
    unread_message_count: int
    suggested_prep_minutes: int | None
    prep_suggestion: PrepSuggestion | None


class OrderDetail(OrderRead):
    events: list[OrderEventRead]


class OrderPage(Page[OrderRead]):
    pass


class OrderCounts(Schema):
    new: int
    preparing: int
    ready: int
    closed: int


class UnansweredOrder(Schema):
    id: UUID
    store_id: UUID
    store_name: str
    number: int
    created_at: datetime


class UnansweredOrderPage(Page[UnansweredOrder]):
    pass
