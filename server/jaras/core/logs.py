"""Structured logs: one JSON object a line, with session tokens redacted."""

import logging
import re

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

_TOKEN_PARAMETER = re.compile(r"token=[^&\s\"]+")


def redact_tokens(_logger: WrappedLogger, _method: str, entry: EventDict) -> EventDict:
    """Remove the `token` query parameter, which uvicorn logs with each WebSocket handshake."""
    entry["event"] = _TOKEN_PARAMETER.sub("token=[redacted]", str(entry["event"]))
    return entry


def configure_logging() -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
        redact_tokens,
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(processors=[*processors, renderer])

    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=processors)
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING)
    logging.getLogger("uvicorn").handlers = [handler]
    # RequestContextMiddleware logs requests without their query strings.
    logging.getLogger("uvicorn.access").disabled = True
