"""Renders the PDFs of issued invoices, and retries those that fail."""

import asyncio
from datetime import datetime, timedelta
from pathlib import Path
from uuid import uuid4

import structlog
from sqlalchemy import select, update

from jaras.core.clock import get_current_time
from jaras.core.context import ServerContext
from jaras.core.settings import Settings
from jaras.finance.chromium import convert_html_to_pdf
from jaras.finance.invoice_html import render_invoice_html
from jaras.finance.models import Invoice

# Longer than Chromium's timeout, so no other worker claims an invoice that is being rendered.
RETRY_DELAY_STEP = timedelta(minutes=2)
MAX_RETRY_DELAY = timedelta(hours=1)

logger = structlog.get_logger()


def get_pdf_path(settings: Settings, invoice: Invoice) -> Path:
    return settings.media_directory / "invoices" / f"{invoice.id}.pdf"


async def render_due_invoices(context: ServerContext) -> None:
    # A fixed bound gives each invoice at most one attempt per run.
    due_by = get_current_time()
    while invoice := await _claim_invoice(context, due_by):
        try:
            await _render_invoice(context, invoice)
        except Exception:
            logger.exception(
                "invoice_rendering_failed",
                invoice_id=str(invoice.id),
                attempt_count=invoice.render_attempt_count,
            )


async def _claim_invoice(context: ServerContext, due_by: datetime) -> Invoice | None:
    """Commit the retry time before the attempt, so that a crashed worker's invoice is retried."""
    async with context.database.open_transaction() as session:
        invoice = await session.scalar(
            select(Invoice)
            .where(Invoice.render_at <= due_by)
            .order_by(Invoice.render_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if invoice is not None:
            invoice.render_attempt_count += 1
            delay = min(RETRY_DELAY_STEP * invoice.render_attempt_count, MAX_RETRY_DELAY)
            invoice.render_at = get_current_time() + delay
        return invoice


async def _render_invoice(context: ServerContext, invoice: Invoice) -> None:
    settings, html = context.settings, render_invoice_html(invoice)
    pdf = await convert_html_to_pdf(html, settings.chromium_path, settings.chromium_sandbox_enabled)
    await asyncio.to_thread(_write_file_atomically, get_pdf_path(settings, invoice), pdf)
    async with context.database.open_transaction() as session:
        await session.execute(update(Invoice).filter_by(id=invoice.id).values(render_at=None))


def _write_file_atomically(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    try:
        temporary_path.write_bytes(content)
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
