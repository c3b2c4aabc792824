from typing import Annotated
from uuid import UUID

from fastapi import Depends

from jaras.auth.dependencies import CurrentUser, FinanceMember
from jaras.core.clock import get_current_time
from jaras.core.context import DatabaseSession
from jaras.core.errors import NotFoundError
from jaras.core.permissions import Permission
from jaras.finance.models import Invoice
from jaras.finance.months import Month
from jaras.finance.schemas import IsoMonth


async def get_statement_month(member: FinanceMember, month: IsoMonth | None = None) -> Month:
    if month is None:
        return Month.from_instant(get_current_time(), member.store_timezone)
    return Month.from_iso_format(month)


async def load_invoice(invoice_id: UUID, user: CurrentUser, session: DatabaseSession) -> Invoice:
    invoice = await session.get(Invoice, invoice_id)
    if invoice is None:
        raise NotFoundError
    user.authorize_store(invoice.store_id, Permission.FINANCE)
    return invoice


StatementMonth = Annotated[Month, Depends(get_statement_month)]
AuthorizedInvoice = Annotated[Invoice, Depends(load_invoice)]
