"""Runs migrations on DATABASE_URL, or on the `database_url` attribute of the Alembic config."""

import asyncio

from alembic import context
from sqlalchemy import Connection

from jaras.core.database import Database
from jaras.core.settings import DatabaseSettings, load_settings
from jaras.metadata import METADATA


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=METADATA)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(url: str) -> None:
    engine = Database(url, pool_size=1).engine
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


database_url = context.config.attributes.get("database_url")
asyncio.run(migrate_database(database_url or load_settings(DatabaseSettings).database_url))
