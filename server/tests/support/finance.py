"""Factories for ledger entries and invoices."""

from datetime import datetime
from decimal import Decimal
from uuid import uuid4

from sqlalchemy import insert

from jaras.finance.invoicing import issue_due_invoices
from jaras.finance.models import LedgerEntry
from tests.support.client import read_json


def insert_entry(server, owner, entry_type, amount, at):
    """Insert an entry at the ISO 8601 timestamp `at`; the API cannot backdate one."""
    statement = insert(LedgerEntry).values(
        store_id=owner.store_id,
        type=entry_type,
        amount=Decimal(amount),
        at=datetime.fromisoformat(at),
    )
    server.run_transaction(lambda session: session.execute(statement))


def insert_sale(server, owner, amount="100.00", at="2026-12-15T12:00+03:00"):
    """Insert a sale and its commission of 10%."""
    insert_entry(server, owner, "sale", amount, at)
    insert_entry(server, owner, "commission", -Decimal(amount) / 10, at)


def post_ledger_entry(server, store_id, **overrides):
    fields = {"type": "payout", "amount": "-50.00", "requestId": str(uuid4())}
    return server.marketplace.post(f"/marketplace/stores/{store_id}/ledger", **fields | overrides)


def list_entries(member, **query):
    return read_json(member.get(f"{member.store_path}/ledger", **query))["items"]


def get_statement(member, **query):
    return read_json(member.get(f"{member.store_path}/statement", **query))


def list_invoices(member):
    return read_json(member.get(f"{member.store_path}/invoices"))["items"]


def create_invoice(server, owner):
    """Issue the invoice of December 2026, without rendering its PDF."""
    insert_sale(server, owner)
    server.run_job(issue_due_invoices)
    return list_invoices(owner)[0]
