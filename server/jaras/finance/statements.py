"""A month's totals, day by day."""

from decimal import Decimal

from sqlalchemy import ColumnElement, DateTime, bindparam, func, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.principals import Member
from jaras.core.clock import get_day_start
from jaras.finance.balances import load_opening_balance
from jaras.finance.models import LedgerEntry, LedgerEntryType
from jaras.finance.months import Month
from jaras.finance.schemas import Statement

ORDER_COUNT = func.count().filter(LedgerEntry.type == LedgerEntryType.SALE).label("order_count")


def sum_amounts(entry_type: LedgerEntryType) -> ColumnElement[Decimal]:
    return func.coalesce(func.sum(LedgerEntry.amount).filter(LedgerEntry.type == entry_type), 0)


_ENTRY_TYPES_BY_FIELD = {
    "sales": LedgerEntryType.SALE,
    "commission": LedgerEntryType.COMMISSION,
    "payouts": LedgerEntryType.PAYOUT,
    "adjustments": LedgerEntryType.ADJUSTMENT,
}
# One index range scan per day avoids a time zone conversion per entry.
_INSTANTS = ARRAY(DateTime(timezone=True))
_DAYS = (
    func.unnest(bindparam("starts", type_=_INSTANTS), bindparam("ends", type_=_INSTANTS))
    .table_valued("starts_at", "ends_at")
    .render_derived("days")
)
_DAY_TOTALS = (
    select(
        ORDER_COUNT,
        *(
            sum_amounts(entry_type).label(field)
            for field, entry_type in _ENTRY_TYPES_BY_FIELD.items()
        ),
    )
    .where(
        LedgerEntry.store_id == bindparam("store_id"),
        LedgerEntry.at >= _DAYS.c.starts_at,
        LedgerEntry.at < _DAYS.c.ends_at,
    )
    .lateral("totals")
)
_DAILY_TOTALS = (
    select(_DAY_TOTALS).join_from(_DAYS, _DAY_TOTALS, true()).order_by(_DAYS.c.starts_at)
)


async def load_statement(session: AsyncSession, member: Member, month: Month) -> Statement:
    """Derive the totals and the closing balance from the days, so that they always reconcile."""
    opening_balance, currency = await load_opening_balance(session, member, month)
    dates = month.list_days()
    starts = [get_day_start(date, member.store_timezone) for date in dates]
    ends = [*starts[1:], month.get_end(member.store_timezone)]
    result = await session.execute(
        _DAILY_TOTALS, {"store_id": member.store_id, "starts": starts, "ends": ends}
    )
    days = [{"date": date, **row} for date, row in zip(dates, result.mappings(), strict=True)]
    totals = {field: sum(day[field] for day in days) for field in _ENTRY_TYPES_BY_FIELD}
    return Statement.model_validate(
        {
            **totals,
            "order_count": sum(day["order_count"] for day in days),
            "month": str(month),
            "currency": currency,
            "opening_balance": opening_balance,
            "closing_balance": opening_balance + sum(totals.values()),
            "days": days,
        }
    )
