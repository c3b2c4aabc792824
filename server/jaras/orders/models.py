from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from jaras.core.models import CreationTime, Model, PrimaryKey

_IS_CLOSED = text("closed_at IS NOT NULL")


class Fulfilment(StrEnum):
    DELIVERY = "delivery"
    PICKUP = "pickup"


class OrderStatus(StrEnum):
    NEW = "new"
    PREPARING = "preparing"
    READY = "ready"
    COMPLETED = "completed"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


class DeliveryStatus(StrEnum):
    NONE = "none"
    OUT_FOR_DELIVERY = "out_for_delivery"
    DELIVERED = "delivered"
    PICKED_UP = "picked_up"


class OrderStage(StrEnum):
    """`DeliveryStatus` while that is set and the order is not cancelled, else `OrderStatus`."""

    NEW = "new"
    PREPARING = "preparing"
    READY = "ready"
    OUT_FOR_DELIVERY = "out_for_delivery"
    DELIVERED = "delivered"
    PICKED_UP = "picked_up"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


def get_stage(status: OrderStatus, delivery_status: DeliveryStatus) -> OrderStage:
    if delivery_status is DeliveryStatus.NONE or status is OrderStatus.CANCELLED:
        return OrderStage(status)
    return OrderStage(delivery_status)


class OrderActor(StrEnum):
    """The originator of a change. `system` is the automatic rejection."""

    STAFF = "staff"
    CUSTOMER = "customer"
    SYSTEM = "system"


class OrderEventType(StrEnum):
    TRANSITION = "transition"
    PREP_TIME_CHANGED = "prep_time_changed"
    ITEM_CHANGED = "item_changed"


class OrderCounter(Model):
    __tablename__ = "order_counters"

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), primary_key=True)
    last_number: Mapped[int] = mapped_column(default=0)


class Order(Model):
    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("store_id", "number"),
        UniqueConstraint("customer_id", "request_id", "store_id"),
        CheckConstraint("total = subtotal - discount + delivery_fee", "total"),
        Index(None, "store_id", "status", postgresql_where=text("closed_at IS NULL")),
        Index(None, "store_id", "closed_at", "id", postgresql_where=_IS_CLOSED),
        Index(None, "store_id", "status", "closed_at", "id", postgresql_where=_IS_CLOSED),
        Index(None, "store_id", "accepted_at", postgresql_where=text("ready_at IS NOT NULL")),
        Index(None, "remind_at", postgresql_where=text("remind_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    number: Mapped[int]
    # Incremented by every change, so a client can discard an older copy of the order.
    version: Mapped[int] = mapped_column(default=1)
    request_id: Mapped[UUID]
    customer_id: Mapped[UUID] = mapped_column(ForeignKey("customers.id"))
    customer_name: Mapped[str]
    # `create_search_key(customer_name)`.
    customer_search_key: Mapped[str]
    customer_phone_masked: Mapped[str]
    fulfilment: Mapped[Fulfilment]
    address_text: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    # Not a foreign key: the order keeps the id and name of a zone that is later deleted.
    zone_id: Mapped[UUID | None]
    zone_name: Mapped[str | None]
    notes: Mapped[str]
    # The sum of the items' quantities.
    item_count: Mapped[int]
    subtotal: Mapped[Decimal]
    delivery_fee: Mapped[Decimal]
    discount: Mapped[Decimal]
    total: Mapped[Decimal]
    status: Mapped[OrderStatus] = mapped_column(default=OrderStatus.NEW)
    delivery_status: Mapped[DeliveryStatus] = mapped_column(default=DeliveryStatus.NONE)
    reject_reason: Mapped[str | None]
    prep_minutes: Mapped[int | None]
    # The load and busy parts of the suggestion at acceptance.
    load_minutes: Mapped[int] = mapped_column(default=0)
    busy_minutes: Mapped[int] = mapped_column(default=0)
    accepted_at: Mapped[datetime | None]
    # `ready_by` at acceptance; later changes move only `ready_by`.
    promised_ready_by: Mapped[datetime | None]
    ready_by: Mapped[datetime | None]
    # The last time the order was marked ready; null again after that is undone.
    ready_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]
    # The time of the next repeat alert. Set exactly while the order is new.
    remind_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime]

    @property
    def stage(self) -> OrderStage:
        return get_stage(self.status, self.delivery_status)


class OrderItem(Model):
    __tablename__ = "order_items"

    id: Mapped[PrimaryKey]
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    line_index: Mapped[int]
    # Not a foreign key: the item outlives a deleted product.
    product_id: Mapped[UUID]
    name_snapshot: Mapped[str]
    unit_price: Mapped[Decimal]
    unit_discount: Mapped[Decimal]
    qty: Mapped[int]
    note: Mapped[str]
    # The units that this item holds in `Product.reserved_qty`, and took from `Product.stock_qty`.
    reserved_qty: Mapped[int] = mapped_column(default=0)
    deducted_qty: Mapped[int] = mapped_column(default=0)


class OrderEvent(Model):
    __tablename__ = "order_events"
    __table_args__ = (UniqueConstraint("order_id", "order_version"),)

    id: Mapped[PrimaryKey]
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    # The `Order.version` that this event produced; it orders the timeline.
    order_version: Mapped[int]
    type: Mapped[OrderEventType]
    by_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    request_id: Mapped[UUID | None]
    from_status: Mapped[OrderStage]
    to_status: Mapped[OrderStage]
    details: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)
    at: Mapped[CreationTime]
