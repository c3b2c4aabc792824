"""Structured logs: one JSON object a line, without tokens or users' text."""

import logging
import re
import sys
import time
import traceback
from collections.abc import Iterator

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

from jaras.core.errors import ServiceUnavailableError

FAILURE_LOG_INTERVAL_SECONDS = 60

_TOKEN_PARAMETER = re.compile(r"token=[^&\s\"]+")
# Other messages can quote input: PostgreSQL's hold the failing row, and Pydantic's the value.
_TYPES_WITH_SAFE_MESSAGES = (OSError, ServiceUnavailableError)

logger = structlog.get_logger()


class FailureLog:
    """Logs the failures of a repeated task at most once an interval, and then its recovery."""

    def __init__(self, task_name: str) -> None:
        self._task_name = task_name
        self._failure_count = 0
        self._next_log_time = 0.0

    def record_failure(self) -> None:
        """Count the exception that is being handled."""
        self._failure_count += 1
        if self._failure_count == 1 or time.monotonic() >= self._next_log_time:
            self._next_log_time = time.monotonic() + FAILURE_LOG_INTERVAL_SECONDS
            logger.exception("task_failed", task=self._task_name, failure_count=self._failure_count)

    def record_success(self) -> None:
        if self._failure_count:
            logger.info("task_recovered", task=self._task_name, failure_count=self._failure_count)
            self._failure_count = 0


def redact_tokens(_logger: WrappedLogger, _method: str, entry: EventDict) -> EventDict:
    """Remove the `token` query parameter, which uvicorn logs with each WebSocket handshake."""
    entry["event"] = _TOKEN_PARAMETER.sub("token=[redacted]", str(entry["event"]))
    return entry


def format_exception(_logger: WrappedLogger, _method: str, entry: EventDict) -> EventDict:
    """Replace `exc_info` with the type and the stack of the exception and of each cause."""
    exc_info = entry.pop("exc_info", None)
    if exc_info and (error := exc_info[1] if isinstance(exc_info, tuple) else sys.exception()):
        entry["exception"] = "Caused by ".join(map(_describe_error, _walk_causes(error, set())))
    return entry


def _walk_causes(error: BaseException, visited_ids: set[int]) -> Iterator[BaseException]:
    visited_ids.add(id(error))
    yield error
    members = error.exceptions if isinstance(error, BaseExceptionGroup) else ()
    for cause in (*members, error.__cause__ or error.__context__):
        if cause is not None and id(cause) not in visited_ids:
            yield from _walk_causes(cause, visited_ids)


def _describe_error(error: BaseException) -> str:
    message = f": {error}" if isinstance(error, _TYPES_WITH_SAFE_MESSAGES) else ""
    stack = "".join(
        f"  {frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}\n"
        for frame, line_number in traceback.walk_tb(error.__traceback__)
    )
    return f"{type(error).__module__}.{type(error).__qualname__}{message}\n{stack}"


def configure_logging() -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        format_exception,
        redact_tokens,
    ]
    renderer = structlog.processors.JSONRenderer()
    # WriteLogger writes a line in one call, so the lines of several workers do not interleave.
    structlog.configure([*processors, renderer], logger_factory=structlog.WriteLoggerFactory())

    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=processors)
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING)
    logging.getLogger("uvicorn").handlers = [handler]
    # RequestContextMiddleware logs requests without their query strings.
    logging.getLogger("uvicorn.access").disabled = True
