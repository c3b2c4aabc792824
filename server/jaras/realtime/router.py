"""The WebSocket endpoint."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from jaras.core.context import Context, ServerContext
from jaras.core.errors import RequestError, ServiceUnavailableError
from jaras.realtime.client_frames import handle_client_frame
from jaras.realtime.connection import CloseCode, Connection
from jaras.realtime.dispatch import load_principal, reauthorize_connection
from jaras.realtime.hub import Hub

MAX_FRAME_BYTES = 16 * 1024
CLOSE_TIMEOUT_SECONDS = 5
REAUTHORIZATION_INTERVAL_SECONDS = 3600
_CLOSE_REASONS = {CloseCode.FRAME_TOO_LARGE: f"The size limit is {MAX_FRAME_BYTES} bytes"}

router = APIRouter()


@router.websocket("/ws")
async def serve_websocket(websocket: WebSocket, context: Context, token: str = "") -> None:
    hub: Hub = websocket.app.state.hub
    try:
        connection = Connection(token, await load_principal(context, token))
        await _serve_connection(context, hub, websocket, connection)
    except RequestError:
        # Closing before `accept` refuses the handshake with 403.
        await websocket.close()


async def _serve_connection(
    context: ServerContext, hub: Hub, websocket: WebSocket, connection: Connection
) -> None:
    if not hub.is_listening:
        raise ServiceUnavailableError("The worker has no LISTEN connection")
    # Registered before `accept`, so no event is lost between the handshake and the first refetch.
    hub.add_connection(connection)
    try:
        # Access may have changed between authentication and registration.
        await reauthorize_connection(context, hub, connection)
        await websocket.accept()
        async with asyncio.TaskGroup() as tasks:
            receiver = tasks.create_task(_receive_frames(context, websocket, connection))
            sender = tasks.create_task(_send_frames(websocket, connection))
            close_code = await _wait_for_close(context, hub, connection)
            receiver.cancel()
            sender.cancel()
    finally:
        connection.request_close(CloseCode.NORMAL)
        hub.remove_connection(connection)
    if close_code is not CloseCode.NORMAL:
        with suppress(WebSocketDisconnect, TimeoutError):
            async with asyncio.timeout(CLOSE_TIMEOUT_SECONDS):
                await websocket.close(close_code, _CLOSE_REASONS.get(close_code))


async def _wait_for_close(context: ServerContext, hub: Hub, connection: Connection) -> CloseCode:
    """Reauthorize at intervals, which extends an active session and detects an expired token."""
    while True:
        await asyncio.wait([connection.close_code], timeout=REAUTHORIZATION_INTERVAL_SECONDS)
        if connection.close_code.done():
            return connection.close_code.result()
        try:
            await reauthorize_connection(context, hub, connection)
        except ServiceUnavailableError:
            connection.request_close(CloseCode.TRY_AGAIN)


async def _receive_frames(
    context: ServerContext, websocket: WebSocket, connection: Connection
) -> None:
    while (message := await websocket.receive())["type"] == "websocket.receive":
        payload = message.get("bytes") or (message.get("text") or "").encode()
        if len(payload) > MAX_FRAME_BYTES:
            connection.request_close(CloseCode.FRAME_TOO_LARGE)
            return
        if reply := await handle_client_frame(context, connection, payload):
            connection.enqueue_frame(reply.model_dump_json())
        # The error of a failed rollback can replace this task's CancelledError.
        if connection.close_code.done():
            return
    connection.request_close(CloseCode.NORMAL)


async def _send_frames(websocket: WebSocket, connection: Connection) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            await websocket.send_text(await connection.send_queue.get())
    connection.request_close(CloseCode.NORMAL)
