from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from jaras.core.models import CreationTime, Model, PrimaryKey
from jaras.core.senders import DevicePlatform


class NotificationType(StrEnum):
    NEW_ORDER = "new_order"
    ORDER_CANCELLED = "order_cancelled"
    MESSAGE = "message"
    REVIEW = "review"
    PAYOUT = "payout"


class Notification(Model):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "store_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    type: Mapped[NotificationType]
    ref_id: Mapped[UUID]
    # The values from which the title and body are rendered in the reader's language.
    parameters: Mapped[dict[str, Any]] = mapped_column(JSONB)
    read_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]


class DeviceToken(Model):
    __tablename__ = "device_tokens"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[DevicePlatform]
    updated_at: Mapped[CreationTime]
