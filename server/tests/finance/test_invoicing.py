from datetime import datetime
from functools import partial

import pytest

from jaras.finance.invoicing import ISSUE_DELAY, issue_due_invoices
from tests.support.callers import create_owner
from tests.support.client import read_json
from tests.support.concurrency import run_concurrently
from tests.support.finance import create_invoice, insert_entry, insert_sale, list_invoices


def list_totals(owner):
    return [(invoice["periodStart"], invoice["total"]) for invoice in list_invoices(owner)]


def test_invoice_totals_commission_of_local_month(server, owner):
    insert_sale(server, owner, "100.00", "2026-12-01T00:00+03:00")
    insert_sale(server, owner, "61.50", "2026-12-31T23:59:59.999999+03:00")
    insert_sale(server, owner, "70.00", "2027-01-01T00:00+03:00")
    insert_entry(server, owner, "payout", "-45", "2026-12-05T09:00Z")

    server.run_job(issue_due_invoices)

    [invoice] = list_invoices(owner)
    expected = {
        "number": "INV-000001",
        "periodStart": "2026-12-01",
        "periodEnd": "2026-12-31",
        "orderCount": 2,
        "sales": "161.50",
        "total": "16.15",
        "currency": "SAR",
    }
    assert {field: invoice[field] for field in expected} == expected


def test_one_run_catches_up_and_skips_months_without_sales(server, owner):
    insert_sale(server, owner, "10.00", "2026-09-15T09:00Z")
    insert_sale(server, owner, "20.00", "2026-10-15T09:00Z")
    insert_entry(server, owner, "payout", "-5", "2026-11-15T09:00Z")
    insert_sale(server, owner, "40.00", "2026-12-15T09:00Z")

    server.run_job(issue_due_invoices)

    assert list_totals(owner) == [
        ("2026-12-01", "4.00"),
        ("2026-10-01", "2.00"),
        ("2026-09-01", "1.00"),
    ]


def test_sale_committed_just_after_midnight_is_invoiced(server, owner, clock):
    insert_sale(server, owner, "10.00", "2027-01-05T09:00Z")
    clock.move_to(datetime.fromisoformat("2027-01-31T21:00:01Z"))
    server.run_job(issue_due_invoices)
    insert_sale(server, owner, "20.00", "2027-01-31T20:59:59Z")

    clock.shift(ISSUE_DELAY)
    server.run_job(issue_due_invoices)

    assert list_totals(owner) == [("2027-01-01", "3.00")]


def test_second_run_changes_nothing(server, owner):
    invoice = create_invoice(server, owner)

    server.run_job(issue_due_invoices)

    assert list_invoices(owner) == [invoice]


def test_concurrent_workers_issue_each_invoice_once_with_consecutive_numbers(server):
    owners = [create_owner(server) for _ in range(3)]
    for owner in owners:
        insert_sale(server, owner, at="2026-11-15T09:00Z")
        insert_sale(server, owner, at="2026-12-15T09:00Z")

    run_concurrently(*[partial(server.run_job, issue_due_invoices)] * 4)

    numbers = [invoice["number"] for owner in owners for invoice in list_invoices(owner)]
    assert sorted(numbers) == [f"INV-00000{number}" for number in range(1, 7)]


def test_run_with_nothing_due_is_one_statement(server, owner):
    create_invoice(server, owner)
    insert_sale(server, owner, at="2027-01-05T09:00Z")
    insert_sale(server, create_owner(server), at="2027-01-05T09:00Z")

    with server.record_statements() as statements:
        server.run_job(issue_due_invoices)

    assert len(statements) == 1


@pytest.mark.parametrize("timezone", ["America/New_York", "Asia/Tokyo"])
def test_time_zone_change_invoices_each_sale_once(server, owner, clock, timezone):
    insert_sale(server, owner, "10.00", "2026-12-31T23:30+03:00")
    insert_sale(server, owner, "20.00", "2027-01-01T00:30+03:00")
    insert_sale(server, owner, "40.00", "2027-01-10T12:00+03:00")
    server.run_job(issue_due_invoices)

    read_json(owner.patch(owner.store_path, timezone=timezone))
    server.run_job(issue_due_invoices)
    clock.move_to(datetime.fromisoformat("2027-02-02T00:00Z"))
    server.run_job(issue_due_invoices)

    assert list_totals(owner) == [("2027-01-01", "6.00"), ("2026-12-01", "1.00")]


def test_invoice_list_is_paginated(server, owner):
    insert_sale(server, owner, at="2026-11-15T09:00Z")
    create_invoice(server, owner)
    path = f"{owner.store_path}/invoices"

    cursor = read_json(owner.get(path, limit=1))["nextCursor"]
    [invoice] = read_json(owner.get(path, cursor=cursor))["items"]

    assert invoice["periodStart"] == "2026-11-01"
