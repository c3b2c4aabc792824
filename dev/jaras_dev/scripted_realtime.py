"""A stand-in for the server's WebSocket that plays scripted frames and disconnections.

Run `dev/python.sh -m jaras_dev.scripted_realtime SCRIPT`. SCRIPT is a JSON file, or `-` for
standard input, with one list of steps for each successive connection:

    [
      [{"action": "wait", "seconds": 2}, {"action": "close"}],
      [{"action": "send", "frame": {"type": "order.new", "data": {}}}, {"action": "stall"}]
    ]

`close` performs the closing handshake, `abort` drops the TCP connection, and `stall` leaves it
open and stops answering pings. A connection that has no steps left only answers pings.
"""

import asyncio
import json
from contextlib import suppress
from datetime import UTC, datetime
from typing import Annotated, Literal

import typer
from pydantic import BaseModel, Field, JsonValue, TypeAdapter, ValidationError
from websockets.asyncio.server import ServerConnection, serve
from websockets.exceptions import ConnectionClosed

from jaras.realtime.schemas import CLIENT_FRAME_ADAPTER, PongFrame, ServerTime

_HOST = "127.0.0.1"


class SendStep(BaseModel):
    action: Literal["send"]
    frame: dict[str, JsonValue]


class WaitStep(BaseModel):
    action: Literal["wait"]
    seconds: float = Field(ge=0)


class FaultStep(BaseModel):
    action: Literal["close", "abort", "stall"]


Step = Annotated[SendStep | WaitStep | FaultStep, Field(discriminator="action")]
_SCRIPT_ADAPTER = TypeAdapter(list[list[Step]])


async def _answer_pings(connection: ServerConnection) -> None:
    with suppress(ConnectionClosed):
        async for payload in connection:
            if CLIENT_FRAME_ADAPTER.validate_json(payload).type == "ping":
                pong = PongFrame(data=ServerTime(server_time=datetime.now(UTC)))
                await connection.send(pong.model_dump_json())


async def _play_steps(connection: ServerConnection, steps: list[Step]) -> None:
    ping_task = asyncio.create_task(_answer_pings(connection))
    with suppress(ConnectionClosed):
        for step in steps:
            match step:
                case SendStep():
                    await connection.send(json.dumps(step.frame))
                case WaitStep():
                    await asyncio.sleep(step.seconds)
                case FaultStep(action="close"):
                    await connection.close()
                case FaultStep(action="abort"):
                    connection.transport.abort()
                case FaultStep(action="stall"):
                    ping_task.cancel()
    await connection.wait_closed()


async def _serve_script(script: list[list[Step]], port: int) -> None:
    step_lists = iter(script)

    async def handle_connection(connection: ServerConnection) -> None:
        await _play_steps(connection, next(step_lists, []))

    async with serve(handle_connection, _HOST, port) as server:
        [listener] = server.sockets
        print(f"ws://{_HOST}:{listener.getsockname()[1]}", flush=True)
        await server.serve_forever()


def run_server(
    script: typer.FileText, port: Annotated[int, typer.Option(min=0, max=65535)] = 0
) -> None:
    """Serve SCRIPT on loopback and print the URL. Port 0 selects a free port."""
    try:
        step_lists = _SCRIPT_ADAPTER.validate_json(script.read())
    except ValidationError as error:
        raise SystemExit(f"SCRIPT is invalid: {error}") from None
    asyncio.run(_serve_script(step_lists, port))


if __name__ == "__main__":
    typer.run(run_server)
