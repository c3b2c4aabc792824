"""The connection pool and its transactions."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import asyncpg
from pydantic_core import from_json
from sqlalchemy import exc
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine

from jaras.core.errors import ServiceUnavailableError
from jaras.core.events import flush_events

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10


class Database:
    def __init__(
        self, url: str, pool_size: int, statement_timeout_seconds: float | None = None
    ) -> None:
        self._url = url
        # Enforced by the client: a host that stops answering closes no connection.
        self._statement_timeout_seconds = statement_timeout_seconds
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
        self._create_session = async_sessionmaker(self.engine, expire_on_commit=False)

    async def open_connection(self) -> asyncpg.Connection:
        try:
            return await asyncpg.connect(
                self._url,
                timeout=CONNECT_TIMEOUT_SECONDS,
                command_timeout=self._statement_timeout_seconds,
            )
        except (OSError, asyncpg.PostgresError) as error:
            raise ServiceUnavailableError("The database refused the connection") from error

    @asynccontextmanager
    async def open_transaction(self) -> AsyncIterator[AsyncSession]:
        """Yield a session that commits, with its events, unless the block raises."""
        try:
            async with self._create_session() as session:
                yield session
                await flush_events(session)
                await session.commit()
        except (ConnectionError, TimeoutError, exc.TimeoutError) as error:
            raise ServiceUnavailableError("No database connection is available") from error
        except exc.DBAPIError as error:
            if error.connection_invalidated:
                raise ServiceUnavailableError("The database connection was lost") from error
            raise
