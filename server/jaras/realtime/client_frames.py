"""Handling of the frames that clients send."""

from pydantic import ValidationError

from jaras.core.clock import get_current_time
from jaras.core.context import ServerContext
from jaras.core.error_handlers import convert_validation_errors
from jaras.core.events import Frame
from jaras.realtime.connection import Connection
from jaras.realtime.schemas import (
    CLIENT_FRAME_ADAPTER,
    ErrorFrame,
    PingFrame,
    PongFrame,
    ServerTime,
)


async def handle_client_frame(
    context: ServerContext, connection: Connection, payload: bytes
) -> Frame | None:
    """Act on `payload` and return the frame to send back on `connection`, if any."""
    try:
        frame = CLIENT_FRAME_ADAPTER.validate_json(payload)
    except ValidationError as error:
        return ErrorFrame(data=convert_validation_errors(error.errors()).body)
    match frame:
        case PingFrame():
            return PongFrame(data=ServerTime(server_time=get_current_time()))
