from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from jaras.core.models import CreationTime, Model, PrimaryKey


class MediaPurpose(StrEnum):
    PRODUCT = "product"
    LOGO = "logo"
    CHAT = "chat"


class Upload(Model):
    __tablename__ = "uploads"
    __table_args__ = (
        Index(None, "usage_check_at", postgresql_where=text("usage_check_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    url: Mapped[str] = mapped_column(unique=True)
    purpose: Mapped[MediaPurpose]
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    # Set for chat photos only.
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"))
    # When the clean-up job next looks for a reference to `url`. Null if no check is needed.
    usage_check_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
