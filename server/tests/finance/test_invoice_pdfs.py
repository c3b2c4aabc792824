import re
from functools import partial
from unittest.mock import AsyncMock

import pytest
from structlog.testing import capture_logs

from jaras.finance import invoice_pdfs
from jaras.finance.invoice_pdfs import RETRY_DELAY_STEP, render_due_invoices
from tests.support.callers import create_owner
from tests.support.client import read_error, read_json
from tests.support.concurrency import run_concurrently
from tests.support.finance import create_invoice, list_invoices

PDF_CONTENT = b"%PDF-1.4"


@pytest.fixture
def converter(monkeypatch):
    """Replaces Chromium."""
    mock = AsyncMock(return_value=PDF_CONTENT)
    monkeypatch.setattr(invoice_pdfs, "convert_html_to_pdf", mock)
    return mock


def is_pdf_ready(owner):
    return list_invoices(owner)[0]["isPdfReady"]


def test_longest_arabic_details_print_on_one_page_in_bundled_font(server):
    owner = create_owner(server, name="مطعم الشاورما 2 " * 5, addressText="طريق الملك فهد " * 20)
    invoice = create_invoice(server, owner)

    server.run_job(render_due_invoices)

    pdf = owner.get(invoice["pdfUrl"]).content
    assert len(re.findall(rb"/Type /Page\b", pdf)) == 1
    assert set(re.findall(rb"/FontName /\w+\+([\w-]+)", pdf)) == {
        b"IBMPlexSansArabic-Regular",
        b"IBMPlexSansArabic-Bold",
    }


@pytest.mark.usefixtures("converter")
def test_pdf_is_uncached_download_named_after_invoice(server, owner):
    invoice = create_invoice(server, owner)
    server.run_job(render_due_invoices)

    headers = owner.get(invoice["pdfUrl"]).headers

    assert headers["Content-Type"] == "application/pdf"
    assert headers["Content-Disposition"] == 'attachment; filename="INV-000001.pdf"'
    assert headers["Cache-Control"] == "no-store"


def test_pdf_is_refused_until_rendered(server, owner):
    invoice = create_invoice(server, owner)

    assert invoice["isPdfReady"] is False
    assert read_error(owner.get(invoice["pdfUrl"])) == (409, "invoice_pdf_not_ready")


def test_store_name_is_escaped(server, converter):
    create_invoice(server, create_owner(server, name="<b>Fish & Chips</b>"))

    server.run_job(render_due_invoices)

    assert "&lt;b&gt;Fish &amp; Chips&lt;/b&gt;" in converter.call_args.args[0]


def test_invoice_keeps_store_name_from_issue_time(server, converter):
    owner = create_owner(server, name="Original name")
    create_invoice(server, owner)
    read_json(owner.patch(owner.store_path, name="New name"))

    server.run_job(render_due_invoices)

    assert "Original name" in converter.call_args.args[0]


def test_failure_is_logged_and_other_invoices_are_rendered(server, owner, converter):
    other_owner = create_owner(server)
    failing_invoice = create_invoice(server, owner)
    create_invoice(server, other_owner)
    converter.side_effect = [RuntimeError, PDF_CONTENT]

    with capture_logs() as logs:
        server.run_job(render_due_invoices)

    assert [log["invoice_id"] for log in logs] == [failing_invoice["id"]]
    assert (is_pdf_ready(owner), is_pdf_ready(other_owner)) == (False, True)


def test_failure_is_retried_after_delay(server, owner, converter, clock):
    create_invoice(server, owner)
    converter.side_effect = [RuntimeError, PDF_CONTENT]
    server.run_job(render_due_invoices)
    server.run_job(render_due_invoices)
    assert not is_pdf_ready(owner)

    clock.shift(RETRY_DELAY_STEP)
    server.run_job(render_due_invoices)

    assert is_pdf_ready(owner)


def test_concurrent_workers_render_invoice_once(server, owner, converter):
    create_invoice(server, owner)

    run_concurrently(*[partial(server.run_job, render_due_invoices)] * 4)

    assert converter.call_count == 1


def test_no_connection_is_held_during_rendering(server, owner, converter):
    create_invoice(server, owner)
    connection_counts = []

    def record_connection_count(*_arguments):
        connection_counts.append(server.context.database.engine.pool.checkedout())
        return PDF_CONTENT

    converter.side_effect = record_connection_count
    server.run_job(render_due_invoices)

    assert connection_counts == [0]
