"""Clearing, saving and restoring the rows of all tables."""

from jaras.metadata import METADATA

_TABLE_NAMES = [table.name for table in METADATA.sorted_tables]
_DELETIONS = [f"DELETE FROM {name}" for name in reversed(_TABLE_NAMES)]


def _execute_statements(server, statements):
    server.wait_until_idle()
    server.execute_sql(f"DO $$ BEGIN {'; '.join(statements)}; END $$")


def clear_tables(server):
    _execute_statements(server, _DELETIONS)


def save_snapshot(server):
    copies = [f"CREATE TABLE snapshot.{name} AS TABLE {name}" for name in _TABLE_NAMES]
    _execute_statements(server, ["CREATE SCHEMA snapshot", *copies])


def restore_snapshot(server):
    insertions = [f"INSERT INTO {name} TABLE snapshot.{name}" for name in _TABLE_NAMES]
    _execute_statements(server, [*_DELETIONS, *insertions])
