"""The connection pool and its transactions."""

from asyncio import CancelledError
from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager

import asyncpg
from pydantic_core import from_json
from sqlalchemy import event, exc
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

from jaras.core.errors import ServiceUnavailableError
from jaras.core.events import flush_events

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10
# Shorter than the pool's, so requests that wait for one store's lock do not starve other stores.
LOCK_TIMEOUT_SECONDS = 4

_TRANSIENT_ERRORS = (
    ConnectionError,
    TimeoutError,
    exc.TimeoutError,
    asyncpg.LockNotAvailableError,
    # SQLAlchemy does not detect a disconnect while it initializes a new connection.
    asyncpg.InterfaceError,
    asyncpg.PostgresConnectionError,
    # Raised between PostgreSQL's termination message and the closing of the socket.
    asyncpg.InternalClientError,
)


class Database:
    """`timeout_seconds` bounds each side's wait, because a failed host closes no connection."""

    def __init__(self, url: str, pool_size: int, timeout_seconds: float | None = None) -> None:
        self._url = url
        self._timeout_seconds = timeout_seconds
        self.engine = create_async_engine(
            "postgresql+asyncpg://",
            # asyncpg parses the URL itself, so libpq parameters such as `sslmode` work.
            async_creator=self.open_connection,
            pool_size=pool_size,
            max_overflow=0,
            pool_timeout=POOL_TIMEOUT_SECONDS,
            hide_parameters=True,
            json_deserializer=from_json,
        )
        event.listen(self.engine.sync_engine, "handle_error", _abort_interrupted_connection)
        self._autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")

    async def open_connection(self) -> asyncpg.Connection:
        try:
            return await asyncpg.connect(
                self._url,
                timeout=CONNECT_TIMEOUT_SECONDS,
                command_timeout=self._timeout_seconds,
                server_settings=_build_server_timeouts(self._timeout_seconds),
            )
        except (OSError, asyncpg.PostgresError) as error:
            raise ServiceUnavailableError("The database refused the connection") from error

    @asynccontextmanager
    async def open_transaction(self) -> AsyncIterator[AsyncSession]:
        """Yield a session that commits, with its events, unless the block raises."""
        async with self._open_session(self.engine) as session:
            yield session
            await flush_events(session)
            await session.commit()

    def open_read_session(self) -> AbstractAsyncContextManager[AsyncSession]:
        """Open a session in autocommit mode, which saves the round trips of BEGIN and COMMIT."""
        return self._open_session(self._autocommit_engine)

    @asynccontextmanager
    async def _open_session(self, engine: AsyncEngine) -> AsyncIterator[AsyncSession]:
        try:
            async with AsyncSession(engine, expire_on_commit=False) as session:
                yield session
        except _TRANSIENT_ERRORS as error:
            raise ServiceUnavailableError("No database connection is available") from error
        except exc.DBAPIError as error:
            is_transient = isinstance(error.driver_exception, _TRANSIENT_ERRORS)
            if is_transient or error.connection_invalidated:
                raise ServiceUnavailableError("The database is busy or unreachable") from error
            raise


def _build_server_timeouts(timeout_seconds: float | None) -> dict[str, str]:
    """Make PostgreSQL release the locks of a transaction whose client is gone."""
    if timeout_seconds is None:
        return {}
    return {
        "lock_timeout": f"{LOCK_TIMEOUT_SECONDS}s",
        "idle_in_transaction_session_timeout": f"{timeout_seconds}s",
        # Longer than the client's timeout, so it ends only abandoned statements.
        "statement_timeout": f"{2 * timeout_seconds}s",
    }


def _abort_interrupted_connection(context: ExceptionContext) -> None:
    """Skip asyncpg's graceful close, which never ends if an interrupted statement gets no reply."""
    error = context.original_exception
    if isinstance(error, TimeoutError | CancelledError) and context.connection is not None:
        driver_connection: asyncpg.Connection = context.connection.connection.driver_connection
        driver_connection.terminate()
    if isinstance(error, TimeoutError):
        # Documented as assignable, although the interface declares no slot for it.
        context.invalidate_pool_on_disconnect = True  # type: ignore[misc]
