from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from jaras.core.models import CreationTime, Model, PrimaryKey


class SenderType(StrEnum):
    STORE = "store"
    CUSTOMER = "customer"


class Message(Model):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("order_id", "sequence"),
        UniqueConstraint("order_id", "sender_id", "client_id"),
    )

    id: Mapped[PrimaryKey]
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    # The 1-based position in the conversation.
    sequence: Mapped[int]
    sender_type: Mapped[SenderType]
    sender_id: Mapped[UUID]
    client_id: Mapped[UUID]
    text: Mapped[str | None]
    image_url: Mapped[str | None]
    sent_at: Mapped[CreationTime]
    read_at: Mapped[datetime | None]
