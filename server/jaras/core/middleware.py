"""ASGI middleware that applies to every HTTP request."""

import time
from uuid import uuid4

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from jaras.core.clock import get_current_time
from jaras.core.error_handlers import create_error_response
from jaras.core.errors import PayloadTooLargeError, RequestError

MAX_JSON_BYTES = 256 * 1024
MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MULTIPART_FRAMING_BYTES = 16 * 1024

logger = structlog.get_logger()


class RequestContextMiddleware:
    """Logs each request under an id, and returns that id and the server's time in headers.

    It also answers unexpected errors, because Starlette's handler runs outside all middleware.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self._app(scope, receive, send)
            return
        request_id = uuid4().hex
        start_time = time.perf_counter()
        structlog.contextvars.bind_contextvars(request_id=request_id)
        is_response_pending = scope["type"] == "http"

        async def send_with_headers(message: Message) -> None:
            nonlocal is_response_pending
            if message["type"] == "http.response.start":
                is_response_pending = False
                headers = MutableHeaders(scope=message)
                headers["X-Request-Id"] = request_id
                headers["X-Server-Time"] = get_current_time().isoformat(timespec="milliseconds")
                # A phone's HTTP cache outlives the session, so a route must opt in to caching.
                headers.setdefault("Cache-Control", "no-store")
                logger.info(
                    "request",
                    method=scope["method"],
                    # The template, because the URL holds the caller's input.
                    route=getattr(scope.get("route"), "path", None),
                    status=message["status"],
                    duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                )
            await send(message)

        try:
            await self._app(scope, receive, send_with_headers)
        except Exception:
            if not is_response_pending:
                raise
            logger.exception("request_failed")
            response = create_error_response(RequestError("Internal server error"))
            await response(scope, receive, send_with_headers)


class BodyLimitMiddleware:
    """Applies Starlette's body limit and replaces its plain-text 413 with an error body."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_upload = scope.get("path") == "/media"
        max_bytes = MAX_UPLOAD_BYTES if is_upload else MAX_JSON_BYTES
        body_limit = max_bytes + MULTIPART_FRAMING_BYTES if is_upload else max_bytes
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if (
                message.get("status") == 413
                and "json" not in Headers(scope=message)["content-type"]
            ):
                is_replaced = True
                await create_error_response(PayloadTooLargeError(max_bytes))(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await RequestBodyLimitMiddleware(self._app, body_limit)(scope, receive, send_or_replace)
