"""A month's totals, day by day."""

from typing import Any

from sqlalchemy import DateTime, Select, bindparam, func, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.principals import Member
from jaras.core.clock import get_day_start
from jaras.core.money import ZERO
from jaras.finance.balances import load_opening_balance
from jaras.finance.models import LedgerEntry, LedgerEntryType
from jaras.finance.months import Month
from jaras.finance.schemas import Statement

_ENTRY_TYPES_BY_FIELD = {
    "sales": LedgerEntryType.SALE,
    "commission": LedgerEntryType.COMMISSION,
    "payouts": LedgerEntryType.PAYOUT,
    "adjustments": LedgerEntryType.ADJUSTMENT,
}


def _select_daily_totals() -> Select[*tuple[Any, ...]]:
    """Select one row of totals for each pair of the `starts` and `ends` parameters.

    Each total is one index range scan, which avoids a time zone conversion per entry.
    """
    instants = ARRAY(DateTime(timezone=True))
    days = (
        func.unnest(bindparam("starts", type_=instants), bindparam("ends", type_=instants))
        .table_valued("starts_at", "ends_at")
        .render_derived("days")
    )
    daily_totals: Select[*tuple[Any, ...]] = select().select_from(days).order_by(days.c.starts_at)
    for field, entry_type in _ENTRY_TYPES_BY_FIELD.items():
        total = (
            select(
                func.coalesce(func.sum(LedgerEntry.amount), ZERO).label(field),
                func.count().label("entry_count"),
            )
            .where(
                LedgerEntry.store_id == bindparam("store_id"),
                LedgerEntry.type == entry_type,
                LedgerEntry.at >= days.c.starts_at,
                LedgerEntry.at < days.c.ends_at,
            )
            .lateral()
        )
        daily_totals = daily_totals.join(total, true()).add_columns(total.c[field])
        if entry_type is LedgerEntryType.SALE:
            daily_totals = daily_totals.add_columns(total.c.entry_count.label("order_count"))
    return daily_totals


_DAILY_TOTALS = _select_daily_totals()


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
