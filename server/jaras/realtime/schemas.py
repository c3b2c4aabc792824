from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, TypeAdapter

from jaras.chat.schemas import MessageCreate
from jaras.core.errors import ErrorBody
from jaras.core.events import Frame
from jaras.core.schemas import Schema


class PingFrame(Schema):
    type: Literal["ping"]


class OutgoingMessage(MessageCreate):
    order_id: UUID


class MessageSendFrame(Schema):
    """Answered by a `message.new` or an `error` frame with the same `clientId`."""

    type: Literal["message.send"]
    data: OutgoingMessage


class ServerTime(Schema):
    server_time: datetime


class PongFrame(Frame):
    type: Literal["pong"] = "pong"
    data: ServerTime


class FrameErrorBody(ErrorBody):
    """`orderId` and `clientId` identify a refused `message.send`; otherwise they are null."""

    order_id: UUID | None = None
    client_id: UUID | None = None


class ErrorFrame(Frame):
    type: Literal["error"] = "error"
    data: FrameErrorBody


class MembershipChange(Schema):
    user_id: UUID


class MembershipUpdatedFrame(Frame):
    """The user's stores or permissions changed; the client refetches `/me`."""

    type: Literal["membership.updated"] = "membership.updated"
    data: MembershipChange


ClientFrame = Annotated[PingFrame | MessageSendFrame, Field(discriminator="type")]
CLIENT_FRAME_ADAPTER: TypeAdapter[ClientFrame] = TypeAdapter(ClientFrame)
