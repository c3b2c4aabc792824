from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from jaras.core.models import CreationTime, Model, PrimaryKey
from jaras.core.senders import DevicePlatform
from jaras.notifications.kinds import AlertKind


class Notification(Model):
    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("ref_id", "kind", "user_id"),
        Index(None, "user_id", "store_id", "created_at", "id"),
        Index(None, "user_id", "store_id", postgresql_where=text("read_at IS NULL")),
    )

    id: Mapped[PrimaryKey]
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[AlertKind]
    ref_id: Mapped[UUID]
    # The values from which the title and body are rendered in the reader's language.
    parameters: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # The number of times that the alert was raised since it was last read.
    occurrence_count: Mapped[int]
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


class PushDelivery(Model):
    """One queued push. It has no foreign keys, so a concurrent sign-out cannot fail an order."""

    __tablename__ = "push_deliveries"
    __table_args__ = (
        UniqueConstraint("session_id", "notification_id", postgresql_nulls_not_distinct=True),
    )

    id: Mapped[PrimaryKey]
    session_id: Mapped[UUID]
    # Null for a test alert.
    notification_id: Mapped[UUID | None]
    attempt_count: Mapped[int]
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
