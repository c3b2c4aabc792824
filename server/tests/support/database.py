"""Scratch databases on the PostgreSQL server that DATABASE_URL names."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import urlsplit
from uuid import uuid4

import asyncpg
from alembic import command
from alembic.config import Config

from jaras.core.settings import DatabaseSettings, load_settings


def create_alembic_config(database_url: str) -> Config:
    return Config(
        Path(__file__).parents[2] / "alembic.ini", attributes={"database_url": database_url}
    )


def query_database(database_url: str, sql: str, *arguments: object) -> list[asyncpg.Record]:
    async def fetch_rows() -> list[asyncpg.Record]:
        connection = await asyncpg.connect(database_url)
        try:
            return list(await connection.fetch(sql, *arguments))
        finally:
            await connection.close()

    return asyncio.run(fetch_rows())


@contextmanager
def create_scratch_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop it afterwards."""
    server_url = urlsplit(load_settings(DatabaseSettings).database_url)
    name = f"jaras_test_{uuid4().hex}"
    maintenance_url = server_url._replace(path="/postgres").geturl()
    database_url = server_url._replace(path=f"/{name}").geturl()
    query_database(maintenance_url, f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0")
    try:
        command.upgrade(create_alembic_config(database_url), "head")
        yield database_url
    finally:
        query_database(maintenance_url, f"DROP DATABASE {name}")
