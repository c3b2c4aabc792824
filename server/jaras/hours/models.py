from datetime import date
from typing import Annotated, Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from jaras.core.models import CreationTime, Model, PrimaryKey

# A list of {"opens": "HH:MM", "closes": "HH:MM", "overnight": bool}; empty on a closed day.
Intervals = Annotated[list[dict[str, Any]], mapped_column(JSONB)]


class OpeningHours(Model):
    __tablename__ = "opening_hours"
    __table_args__ = (CheckConstraint("weekday BETWEEN 0 AND 6", "weekday_range"),)

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), primary_key=True)
    # 0 is Sunday.
    weekday: Mapped[int] = mapped_column(primary_key=True)
    intervals: Mapped[Intervals]


class SpecialHours(Model):
    __tablename__ = "special_hours"
    __table_args__ = (
        CheckConstraint("start_date <= end_date", "date_order"),
        Index(None, "store_id", "end_date"),
    )

    id: Mapped[PrimaryKey]
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    name: Mapped[str]
    start_date: Mapped[date]
    end_date: Mapped[date]
    intervals: Mapped[Intervals]
    created_at: Mapped[CreationTime]
