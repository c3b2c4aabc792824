"""One client's WebSocket: its identity and its bounded send queue."""

import asyncio
from enum import IntEnum

from jaras.auth.principals import Principal

MAX_QUEUED_FRAMES = 1000


class CloseCode(IntEnum):
    NORMAL = 1000
    FRAME_TOO_LARGE = 1009
    # Frames may have been lost. The client reconnects and refetches.
    TRY_AGAIN = 1013
    UNAUTHENTICATED = 4401


class Connection:
    def __init__(self, token: str, principal: Principal) -> None:
        self.token = token
        self.principal = principal
        # Serializes reloads of `principal`, so that an older result never replaces a newer one.
        self.authorization_lock = asyncio.Lock()
        self.send_queue: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_FRAMES)
        self.close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()

    def enqueue_frame(self, frame_json: str) -> None:
        """Queue a frame without waiting, so that a client that stops reading delays no other."""
        if self.send_queue.full():
            self.request_close(CloseCode.TRY_AGAIN)
        elif not self.close_code.done():
            self.send_queue.put_nowait(frame_json)

    def request_close(self, code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(code)
