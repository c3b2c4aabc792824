import re
from datetime import datetime

import pytest

from jaras.finance.invoice_html import render_invoice_html
from jaras.finance.invoicing import issue_due_invoices
from jaras.finance.models import Invoice
from tests.support.catalog import create_product
from tests.support.finance import get_statement, list_entries, list_invoices
from tests.support.orders import (
    DELIVERY_FIELDS,
    advance_order,
    complete_order,
    create_line,
    place_order,
)
from tests.support.zones import create_zone


@pytest.fixture
def delivered_order(owner, customer):
    """Subtotal 50.00, discount 9.95 and delivery fee 5.00, so 10% commission is 4.005."""
    create_zone(owner, fee="5.00")
    product = create_product(owner, price="50.00", discountType="fixed", discountValue="9.95")
    return complete_order(
        owner, place_order(customer, owner, [create_line(product)], **DELIVERY_FIELDS)
    )


@pytest.mark.usefixtures("delivered_order")
def test_commission_excludes_delivery_fee_and_rounds_half_up(owner):
    entries = [(entry["type"], entry["amount"]) for entry in list_entries(owner)]

    assert entries == [("sale", "45.05"), ("commission", "-4.01")]


def test_entries_name_their_order(owner, delivered_order):
    references = {(entry["orderId"], entry["orderNumber"]) for entry in list_entries(owner)}

    assert references == {(delivered_order["id"], delivered_order["number"])}


def test_csv_has_order_number(owner, delivered_order):
    response = owner.get(f"{owner.store_path}/statement.csv")

    assert f",Sale,{delivered_order['number']},45.05," in response.text


@pytest.mark.usefixtures("delivered_order")
def test_invoice_derives_commission_base_from_sales(server, owner, clock):
    clock.move_to(datetime.fromisoformat("2027-02-01T09:00Z"))
    server.run_job(issue_due_invoices)
    invoice_id = list_invoices(owner)[0]["id"]

    html = render_invoice_html(
        server.run_transaction(lambda session: session.get(Invoice, invoice_id))
    )

    assert re.findall(r"<td>(−?\d+\.\d\d)</td>", html) == ["45.05", "−5.00", "40.05"]


@pytest.mark.parametrize("stage", ["ready", "rejected", "cancelled"])
def test_uncompleted_order_has_no_entries(owner, customer, stage):
    advance_order(owner, place_order(customer, owner), stage)

    assert list_entries(owner) == []


def test_orders_completed_around_local_midnight_are_in_different_statements(owner, customer, clock):
    clock.move_to(datetime.fromisoformat("2027-01-31T20:58Z"))
    first_order, second_order = (
        place_order(customer, owner, [create_line(create_product(owner, price=price))])
        for price in ["10.00", "20.00"]
    )

    complete_order(owner, first_order)
    clock.move_to(datetime.fromisoformat("2027-01-31T21:00Z"))
    complete_order(owner, second_order)

    assert get_statement(owner, month="2027-01")["sales"] == "10.00"
    assert get_statement(owner, month="2027-02")["sales"] == "20.00"


@pytest.mark.parametrize("resource", ["ledger", "balance", "statement", "statement.csv"])
def test_sql_statement_count_is_independent_of_entry_count(server, owner, customer, resource):
    statement_counts = []
    for _ in range(2):
        complete_order(owner, place_order(customer, owner))
        with server.record_statements() as statements:
            owner.get(f"{owner.store_path}/{resource}").raise_for_status()
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]
