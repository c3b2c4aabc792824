from typing import Annotated
from uuid import UUID

from fastapi import Depends

from jaras.auth.dependencies import CurrentUser, FinanceMember
from jaras.auth.resources import load_store_resource
from jaras.core.clock import get_current_time
from jaras.core.context import DatabaseSession
from jaras.core.permissions import Permission
from jaras.finance.models import Invoice
from jaras.finance.months import Month
from jaras.finance.schemas import IsoMonth


async def get_statement_month(member: FinanceMember, month: IsoMonth | None = None) -> Month:
    if month is None:
        return Month.from_instant(get_current_time(), member.store_timezone)
    return Month.from_iso_format(month)


async def load_invoice(invoice_id: UUID, user: CurrentUser, session: DatabaseSession) -> Invoice:
    return await load_store_resource(session, user, Invoice, invoice_id, Permission.FINANCE)


StatementMonth = Annotated[Month, Depends(get_statement_month)]
AuthorizedInvoice = Annotated[Invoice, Depends(load_invoice)]
