from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from jaras.core.models import CreationTime, Model, PrimaryKey


class MediaPurpose(StrEnum):
    PRODUCT = "product"
    LOGO = "logo"
    CHAT = "chat"


class Upload(Model):
    __tablename__ = "uploads"

    id: Mapped[PrimaryKey]
    url: Mapped[str] = mapped_column(unique=True)
    purpose: Mapped[MediaPurpose]
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    # Set for chat photos only.
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"))
    created_at: Mapped[CreationTime]
