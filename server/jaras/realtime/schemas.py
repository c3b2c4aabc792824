from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import TypeAdapter

from jaras.core.errors import ErrorBody
from jaras.core.events import Frame
from jaras.core.schemas import Schema


class PingFrame(Schema):
    type: Literal["ping"]


class ServerTime(Schema):
    server_time: datetime


class PongFrame(Frame):
    type: Literal["pong"] = "pong"
    data: ServerTime


class ErrorFrame(Frame):
    type: Literal["error"] = "error"
    data: ErrorBody


class MembershipChange(Schema):
    user_id: UUID


class MembershipUpdatedFrame(Frame):
    """The user's stores or permissions changed; the client refetches `/me`."""

    type: Literal["membership.updated"] = "membership.updated"
    data: MembershipChange


ClientFrame = PingFrame
CLIENT_FRAME_ADAPTER: TypeAdapter[ClientFrame] = TypeAdapter(ClientFrame)
