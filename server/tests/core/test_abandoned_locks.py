"""A worker whose host fails leaves its transaction open, with its row locks."""

import asyncio
from contextlib import contextmanager

import pytest

from jaras.core.database import Database
from tests.support.catalog import create_product
from tests.support.client import read_error
from tests.support.orders import create_line, post_order


@pytest.fixture
def items(owner):
    return [create_line(create_product(owner))]


@contextmanager
def hold_order_counter_lock(server, timeout_seconds):
    database = Database(server.context.settings.database_url, 1, timeout_seconds)
    with asyncio.Runner() as runner:
        connection = runner.run(database.open_connection())
        runner.run(connection.execute("BEGIN; SELECT FROM order_counters FOR UPDATE"))
        try:
            yield
        finally:
            connection.terminate()


def test_request_that_waits_for_a_lock_is_unavailable(server, owner, customer, items):
    with hold_order_counter_lock(server, timeout_seconds=20):
        response = post_order(customer, owner, items)

    assert read_error(response) == (503, "service_unavailable")


def test_idle_transaction_loses_its_locks(server, owner, customer, items):
    with hold_order_counter_lock(server, timeout_seconds=1):
        response = post_order(customer, owner, items)

    assert response.status_code == 200
