from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from jaras.core.models import CreationTime, Model, PrimaryKey


class DeliveryZone(Model):
    __tablename__ = "delivery_zones"

    id: Mapped[PrimaryKey]
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), index=True)
    name: Mapped[str]
    # A GeoJSON Polygon; positions are [lng, lat].
    polygon: Mapped[dict[str, Any]] = mapped_column(JSONB)
    fee: Mapped[Decimal]
    min_order: Mapped[Decimal]
    created_at: Mapped[CreationTime]
