"""Writes to the ledger, which is append-only."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.core.clock import get_current_time
from jaras.core.errors import ConflictError, NotFoundError
from jaras.core.money import round_money
from jaras.finance.events import publish_ledger_updated
from jaras.finance.models import LedgerEntry, LedgerEntryType
from jaras.finance.schemas import LedgerEntryCreate
from jaras.notifications.alerts import notify_payout
from jaras.orders.models import Order
from jaras.stores.models import Store


def record_order_sale(session: AsyncSession, order: Order, commission_percent: Decimal) -> None:
    """Add the sale and the commission of the completed `order` to `session`.

    Both entries have the same timestamp, so no month boundary can separate them.
    """
    commission = round_money((order.subtotal - order.discount) * commission_percent / 100)
    amounts = {LedgerEntryType.SALE: order.total, LedgerEntryType.COMMISSION: -commission}
    now = get_current_time()
    session.add_all(
        LedgerEntry(
            store_id=order.store_id, order_id=order.id, type=entry_type, amount=amount, at=now
        )
        for entry_type, amount in amounts.items()
    )
    publish_ledger_updated(session, order.store_id)


async def record_marketplace_entry(
    session: AsyncSession, store_id: UUID, details: LedgerEntryCreate
) -> LedgerEntry:
    """Insert a payout or an adjustment, or return the entry that has `details.request_id`."""
    store = await session.get(Store, store_id)
    if store is None:
        raise NotFoundError
    entry: LedgerEntry | None = await session.scalar(
        insert(LedgerEntry)
        .values(store_id=store_id, **details.model_dump(by_alias=False))
        .on_conflict_do_nothing(index_elements=[LedgerEntry.store_id, LedgerEntry.request_id])
        .returning(LedgerEntry)
    )
    if entry is None:
        return await _load_recorded_entry(session, store_id, details)
    publish_ledger_updated(session, store_id)
    if entry.type is LedgerEntryType.PAYOUT:
        await notify_payout(session, entry, store.timezone)
    return entry


async def _load_recorded_entry(
    session: AsyncSession, store_id: UUID, details: LedgerEntryCreate
) -> LedgerEntry:
    entries = await session.scalars(
        select(LedgerEntry).filter_by(store_id=store_id, request_id=details.request_id)
    )
    entry = entries.one()
    if (entry.type, entry.amount) != (details.type, details.amount):
        raise ConflictError(
            f"requestId was already used with type={entry.type} and amount={entry.amount}"
        )
    return entry
