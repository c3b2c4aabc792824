"""The marketplace's payouts, adjustments and invoices for the order history."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

import time_machine
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.core.clock import get_day_start
from jaras.core.context import ServerContext
from jaras.core.database import Database
from jaras.finance.invoicing import ISSUE_DELAY, issue_due_invoices
from jaras.finance.ledger import record_marketplace_entry
from jaras.finance.models import LedgerEntry
from jaras.finance.months import Month
from jaras.finance.schemas import LedgerEntryCreate
from jaras.stores.models import Store
from jaras_dev.seed.context import TIMEZONE, SeedContext

_PAYOUT_INTERVAL = timedelta(weeks=1)
# A payout covers the entries that are at least this old.
_SETTLEMENT_DELAY = timedelta(days=2)
_ADJUSTMENTS_BY_AGE_DAYS = {47: Decimal("-64.00"), 19: Decimal("150.00"), 4: Decimal("-27.00")}


class _SingleSessionDatabase(Database):
    """Runs the transactions of a server job inside the transaction of `session`."""

    def __init__(self, session: AsyncSession) -> None:
        self._session = session

    @asynccontextmanager
    async def open_transaction(self) -> AsyncIterator[AsyncSession]:
        yield self._session


async def insert_adjustments(seed: SeedContext, store: Store) -> None:
    for age_days, amount in _ADJUSTMENTS_BY_AGE_DAYS.items():
        entry = LedgerEntryCreate(type="adjustment", amount=amount, request_id=uuid4())
        with time_machine.travel(seed.now - timedelta(days=age_days)):
            await record_marketplace_entry(seed.session, store.id, entry)


async def insert_payouts(seed: SeedContext, store: Store) -> None:
    """Pay the settled balance every week, most recently at 10:00 yesterday."""
    last_payout_at = get_day_start(seed.today, TIMEZONE) + timedelta(days=-1, hours=10)
    for week_index in reversed(range((last_payout_at - store.created_at) // _PAYOUT_INTERVAL)):
        paid_at = last_payout_at - week_index * _PAYOUT_INTERVAL
        settled_balance = await seed.session.scalar(
            select(func.sum(LedgerEntry.amount)).where(
                LedgerEntry.store_id == store.id, LedgerEntry.at < paid_at - _SETTLEMENT_DELAY
            )
        )
        if settled_balance:
            entry = LedgerEntryCreate(type="payout", amount=-settled_balance, request_id=uuid4())
            with time_machine.travel(paid_at):
                await record_marketplace_entry(seed.session, store.id, entry)


async def issue_invoices(seed: SeedContext, first_month: Month) -> None:
    """Run the invoicing job after each month's end. The running server renders the PDFs."""
    database = _SingleSessionDatabase(seed.session)
    context = ServerContext(seed.settings, database, push_sender=None, mail_sender=None)
    month = first_month
    while (issued_at := month.get_end(TIMEZONE) + ISSUE_DELAY) <= seed.now:
        with time_machine.travel(issued_at):
            await issue_due_invoices(context)
        month = month.get_next_month()
