from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response
from fastapi.responses import FileResponse
from sqlalchemy import select

from jaras.auth.dependencies import CurrentUser, FinanceMember, StoreMember, require_marketplace_key
from jaras.core.context import Context, DatabaseSession
from jaras.core.pagination import PageQuery, Paginator
from jaras.core.permissions import Permission
from jaras.finance.balances import load_balance
from jaras.finance.dependencies import AuthorizedInvoice, StatementMonth
from jaras.finance.entries import load_entry_page
from jaras.finance.errors import InvoicePdfNotReadyError
from jaras.finance.invoice_pdfs import get_pdf_path
from jaras.finance.ledger import record_marketplace_entry
from jaras.finance.models import Invoice
from jaras.finance.schemas import (
    Balance,
    InvoicePage,
    LedgerEntryCreate,
    LedgerEntryPage,
    LedgerEntryRead,
    LedgerQuery,
    Statement,
)
from jaras.finance.statement_csv import create_statement_csv
from jaras.finance.statements import load_statement

staff_router = APIRouter(tags=["finance"])
marketplace_router = APIRouter(
    prefix="/marketplace", tags=["marketplace"], dependencies=[Depends(require_marketplace_key)]
)


def _describe_download(media_type: str) -> dict[int | str, dict[str, Any]]:
    return {200: {"content": {media_type: {"schema": {"type": "string", "format": "binary"}}}}}


def _create_download_headers(filename: str) -> dict[str, str]:
    return {"Content-Disposition": f'attachment; filename="{filename}"'}


@staff_router.get("/stores/{store_id}/ledger")
async def list_ledger_entries(
    member: StoreMember, query: Annotated[LedgerQuery, Query()], session: DatabaseSession
) -> LedgerEntryPage:
    """List entries, newest first. The list is empty for a member without `finance`."""
    if Permission.FINANCE not in member.permissions:
        return LedgerEntryPage(items=[])
    return await load_entry_page(session, member, query)


@staff_router.get("/stores/{store_id}/balance")
async def get_balance(member: FinanceMember, session: DatabaseSession) -> Balance:
    return await load_balance(session, member)


@staff_router.get("/stores/{store_id}/statement")
async def get_statement(
    member: FinanceMember, month: StatementMonth, session: DatabaseSession
) -> Statement:
    """Total `month`, by default the current one, in the store's time zone."""
    return await load_statement(session, member, month)


@staff_router.get(
    "/stores/{store_id}/statement.csv",
    response_class=Response,
    responses=_describe_download("text/csv"),
)
async def download_statement_csv(
    member: FinanceMember, user: CurrentUser, month: StatementMonth, session: DatabaseSession
) -> Response:
    """Export the entries of `month` with a running balance, in the caller's language."""
    return Response(
        await create_statement_csv(session, member, month, user.language),
        media_type="text/csv",
        headers=_create_download_headers(f"statement-{month}.csv"),
    )


@staff_router.get("/stores/{store_id}/invoices")
async def list_invoices(
    member: FinanceMember, query: Annotated[PageQuery, Query()], session: DatabaseSession
) -> InvoicePage:
    """List commission invoices, newest period first."""
    statement = select(Invoice.id).where(Invoice.store_id == member.store_id)
    paginator = Paginator(statement, [Invoice.period_start], descending=True)
    rows, next_cursor = await paginator.fetch_page(session, query)
    invoices = await session.scalars(
        select(Invoice)
        .where(Invoice.id.in_(row.id for row in rows))
        .order_by(Invoice.period_start.desc())
    )
    return InvoicePage.model_validate({"items": invoices.all(), "next_cursor": next_cursor})


@staff_router.get(
    "/invoices/{invoice_id}/pdf",
    response_class=FileResponse,
    responses=_describe_download("application/pdf"),
)
async def download_invoice_pdf(invoice: AuthorizedInvoice, context: Context) -> FileResponse:
    """Serve an invoice's `pdfUrl`. The response is 409 while `isPdfReady` is false."""
    if not invoice.is_pdf_ready:
        raise InvoicePdfNotReadyError(f"The PDF of invoice {invoice.number} is not rendered yet")
    return FileResponse(
        get_pdf_path(context.settings, invoice),
        headers=_create_download_headers(f"{invoice.number}.pdf"),
    )


@marketplace_router.post("/stores/{store_id}/ledger")
async def create_ledger_entry(
    store_id: UUID, body: LedgerEntryCreate, session: DatabaseSession
) -> LedgerEntryRead:
    """Record a payout or an adjustment, once per `requestId`.

    A repeated request returns the first entry, or 409 if its `type` or `amount` differs.
    """
    return LedgerEntryRead.model_validate(await record_marketplace_entry(session, store_id, body))


router = APIRouter()
router.include_router(staff_router)
router.include_router(marketplace_router)
