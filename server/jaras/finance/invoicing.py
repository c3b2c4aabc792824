"""Issues one commission invoice for each finished month with sales."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.core.clock import get_current_time
from jaras.core.context import ServerContext
from jaras.core.locks import acquire_advisory_lock
from jaras.core.money import ZERO
from jaras.finance.models import Invoice, LedgerEntry, LedgerEntryType
from jaras.finance.months import Month
from jaras.orders.models import Order
from jaras.stores.models import Store

# A sale timestamped just before midnight can commit after it, and hosts' clocks differ.
ISSUE_DELAY = timedelta(minutes=10)

_EPOCH = datetime.fromtimestamp(0, UTC)
_IS_SALE = LedgerEntry.type == LedgerEntryType.SALE
_IS_COMMISSION = LedgerEntry.type == LedgerEntryType.COMMISSION
_LAST_INVOICE = (
    select(Invoice.period_start, Invoice.cutoff_at)
    .where(Invoice.store_id == Store.id)
    .order_by(Invoice.period_start.desc())
    .limit(1)
    .lateral("last_invoice")
)
_FIRST_UNINVOICED_SALE = (
    select(LedgerEntry.at)
    .where(
        LedgerEntry.store_id == Store.id,
        _IS_SALE,
        LedgerEntry.at >= func.coalesce(_LAST_INVOICE.c.cutoff_at, _EPOCH),
    )
    .order_by(LedgerEntry.at)
    .limit(1)
    .lateral("first_sale")
)
# Two index lookups per store, whatever the size of its ledger.
_BILLING_STATES = (
    select(Store.id, Store.timezone, _FIRST_UNINVOICED_SALE.c.at, _LAST_INVOICE.c.period_start)
    .outerjoin_from(Store, _LAST_INVOICE, true())
    .join(_FIRST_UNINVOICED_SALE, true())
)


@dataclass(frozen=True)
class _BillingState:
    """A store with sales that no invoice covers, the earliest at `first_sale_at`."""

    store_id: UUID
    timezone: str
    first_sale_at: datetime
    last_period_start: date | None

    @property
    def month(self) -> Month:
        sale_month = Month.from_instant(self.first_sale_at, self.timezone)
        if self.last_period_start is None:
            return sale_month
        # A westward change of time zone can move the sale into a month that is already invoiced.
        return max(sale_month, Month(self.last_period_start).get_next_month())

    @property
    def cutoff_at(self) -> datetime:
        return self.month.get_end(self.timezone)

    def is_due(self, now: datetime) -> bool:
        return self.cutoff_at + ISSUE_DELAY <= now


async def issue_due_invoices(context: ServerContext) -> None:
    now = get_current_time()
    async with context.database.open_transaction() as session:
        states = [_BillingState(*row) for row in await session.execute(_BILLING_STATES)]
    for state in states:
        if state.is_due(now):
            async with context.database.open_transaction() as session:
                await _issue_store_invoices(session, state.store_id, now)


async def _issue_store_invoices(session: AsyncSession, store_id: UUID, now: datetime) -> None:
    # One lock for all stores, which keeps the sequence numbers free of gaps.
    await acquire_advisory_lock(session, "invoicing")
    # The state is read again under the lock, since another worker may have issued the invoice.
    while row := (await session.execute(_BILLING_STATES.where(Store.id == store_id))).first():
        state = _BillingState(*row)
        if not state.is_due(now):
            return
        await _insert_invoice(session, state)


async def _insert_invoice(session: AsyncSession, state: _BillingState) -> None:
    store = await session.get_one(Store, state.store_id)
    totals = await session.execute(
        select(
            func.count().filter(_IS_SALE),
            func.sum(LedgerEntry.amount).filter(_IS_SALE),
            func.coalesce(func.sum(LedgerEntry.amount).filter(_IS_COMMISSION), ZERO),
            func.coalesce(func.sum(Order.delivery_fee).filter(_IS_SALE), ZERO),
        )
        .outerjoin_from(LedgerEntry, Order)
        .where(
            LedgerEntry.store_id == store.id,
            LedgerEntry.at >= state.first_sale_at,
            LedgerEntry.at < state.cutoff_at,
        )
    )
    order_count, sales, commission, delivery_fees = totals.one()
    last_sequence_number = await session.scalar(select(func.max(Invoice.sequence_number))) or 0
    session.add(
        Invoice(
            sequence_number=last_sequence_number + 1,
            store_id=store.id,
            store_name=store.name,
            store_address=store.address_text,
            store_phone=store.phone,
            currency=store.currency,
            timezone=state.timezone,
            period_start=state.month.first_day,
            period_end=state.month.last_day,
            cutoff_at=state.cutoff_at,
            order_count=order_count,
            sales=sales,
            delivery_fees=delivery_fees,
            total=-commission,
            render_at=get_current_time(),
        )
    )
    await session.flush()
