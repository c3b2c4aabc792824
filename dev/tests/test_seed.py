from datetime import UTC, datetime
from unittest.mock import AsyncMock

import pytest
import time_machine

from jaras_dev.demo import DEMO_STORE_ID
from jaras_dev.seed import runner
from jaras_dev.seed.menu import RESTAURANT_MENU
from tests.support.database import query_database

SEED_TIME = datetime(2027, 2, 28, 21, 30, tzinfo=UTC)
COUNT_ROWS = "SELECT (SELECT count(*) FROM users), (SELECT count(*) FROM orders)"


@pytest.fixture(scope="module")
def settings(create_settings):
    """Seeded at 00:30 on the first of a month in Riyadh, so recent orders span two months."""
    with create_settings() as settings:
        with time_machine.travel(SEED_TIME, tick=False):
            runner.seed_database(settings)
        yield settings


def fetch_rows(settings, sql, *arguments):
    return [tuple(row) for row in query_database(settings.database_url, sql, *arguments)]


def test_second_run_inserts_nothing(settings):
    expected_counts = fetch_rows(settings, COUNT_ROWS)

    runner.seed_database(settings)

    assert fetch_rows(settings, COUNT_ROWS) == expected_counts != [(0, 0)]


def test_interrupted_run_leaves_no_rows(create_settings, monkeypatch):
    monkeypatch.setattr(runner, "_mark_old_alerts_read", AsyncMock(side_effect=InterruptedError))

    with create_settings() as settings:
        with pytest.raises(InterruptedError):
            runner.seed_database(settings)

        assert fetch_rows(settings, COUNT_ROWS) == [(0, 0)]


def test_stock_reconciles_with_order_items(settings):
    rows = fetch_rows(
        settings,
        """
        SELECT name, stock_qty + coalesce(sum(item.deducted_qty), 0),
            products.reserved_qty - coalesce(sum(item.reserved_qty), 0)
        FROM products LEFT JOIN order_items item ON item.product_id = products.id
        WHERE store_id = $1 GROUP BY products.id
        """,
        DEMO_STORE_ID,
    )

    menu_items = [item for items in RESTAURANT_MENU.values() for item in items]
    assert set(rows) == {(item.name, item.stock_qty or 0, 0) for item in menu_items}


def test_ledger_reconciles_with_completed_orders(settings):
    ledger_rows = fetch_rows(
        settings,
        "SELECT order_id, sum(amount) FROM ledger_entries WHERE order_id IS NOT NULL GROUP BY 1",
    )
    expected_rows = fetch_rows(
        settings,
        """
        SELECT id, total - round((subtotal - discount) * $1 / 100, 2)
        FROM orders WHERE status = 'completed'
        """,
        settings.commission_percent,
    )

    assert dict(ledger_rows) == dict(expected_rows) != {}


def test_invoices_equal_the_commission_of_three_finished_months(settings):
    invoice_rows = fetch_rows(
        settings, "SELECT store_id, count(*), sum(total) FROM invoices GROUP BY 1"
    )
    expected_rows = fetch_rows(
        settings,
        """
        SELECT store_id, 3, -sum(amount) FROM ledger_entries
        WHERE type = 'commission' AND at < '2027-03-01 00:00+03' GROUP BY 1
        """,
    )

    assert set(invoice_rows) == set(expected_rows) != set()


def test_no_event_is_in_the_future(settings):
    [(latest_event_at,)] = fetch_rows(settings, "SELECT max(at) FROM order_events")

    assert latest_event_at <= SEED_TIME
