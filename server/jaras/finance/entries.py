"""Reads of individual ledger entries."""

from typing import Any

from sqlalchemy import Select, Text, select, type_coerce
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.principals import Member
from jaras.core.pagination import Paginator, SortKey
from jaras.finance.models import LedgerEntry
from jaras.finance.months import Month
from jaras.finance.schemas import LedgerEntryPage, LedgerQuery
from jaras.orders.models import Order

_ENTRIES = select(
    LedgerEntry.id,
    LedgerEntry.store_id,
    LedgerEntry.type,
    LedgerEntry.amount,
    LedgerEntry.order_id,
    Order.number.label("order_number"),
    LedgerEntry.at,
).outerjoin(Order, Order.id == LedgerEntry.order_id)
# An order's two entries have the same `at`; descending `type` puts the sale first.
_SORT_KEY: SortKey = (LedgerEntry.at, type_coerce(LedgerEntry.type, Text), LedgerEntry.id)


def select_entries(member: Member, month: Month | None) -> Select[*tuple[Any, ...]]:
    """Select the entries of the member's store in `month`, or all of them if it is None."""
    entries = _ENTRIES.where(LedgerEntry.store_id == member.store_id)
    if month is None:
        return entries
    return entries.where(
        LedgerEntry.at >= month.get_start(member.store_timezone),
        LedgerEntry.at < month.get_end(member.store_timezone),
    )


async def load_entry_page(
    session: AsyncSession, member: Member, query: LedgerQuery
) -> LedgerEntryPage:
    month = Month.from_iso_format(query.month) if query.month else None
    paginator = Paginator(select_entries(member, month), _SORT_KEY, descending=True)
    rows, next_cursor = await paginator.fetch_page(session, query)
    return LedgerEntryPage.model_validate({"items": rows, "next_cursor": next_cursor})
