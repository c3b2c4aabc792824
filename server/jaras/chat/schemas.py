from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from jaras.chat.models import SenderType
from jaras.core.events import Frame
from jaras.core.pagination import Page
from jaras.core.schemas import Schema, Text
from jaras.media.schemas import MediaUrl

# A character takes up to 7 bytes of a NOTIFY payload, which must stay under 8,000 bytes.
MAX_TEXT_LENGTH = 1000


class MessageCreate(Schema):
    """Text, a photo or both. A repeated `clientId` returns the message stored the first time."""

    client_id: UUID
    text: Annotated[Text, Field(max_length=MAX_TEXT_LENGTH)] | None = None
    image_url: MediaUrl | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.text and self.image_url is None:
            raise ValueError("text or imageUrl is required")
        return self


class MessageRead(Schema):
    id: UUID
    store_id: UUID
    order_id: UUID
    sequence: int = Field(description="The 1-based position in the conversation")
    sender_type: SenderType
    sender_id: UUID | None = Field(description="Null when a customer reads a store's message")
    client_id: UUID
    text: str | None
    image_url: str | None
    sent_at: datetime
    read_at: datetime | None


class MessagePage(Page[MessageRead]):
    """`items` are in time order, and `nextCursor` leads to older messages."""

    closes_at: datetime | None = Field(
        description="New messages are refused from this time; null while the order is open"
    )


class ReadMarkerUpdate(Schema):
    last_message_id: UUID


class ReadMarker(Schema):
    """`readerType` has read the other side's messages up to and including `lastSequence`."""

    store_id: UUID
    order_id: UUID
    reader_type: SenderType
    last_message_id: UUID
    last_sequence: int
    read_at: datetime


class MessageNewFrame(Frame):
    type: Literal["message.new"] = "message.new"
    data: MessageRead


class MessageReadFrame(Frame):
    type: Literal["message.read"] = "message.read"
    data: ReadMarker
