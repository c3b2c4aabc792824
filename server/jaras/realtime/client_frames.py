"""Handling of the frames that clients send."""

from contextlib import suppress
from uuid import UUID

import structlog
from pydantic import AliasPath, BaseModel, Field, ValidationError

from jaras.auth.sessions import authenticate_token
from jaras.chat.messages import deliver_message
from jaras.chat.participants import load_participant
from jaras.chat.schemas import MessageNewFrame
from jaras.core.clock import get_current_time
from jaras.core.context import ServerContext
from jaras.core.error_handlers import convert_validation_errors
from jaras.core.errors import RequestError, UnauthenticatedError
from jaras.core.events import Frame
from jaras.realtime.connection import CloseCode, Connection
from jaras.realtime.schemas import (
    CLIENT_FRAME_ADAPTER,
    ErrorFrame,
    FrameErrorBody,
    MessageSendFrame,
    OutgoingMessage,
    PingFrame,
    PongFrame,
    ServerTime,
)

logger = structlog.get_logger()


class _MessageIds(BaseModel):
    """The ids in a `message.send` frame, which parse even if the rest of the frame is invalid."""

    order_id: UUID = Field(validation_alias=AliasPath("data", "orderId"))
    client_id: UUID = Field(validation_alias=AliasPath("data", "clientId"))


async def handle_client_frame(
    context: ServerContext, connection: Connection, payload: bytes
) -> Frame | None:
    """Act on `payload` and return the frame to send back on `connection`, if any."""
    try:
        match CLIENT_FRAME_ADAPTER.validate_json(payload):
            case PingFrame():
                return PongFrame(data=ServerTime(server_time=get_current_time()))
            case MessageSendFrame(data=message):
                return await _handle_message_send(context, connection.token, message)
    except ValidationError as error:
        return _create_error_frame(convert_validation_errors(error.errors()), payload)
    except UnauthenticatedError:
        # Not a refusal of the message: the client resends it after the next sign-in.
        connection.request_close(CloseCode.UNAUTHENTICATED)
        return None
    except RequestError as error:
        return _create_error_frame(error, payload)
    except Exception:
        # The socket also carries new orders, so one failing message must not close it.
        logger.exception("client_frame_failed")
        return _create_error_frame(RequestError("Internal server error"), payload)


async def _handle_message_send(
    context: ServerContext, token: str, message: OutgoingMessage
) -> MessageNewFrame | None:
    async with context.database.open_transaction() as session:
        # `Connection.principal` lags behind a permission change and never expires.
        principal = await authenticate_token(session, context.settings, token)
        sender = await load_participant(session, principal, message.order_id)
        result = await deliver_message(session, sender, message)
    # A new message is acknowledged by its published frame.
    return MessageNewFrame(data=result.message) if result.is_duplicate else None


def _create_error_frame(error: RequestError, payload: bytes) -> ErrorFrame:
    body = FrameErrorBody.model_validate(error.body)
    with suppress(ValidationError):
        ids = _MessageIds.model_validate_json(payload)
        body.order_id, body.client_id = ids.order_id, ids.client_id
    return ErrorFrame(data=body)
