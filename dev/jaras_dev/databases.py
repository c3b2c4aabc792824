"""Creation, migration and removal of development databases."""

import asyncio
import getpass
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import unquote, urlsplit

import asyncpg
from alembic import command
from alembic.config import Config

from jaras.core.database import CONNECT_TIMEOUT_SECONDS

_ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "server" / "alembic.ini"
_URL_FORMAT = "postgresql://ROLE:PASSWORD@HOST:PORT/DATABASE"


def replace_database_name(database_url: str, name: str) -> str:
    url = urlsplit(database_url)
    return f"{url.scheme}://{url.netloc}/{name}?{url.query}".removesuffix("?")


def create_database_if_missing(database_url: str) -> None:
    with _explain_database_errors(database_url):
        try:
            _execute_sql(database_url, "SELECT 1")
        except asyncpg.InvalidCatalogNameError:
            _create_database(database_url)


def migrate_database(database_url: str) -> None:
    command.upgrade(Config(_ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url}), "head")


@contextmanager
def create_scratch_database(server_url: str, name: str) -> Iterator[str]:
    """Yield the URL of the empty, migrated database `name`, and drop it afterwards."""
    with _explain_database_errors(server_url):
        database_url = replace_database_name(server_url, name)
        # A process that was killed leaves its database behind.
        _drop_database(database_url)
        _create_database(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        _drop_database(database_url)


def _create_database(database_url: str) -> None:
    # template1 may have another encoding, which a copy cannot change.
    sql = f"CREATE DATABASE {_quote_database_name(database_url)} ENCODING 'UTF8' TEMPLATE template0"
    _execute_sql(replace_database_name(database_url, "postgres"), sql)


def _drop_database(database_url: str) -> None:
    sql = f"DROP DATABASE IF EXISTS {_quote_database_name(database_url)}"
    _execute_sql(replace_database_name(database_url, "postgres"), sql)


def _quote_database_name(database_url: str) -> str:
    name = unquote(urlsplit(database_url).path.removeprefix("/"))
    return '"' + name.replace('"', '""') + '"'


def _execute_sql(database_url: str, sql: str) -> None:
    async def execute_on_new_connection() -> None:
        connection = await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
        try:
            await connection.execute(sql)
        finally:
            await connection.close()

    asyncio.run(execute_on_new_connection())


@contextmanager
def _explain_database_errors(database_url: str) -> Iterator[None]:
    """Exit with the fix for a set-up error. No message contains the password."""
    try:
        url = urlsplit(database_url)
        address = f"{url.hostname or 'localhost'}:{url.port or 5432}"
    except ValueError:
        raise SystemExit(
            f"DATABASE_URL is malformed. Write it as {_URL_FORMAT}, "
            "with special characters in PASSWORD percent-encoded."
        ) from None
    role = unquote(url.username or getpass.getuser())
    try:
        yield
    except (OSError, asyncpg.CannotConnectNowError):
        raise SystemExit(
            f"PostgreSQL is unreachable at {address}. Start it (sudo service postgresql start), "
            f"or set DATABASE_URL to {_URL_FORMAT}."
        ) from None
    except asyncpg.InvalidAuthorizationSpecificationError:
        raise SystemExit(
            f'PostgreSQL at {address} refused the role "{role}". Correct the role and password in '
            f"DATABASE_URL, or create the role:\n"
            f"  sudo -u postgres createuser --createdb --pwprompt {role}"
        ) from None
    except asyncpg.InsufficientPrivilegeError as error:
        raise SystemExit(
            f'PostgreSQL at {address} answered "{error}". Name a database that "{role}" '
            f"owns in DATABASE_URL, or let the role create databases:\n"
            f"  sudo -u postgres psql -c 'ALTER ROLE \"{role}\" CREATEDB'"
        ) from None
