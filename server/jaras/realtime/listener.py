"""The worker's LISTEN connection. Events are dispatched one at a time, in commit order."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from jaras.core.context import ServerContext
from jaras.core.events import EVENT_ADAPTER, EVENT_CHANNEL
from jaras.core.logs import FailureLog
from jaras.realtime.connection import CloseCode
from jaras.realtime.dispatch import dispatch_event
from jaras.realtime.hub import Hub

RECONNECT_DELAY_SECONDS = 1
# An idle connection is probed this often, because a network failure closes nothing.
PROBE_INTERVAL_SECONDS = 5


@asynccontextmanager
async def run_listener(context: ServerContext, hub: Hub) -> AsyncIterator[None]:
    """Listen while the block runs. Entering waits for the first connection attempt to end."""
    first_attempt = asyncio.Event()
    task = asyncio.create_task(_maintain_listener(context, hub, first_attempt))
    await first_attempt.wait()
    try:
        yield
    finally:
        # Repeated, because a database error can replace the task's CancelledError.
        while task.cancel():
            await asyncio.wait([task], timeout=RECONNECT_DELAY_SECONDS)


async def _maintain_listener(context: ServerContext, hub: Hub, attempt: asyncio.Event) -> None:
    failure_log = FailureLog("event_listener")
    while True:
        try:
            await _forward_events(context, hub, attempt, failure_log)
        except Exception:
            failure_log.record_failure()
        # NOTIFY is not replayed, so clients must reconnect and refetch what they missed.
        hub.is_listening = False
        hub.close_connections(CloseCode.TRY_AGAIN)
        attempt.set()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _forward_events(
    context: ServerContext, hub: Hub, attempt: asyncio.Event, failure_log: FailureLog
) -> None:
    payloads: asyncio.Queue[str | None] = asyncio.Queue()
    connection = await context.database.open_connection()
    try:
        connection.add_termination_listener(lambda _connection: payloads.put_nowait(None))
        await connection.add_listener(
            EVENT_CHANNEL, lambda _connection, _pid, _channel, payload: payloads.put_nowait(payload)
        )
        hub.is_listening = True
        failure_log.record_success()
        attempt.set()
        while True:
            try:
                async with asyncio.timeout(PROBE_INTERVAL_SECONDS):
                    payload = await payloads.get()
            except TimeoutError:
                # Repeating LISTEN has no effect, and keeps the role clear in pg_stat_activity.
                await connection.execute(f"LISTEN {EVENT_CHANNEL}", timeout=PROBE_INTERVAL_SECONDS)
                continue
            if payload is None:
                raise ConnectionError("The LISTEN connection was closed")
            await dispatch_event(context, hub, EVENT_ADAPTER.validate_json(payload))
    finally:
        connection.terminate()
