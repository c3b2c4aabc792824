"""A store's balance, now and at the start of a month."""

from decimal import Decimal

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.principals import Member
from jaras.core.clock import get_current_time
from jaras.core.money import ZERO
from jaras.finance.models import LedgerEntry, LedgerEntryType
from jaras.finance.months import Month
from jaras.finance.schemas import Balance, LastPayout
from jaras.stores.models import Store

_IS_STORE_ENTRY = LedgerEntry.store_id == bindparam("store_id")
_BALANCE_AND_CURRENCY = select(
    func.coalesce(func.sum(LedgerEntry.amount), ZERO),
    select(Store.currency).where(Store.id == bindparam("store_id")).scalar_subquery(),
).where(_IS_STORE_ENTRY)
_OPENING_BALANCE_AND_CURRENCY = _BALANCE_AND_CURRENCY.where(LedgerEntry.at < bindparam("start"))
_FIRST_ENTRY_TIME = select(func.min(LedgerEntry.at)).where(_IS_STORE_ENTRY)
_LAST_PAYOUT = (
    select((-LedgerEntry.amount).label("amount"), LedgerEntry.at)
    .where(_IS_STORE_ENTRY, LedgerEntry.type == LedgerEntryType.PAYOUT)
    .order_by(LedgerEntry.at.desc())
    .limit(1)
)


async def load_balance(session: AsyncSession, member: Member) -> Balance:
    parameters = {"store_id": member.store_id}
    balance, currency = (await session.execute(_BALANCE_AND_CURRENCY, parameters)).one()
    payout = (await session.execute(_LAST_PAYOUT, parameters)).first()
    first_entry_at = await session.scalar(_FIRST_ENTRY_TIME, parameters)
    timezone = member.store_timezone
    return Balance(
        balance=balance,
        currency=currency,
        last_payout=LastPayout.model_validate(payout) if payout else None,
        first_month=str(Month.from_instant(first_entry_at, timezone)) if first_entry_at else None,
        current_month=str(Month.from_instant(get_current_time(), timezone)),
    )


async def load_opening_balance(
    session: AsyncSession, member: Member, month: Month
) -> tuple[Decimal, str]:
    """Return the balance at the start of `month`, and its currency."""
    parameters = {"store_id": member.store_id, "start": month.get_start(member.store_timezone)}
    balance, currency = (await session.execute(_OPENING_BALANCE_AND_CURRENCY, parameters)).one()
    return balance, currency
