from alembic import command

from tests.support.database import create_alembic_config, create_scratch_database, query_database


def test_downgrade_removes_every_table():
    with create_scratch_database() as database_url:
        command.downgrade(create_alembic_config(database_url), "base")

        tables = query_database(
            database_url, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
        )

    assert [table["tablename"] for table in tables] == ["alembic_version"]
