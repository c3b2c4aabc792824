"""Writes to the ledger, which is append-only."""

from decimal import Decimal

from sqlalchemy.ext.asyncio import AsyncSession

from jaras.core.clock import get_current_time
from jaras.core.money import round_money
from jaras.finance.models import LedgerEntry, LedgerEntryType
from jaras.orders.models import Order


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
